import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Text as SvgText } from 'react-native-svg';

import { DOMAINS } from '@/constants/tests';
import { RADAR_TEXT } from '@/constants/text/common';
import { DOMAIN_LABELS } from '@/constants/text/labels';
import { SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { computeRadarPoints, computeRingPoints, formatPoints, RADAR_RING_SCORES } from '@/lib/charts/radarGeometry';
import { computeRadarLabels, fitRadarFrame } from '@/lib/charts/radarLabels';
import { formatScore } from '@/lib/format/numbers';
import type { DomainScores } from '@/types/records';

import { ChartLegend } from './ChartLegend';

/** The width inside a card on a 390 pt phone; used until the first layout. */
const INITIAL_WIDTH = 311;
const BASELINE_DASH = '5 4';

interface RadarChartProps {
  scores: DomainScores;
  /** Names `scores` in the legend and the spoken summary. */
  scoresLabel: string;
  baselineScores?: DomainScores;
}

export function RadarChart({ scores, scoresLabel, baselineScores }: RadarChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const frame = fitRadarFrame(width);
  const scorePoints = computeRadarPoints(frame, scores);
  const summary = [
    describeScores(scoresLabel, scores),
    baselineScores && describeScores(RADAR_TEXT.baseline, baselineScores),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={summary.filter(Boolean).join(' ')}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
    >
      <Svg width="100%" height={frame.height}>
        {RADAR_RING_SCORES.map((score) => (
          <Polygon
            key={score}
            points={formatPoints(computeRingPoints(frame, score))}
            fill="none"
            stroke={colors.border}
            strokeWidth={1.5}
          />
        ))}
        <Polygon
          points={formatPoints(scorePoints)}
          fill={colors.primary}
          fillOpacity={0.16}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {baselineScores && (
          <Polygon
            points={formatPoints(computeRadarPoints(frame, baselineScores))}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeDasharray={BASELINE_DASH}
          />
        )}
        {scorePoints.map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={5.5}
            fill={colors[DOMAINS[index]]}
            stroke={colors.surface}
            strokeWidth={2}
          />
        ))}
        {computeRadarLabels(frame).map(({ x, y, anchor }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fill={colors.textSecondary}
            fontFamily={TEXT_VARIANTS.captionBold.fontFamily}
            fontSize={TEXT_VARIANTS.captionBold.fontSize}
          >
            {DOMAIN_LABELS[DOMAINS[index]]}
          </SvgText>
        ))}
      </Svg>
      {baselineScores && (
        <ChartLegend
          entries={[
            { label: scoresLabel, symbol: <Line x2={22} y1={7} y2={7} stroke={colors.primary} strokeWidth={3} /> },
            {
              label: RADAR_TEXT.baseline,
              symbol: (
                <Line
                  x2={22}
                  y1={7}
                  y2={7}
                  stroke={colors.textSecondary}
                  strokeWidth={1.5}
                  strokeDasharray={BASELINE_DASH}
                />
              ),
            },
          ]}
        />
      )}
    </View>
  );
}

function describeScores(label: string, scores: DomainScores): string {
  const scoreList = DOMAINS.map((domain) => `${DOMAIN_LABELS[domain]} ${formatScore(scores[domain])}`).join(', ');
  return RADAR_TEXT.summary(label, scoreList);
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
});
