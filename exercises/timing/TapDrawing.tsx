import { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const HAND_PATH =
  'M-7 7a7 7 0 0 1 14 0v19a6.5 6.5 0 0 1 13 2a6.5 6.5 0 0 1 12.5 3a6 6 0 0 1 12 3v15c0 14-9 23-23 23h-7' +
  'c-9 0-15-4-20-11l-16-22a6.5 6.5 0 0 1 10-8l4.5 5z';

/** A pointing hand for instruction drawings, with its fingertip at (`x`, `y`). */
export function TapDrawing({ x, y }: { x: number; y: number }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(0.8)`}>
      <Path d={HAND_PATH} fill={colors.surface} stroke={colors.text} strokeWidth={3} strokeLinejoin="round" />
      <Path d="M7 26v10M20 28v9M32.5 31v8" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
    </G>
  );
}
