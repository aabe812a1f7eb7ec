import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const WIDTH = 104;
const HEIGHT = 36;

/** An answer tile in an instruction drawing. A bar stands for the label, so that the drawing suggests no answer. */
export function OptionShape({ x, y, isSelected }: { x: number; y: number; isSelected: boolean }) {
  const { colors } = useTheme();

  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={WIDTH}
        height={HEIGHT}
        rx={12}
        fill={isSelected ? colors.primary : colors.surface}
        stroke={isSelected ? colors.primary : colors.border}
        strokeWidth={1.5}
      />
      {isSelected ? (
        <G fill="none" stroke={colors.onPrimary} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M18 18l5 5 9-10" strokeWidth={3} />
          <Path d="M46 18h38" strokeWidth={7} />
        </G>
      ) : (
        <Path d="M28 18h48" stroke={colors.outline} strokeOpacity={0.5} strokeWidth={7} strokeLinecap="round" />
      )}
    </G>
  );
}
