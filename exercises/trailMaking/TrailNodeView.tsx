import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { createActivationProps } from '@/exercises/timing/activation';

import { NODE_DIAMETER, NODE_RADIUS } from './layoutRules';
import type { TrailNode } from './stimuli';
import { TRAIL_TEXT } from './text';

const NODE_COLORS = {
  unvisited: { fill: 'surface', border: 'outline', label: 'text' },
  start: { fill: 'primaryTint', border: 'primary', label: 'primary' },
  visited: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  current: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  wrong: { fill: 'warningTint', border: 'warning', label: 'warning' },
} satisfies Record<string, Record<'fill' | 'border' | 'label', ColorName>>;
const BORDER_WIDTH = 2;
const RING_DIAMETER = NODE_DIAMETER - 8;
const MARK_DIAMETER = 22;

export type NodeStatus = keyof typeof NODE_COLORS;

interface TrailNodeViewProps {
  node: TrailNode;
  status: NodeStatus;
  /** For screen readers. Touches go to the surrounding `TouchSurface`. */
  onActivate(): void;
}

export function TrailNodeView({ node, status, onActivate }: TrailNodeViewProps) {
  const { colors } = useTheme();
  const { fill, border, label } = NODE_COLORS[status];
  const isVisited = status === 'visited' || status === 'current';

  return (
    <View
      {...createActivationProps(isVisited ? TRAIL_TEXT.formatVisitedNode(node.label) : node.label, onActivate)}
      style={[
        styles.node,
        { left: node.x - NODE_RADIUS, top: node.y - NODE_RADIUS },
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {status === 'current' && <View style={[styles.ring, { borderColor: colors.onPrimary }]} />}
      <AppText variant="heading" color={label} isFixedSize style={styles.label}>
        {node.label}
      </AppText>
      {status === 'wrong' && (
        <View style={[styles.mark, { backgroundColor: colors.warning }]}>
          <Icon name="xmark" size={15} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    position: 'absolute',
    width: NODE_DIAMETER,
    height: NODE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: NODE_RADIUS,
    borderWidth: BORDER_WIDTH,
  },
  label: { fontSize: 24, lineHeight: 30 },
  ring: {
    position: 'absolute',
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: RING_DIAMETER / 2,
    borderWidth: BORDER_WIDTH,
  },
  mark: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: MARK_DIAMETER,
    height: MARK_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_DIAMETER / 2,
  },
});
