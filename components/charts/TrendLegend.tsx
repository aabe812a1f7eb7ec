import { Circle, Line } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { TrendSeries } from '@/lib/history/trendSeries';

import { ChartLegend } from './ChartLegend';
import { BASELINE_STROKE } from './TrendChart';

/** Lists only the markers that the series uses. */
export function TrendLegend({ series, color }: { series: TrendSeries; color: ColorName }) {
  const { colors } = useTheme();
  const { samples, markerLabels, baseline } = series;
  const renderMarker = (fill: string) => (
    <Circle cx={16} cy={7} r={4.5} fill={fill} stroke={colors[color]} strokeWidth={2} />
  );
  const entries = [];

  if (samples.some(({ isHollow }) => !isHollow)) {
    entries.push({ label: markerLabels.filled, symbol: renderMarker(colors[color]) });
  }
  if (samples.some(({ isHollow }) => isHollow)) {
    entries.push({ label: markerLabels.hollow, symbol: renderMarker(colors.surface) });
  }
  if (baseline) {
    const symbol = <Line x2={22} y1={7} y2={7} stroke={colors.textSecondary} {...BASELINE_STROKE} />;
    entries.push({ label: baseline.label, symbol });
  }
  return <ChartLegend entries={entries} />;
}
