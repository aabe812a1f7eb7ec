import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatPoints } from '@/lib/charts/radarGeometry';

import { MIN_BOARD_SIDE } from './layoutGrid';
import type { TrailNode } from './stimuli';
import { TRAIL_TEXT } from './text';
import { TrailNodeView, type NodeStatus } from './TrailNodeView';

interface TrailBoardProps {
  nodes: TrailNode[];
  visitedCount: number;
  wrongNodeIndex: number | null;
  onLayout(event: LayoutChangeEvent): void;
  /** For screen readers. Touches go to the surrounding `TouchSurface`. */
  onNodeTap(nodeIndex: number, timestampMs: number): void;
}

export function TrailBoard({ nodes, visitedCount, wrongNodeIndex, onLayout, onNodeTap }: TrailBoardProps) {
  const { clock } = useServices();
  const { colors } = useTheme();

  function getNodeStatus(nodeIndex: number): NodeStatus {
    if (nodeIndex < visitedCount) return nodeIndex === visitedCount - 1 ? 'current' : 'visited';
    if (nodeIndex === wrongNodeIndex) return 'wrong';
    return nodeIndex === 0 ? 'start' : 'unvisited';
  }

  return (
    <View role="group" aria-label={TRAIL_TEXT.board} style={styles.board} onLayout={onLayout}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" aria-hidden>
          <Polyline
            points={formatPoints(nodes.slice(0, visitedCount))}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
          />
        </Svg>
        {/* In reading order, so that a screen reader's order does not give the trail away. */}
        {nodes
          .map((node, nodeIndex) => ({ node, nodeIndex }))
          .sort((first, second) => first.node.y - second.node.y)
          .map(({ node, nodeIndex }) => (
            <TrailNodeView
              key={node.label}
              node={node}
              status={getNodeStatus(nodeIndex)}
              onActivate={() => onNodeTap(nodeIndex, clock.getUptimeMs())}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, minWidth: MIN_BOARD_SIDE, minHeight: MIN_BOARD_SIDE },
});
