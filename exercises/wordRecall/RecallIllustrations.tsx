import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { OptionShape } from '@/exercises/choices/OptionShape';

import { RECALL_TEXT } from './text';

function RecalledWordShapes() {
  return [0, 1, 2].map((rowIndex) => (
    <OptionShape key={rowIndex} x={192} y={28 + rowIndex * 44} isSelected={rowIndex !== 1} />
  ));
}

export function ImmediateRecallIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Rect x={48} y={28} width={100} height={60} rx={16} fill={colors.memory} opacity={0.25} />
      <Rect x={36} y={39} width={124} height={60} rx={16} fill={colors.memory} opacity={0.45} />
      <Rect
        x={24}
        y={52}
        width={148}
        height={100}
        rx={18}
        fill={colors.surface}
        stroke={colors.border}
        strokeWidth={1.5}
      />
      <Text x={98} y={106} fontFamily={FONTS.heavy} fontSize={32} textAnchor="middle" fill={colors.text}>
        {RECALL_TEXT.illustrationWord}
      </Text>
      {[0, 1, 2, 3, 4, 5, 6, 7].map((index) => (
        <Circle key={index} cx={56 + index * 12} cy={132} r={3.5} fill={index < 3 ? colors.memory : colors.border} />
      ))}
      <RecalledWordShapes />
    </Svg>
  );
}

export function DelayedRecallIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Circle cx={98} cy={90} r={46} fill={colors.surface} stroke={colors.border} strokeWidth={1.5} />
      <G fill="none" strokeWidth={7} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M42 64a62 62 0 1 1 0 52M36 40l5 25 25-5" stroke={colors.memory} />
        <Path d="M98 64v26l18 12" stroke={colors.text} />
      </G>
      <RecalledWordShapes />
    </Svg>
  );
}
