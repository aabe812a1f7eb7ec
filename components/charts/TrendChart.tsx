import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';

import { TEXT_VARIANTS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Point } from '@/lib/charts/radarGeometry';
import { findNearestPointIndex, type TrendGeometry } from '@/lib/charts/trendGeometry';

export const TREND_HEIGHT = 200;
export const BASELINE_STROKE = { strokeWidth: 1.5, strokeDasharray: '5 4' };

/** A horizontal drag of this distance moves the selection. A vertical drag of it scrolls the screen. */
const DRAG_THRESHOLD = 10;
const GRID_OVERHANG = 8;

interface TrendPlotProps {
  geometry: TrendGeometry;
  fontSize: number;
  color: ColorName;
}

interface TrendChartProps extends TrendPlotProps {
  summary: string;
  /** An index in `geometry.points`. */
  selectedIndex: number;
  isSelectedHollow: boolean;
  onSelect(pointIndex: number): void;
  onWidthChange(width: number): void;
}

/** A line chart in which a tap or a horizontal drag selects the nearest point. */
export function TrendChart(props: TrendChartProps) {
  const { geometry, fontSize, color, summary, selectedIndex, isSelectedHollow, onSelect, onWidthChange } = props;
  const { colors } = useTheme();
  const { x, y } = geometry.points[selectedIndex];

  const selectNearestPoint = (touch: Point) => onSelect(findNearestPointIndex(geometry.points, touch));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap()
      .runOnJS(true)
      .maxDuration(2000)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && onWidthChange(layout.width)}
      >
        <Svg width="100%" height={TREND_HEIGHT}>
          <TrendPlot geometry={geometry} fontSize={fontSize} color={color} />
          <Line x1={x} x2={x} y1={y} y2={geometry.plot.bottom} stroke={colors[color]} strokeOpacity={0.5} />
          <Circle cx={x} cy={y} r={13} fill={colors[color]} fillOpacity={0.2} />
          <Circle
            cx={x}
            cy={y}
            r={6.5}
            fill={isSelectedHollow ? colors.surface : colors[color]}
            stroke={colors[color]}
            strokeWidth={3}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

/** Memoised, so that moving the selection does not send the paths to the native views again. */
const TrendPlot = memo(function TrendPlot({ geometry, fontSize, color }: TrendPlotProps) {
  const { colors } = useTheme();
  const { plot, baselineY, isDense } = geometry;
  const gridExtent = { x1: plot.left - GRID_OVERHANG, x2: plot.right + GRID_OVERHANG };
  const labelStyle = { fill: colors.textSecondary, fontFamily: TEXT_VARIANTS.caption.fontFamily, fontSize };
  const markerStyle = { stroke: colors[color], strokeWidth: isDense ? 1 : 2, opacity: isDense ? 0.4 : 1 };
  const markers = (
    <>
      <Path d={geometry.filledMarkersPath} fill={colors[color]} {...markerStyle} />
      <Path d={geometry.hollowMarkersPath} fill={colors.surface} {...markerStyle} />
    </>
  );

  return (
    <>
      {geometry.valueTicks.map(({ label, x, y, gridY }) => (
        <G key={label}>
          <Line {...gridExtent} y1={gridY} y2={gridY} stroke={colors.border} />
          <SvgText x={x} y={y} textAnchor="end" {...labelStyle}>
            {label}
          </SvgText>
        </G>
      ))}
      {geometry.timeTicks.map(({ label, x, y, tickX }) => (
        <G key={tickX}>
          <Line x1={tickX} x2={tickX} y1={plot.bottom} y2={plot.bottom + 6} stroke={colors.outline} />
          <SvgText x={x} y={y} textAnchor="middle" {...labelStyle}>
            {label}
          </SvgText>
        </G>
      ))}
      <Path d={geometry.areaPath} fill={colors[color]} fillOpacity={0.08} />
      {isDense && markers}
      {baselineY !== null && (
        <Line {...gridExtent} y1={baselineY} y2={baselineY} stroke={colors.textSecondary} {...BASELINE_STROKE} />
      )}
      <Path d={geometry.linePath} fill="none" stroke={colors[color]} strokeWidth={3} strokeLinejoin="round" />
      {!isDense && markers}
    </>
  );
});
