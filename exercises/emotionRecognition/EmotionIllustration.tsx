import Svg, { G } from 'react-native-svg';

import { OptionShape } from '@/exercises/choices/OptionShape';

import { PracticeFaceShape } from './PracticeFaceShape';

export function EmotionIllustration() {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <G transform="translate(30 24) scale(1.1)">
        <PracticeFaceShape />
      </G>
      {[0, 1, 2].map((rowIndex) => (
        <OptionShape key={rowIndex} x={186} y={28 + rowIndex * 44} isSelected={rowIndex === 0} />
      ))}
    </Svg>
  );
}
