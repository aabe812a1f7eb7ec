import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { DrawingText } from '@/exercises/timing/DrawingText';

/** The neighbours 8 and 7 differ by 1, so the example is never a sequence of the test. */
const EXAMPLE_DIGITS = ['3', '8', '7'];

export function DigitSpanIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 170">
      {EXAMPLE_DIGITS.map((digit, index) => (
        <G key={digit} transform={`translate(${30 + index * 98} 12)`}>
          <Rect width={64} height={76} rx={16} fill={colors.background} />
          <DrawingText x={32} y={38} fontSize={44} color="primary">
            {digit}
          </DrawingText>
        </G>
      ))}
      <Path
        d="M102 50h18m-7-7l7 7l-7 7M200 50h18m-7-7l7 7l-7 7"
        fill="none"
        stroke={colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />

      <Rect x={80} y={104} width={160} height={56} rx={16} fill={colors.background} />
      {[EXAMPLE_DIGITS[0], EXAMPLE_DIGITS[1], '?'].map((symbol, index) => (
        <G key={symbol} transform={`translate(${100 + index * 44} 104)`}>
          <DrawingText x={16} y={24} fontSize={26} color={symbol === '?' ? 'primary' : 'text'}>
            {symbol}
          </DrawingText>
          <Rect y={42} width={32} height={3} rx={1.5} fill={symbol === '?' ? colors.primary : colors.outline} />
        </G>
      ))}
    </Svg>
  );
}
