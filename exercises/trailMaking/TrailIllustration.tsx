import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { DrawingText } from '@/exercises/timing/DrawingText';
import { TapDrawing } from '@/exercises/timing/TapDrawing';
import { formatPoints } from '@/lib/charts/radarGeometry';

import { LABELS, type TrailPart } from './stimuli';

const VISITED_POINTS = [
  { x: 46, y: 122 },
  { x: 114, y: 44 },
  { x: 178, y: 120 },
];
const NEXT_POINT = { x: 244, y: 46 };

export function TrailIllustration({ part }: { part: TrailPart }) {
  const { colors } = useTheme();
  const line = { stroke: colors.primary, strokeWidth: 4, strokeLinecap: 'round' } as const;
  const lastVisited = VISITED_POINTS[VISITED_POINTS.length - 1];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 170">
      <Polyline points={formatPoints(VISITED_POINTS)} fill="none" {...line} />
      <Line x1={lastVisited.x} y1={lastVisited.y} x2={NEXT_POINT.x} y2={NEXT_POINT.y} strokeDasharray="3 9" {...line} />
      {[...VISITED_POINTS, NEXT_POINT].map((point, index) => {
        const isVisited = point !== NEXT_POINT;
        return (
          <G key={index}>
            <Circle
              cx={point.x}
              cy={point.y}
              r={27}
              fill={isVisited ? colors.primary : colors.surface}
              stroke={isVisited ? colors.primary : colors.outline}
              strokeWidth={2}
            />
            <DrawingText {...point} fontSize={24} color={isVisited ? 'onPrimary' : 'text'}>
              {LABELS[part][index]}
            </DrawingText>
          </G>
        );
      })}
      <TapDrawing x={NEXT_POINT.x + 16} y={NEXT_POINT.y + 12} />
    </Svg>
  );
}
