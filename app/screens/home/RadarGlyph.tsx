import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { computeRadarPoints, computeRingPoints, formatPoints } from '@/lib/charts/radarGeometry';
import type { DomainScores } from '@/types/records';

const FRAME = { center: { x: 60, y: 63 }, radius: 60 };
const RING_SCORES = [60, 100];

/** A small radar without labels, for the brand gradient. Without `scores` it shows the empty rings. */
export function RadarGlyph({ scores }: { scores?: DomainScores }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={120} height={116}>
      {RING_SCORES.map((score) => (
        <Polygon
          key={score}
          points={formatPoints(computeRingPoints(FRAME, score))}
          fill="none"
          stroke={colors.onBrand}
          strokeOpacity={0.4}
          strokeWidth={1.5}
        />
      ))}
      <Polygon
        points={formatPoints(scores ? computeRadarPoints(FRAME, scores) : computeRingPoints(FRAME, 80))}
        fill={colors.onBrand}
        fillOpacity={scores ? 0.25 : 0.1}
        stroke={colors.onBrand}
        strokeWidth={2.5}
        strokeDasharray={scores ? undefined : '2 7'}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
