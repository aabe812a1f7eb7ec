import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { OptionShape } from '@/exercises/choices/OptionShape';

export function OrientationIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Rect
        x={32}
        y={30}
        width={124}
        height={124}
        rx={18}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Path d="M32 64V48a18 18 0 0 1 18-18h88a18 18 0 0 1 18 18v16z" fill={colors.orientation} />
      <Path d="M64 22v18M124 22v18" stroke={colors.outline} strokeWidth={8} strokeLinecap="round" />
      <Path
        d="M78 96a16 15 0 1 1 24 13c-5 3-8 5-8 11"
        fill="none"
        stroke={colors.orientation}
        strokeWidth={9}
        strokeLinecap="round"
      />
      <Circle cx={94} cy={136} r={5.5} fill={colors.orientation} />
      {[0, 1, 2].map((rowIndex) => (
        <OptionShape key={rowIndex} x={184} y={30 + rowIndex * 44} isSelected={rowIndex === 1} />
      ))}
    </Svg>
  );
}
