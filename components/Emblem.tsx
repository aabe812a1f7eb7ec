import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { DOMAINS } from '@/constants/tests';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import { computeRingPoints, formatPoints } from '@/lib/charts/radarGeometry';

import { Icon } from './Icon';

const REGULAR_SIZE = 168;
const COMPACT_SIZE = 112;
const FRAME = { center: { x: REGULAR_SIZE / 2, y: REGULAR_SIZE / 2 + 6 }, radius: 80 };

/** The drawing of empty, error and pause states: an icon inside the five-domain pentagon. */
export function Emblem({ icon, tone = 'primary' }: { icon: string; tone?: Tone }) {
  const { colors } = useTheme();
  const size = useIsCompact() ? COMPACT_SIZE : REGULAR_SIZE;
  const scale = size / REGULAR_SIZE;
  const outerPoints = computeRingPoints(FRAME, 100);
  const tint = colors[`${tone}Tint`];

  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${REGULAR_SIZE} ${REGULAR_SIZE}`} style={StyleSheet.absoluteFill}>
        <Polygon points={formatPoints(outerPoints)} fill="none" stroke={colors.border} strokeWidth={2} />
        <Polygon
          points={formatPoints(computeRingPoints(FRAME, 62))}
          fill={tint}
          stroke={tint}
          strokeWidth={20}
          strokeLinejoin="round"
        />
        {outerPoints.map((point, index) => (
          <Circle key={DOMAINS[index]} cx={point.x} cy={point.y} r={6} fill={colors[DOMAINS[index]]} />
        ))}
      </Svg>
      <View style={{ marginTop: 12 * scale }}>
        <Icon name={icon} size={40 * scale} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
});
