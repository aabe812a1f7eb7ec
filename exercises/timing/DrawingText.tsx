import { Text } from 'react-native-svg';

import { FONTS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The distance from the middle of a Figtree capital to its baseline, in ems. */
const BASELINE_OFFSET_EM = 0.35;

interface DrawingTextProps {
  x: number;
  y: number;
  fontSize: number;
  color?: ColorName;
  children: string;
}

/** Text in an instruction drawing, centred on (`x`, `y`). */
export function DrawingText({ x, y, fontSize, color = 'text', children }: DrawingTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET_EM * fontSize}
      fontFamily={FONTS.heavy}
      fontSize={fontSize}
      textAnchor="middle"
      fill={colors[color]}
    >
      {children}
    </Text>
  );
}
