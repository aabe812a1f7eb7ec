import { View } from 'react-native';
import Svg, { Path, Polygon, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { computeRingPoints, formatPoints } from '@/lib/charts/radarGeometry';

const PAGE = { width: 74, height: 98, rx: 9, strokeWidth: 2 };
const RADAR_POINTS = formatPoints(computeRingPoints({ center: { x: 56, y: 88 }, radius: 12 }, 100));

/** Two overlapping pages with a trend line and a radar. */
export function ReportIllustration() {
  const { colors } = useTheme();
  const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View aria-hidden>
      <Svg width={92} height={112}>
        <Rect {...PAGE} x={16} y={2} fill={colors.primaryTint} stroke={colors.border} />
        <Rect {...PAGE} x={2} y={12} fill={colors.surface} stroke={colors.primary} />
        <Path {...stroke} d="M14,27h30" stroke={colors.primary} strokeWidth={5} />
        <Path {...stroke} d="M13,66h52M13,81h22M13,90h22M13,99h14" stroke={colors.border} strokeWidth={3} />
        <Path {...stroke} d="M13,55l13,-9l13,7l13,-10l13,4" stroke={colors.memory} strokeWidth={3} />
        <Polygon points={RADAR_POINTS} fill={colors.primaryTint} stroke={colors.primary} strokeWidth={2} />
      </Svg>
    </View>
  );
}
