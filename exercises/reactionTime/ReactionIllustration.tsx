import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { DrawingText } from '@/exercises/timing/DrawingText';
import { TapDrawing } from '@/exercises/timing/TapDrawing';

import { REACTION_TEXT } from './text';

export function ReactionIllustration() {
  const { colors } = useTheme();
  const line = { stroke: colors.outline, strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 170">
      <Rect x={20} y={12} width={116} height={116} rx={22} fill={colors.background} />
      <Path d="M69 70h18M78 61v18" {...line} />
      <DrawingText x={78} y={150} fontSize={19}>
        {REACTION_TEXT.drawingCaptions.wait}
      </DrawingText>

      <Path d="M149 70h22m-8-8l8 8l-8 8" fill="none" {...line} />

      <Rect x={184} y={12} width={116} height={116} rx={22} fill={colors.background} />
      <Circle cx={242} cy={70} r={36} fill={colors.primary} />
      <TapDrawing x={256} y={78} />
      <DrawingText x={242} y={150} fontSize={19}>
        {REACTION_TEXT.drawingCaptions.tap}
      </DrawingText>
    </Svg>
  );
}
