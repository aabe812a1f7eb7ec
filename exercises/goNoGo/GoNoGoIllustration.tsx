import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { DrawingText } from '@/exercises/timing/DrawingText';
import { TapDrawing } from '@/exercises/timing/TapDrawing';

import { SIGNAL_COLORS } from './SignalShape';
import { GO_NO_GO_TEXT } from './text';

export function GoNoGoIllustration() {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 170">
      <Rect x={22} y={12} width={116} height={116} rx={22} fill={colors.background} />
      <Circle cx={80} cy={70} r={36} fill={SIGNAL_COLORS.go} />
      <TapDrawing x={94} y={78} />
      <DrawingText x={80} y={150} fontSize={19}>
        {GO_NO_GO_TEXT.drawingCaptions.go}
      </DrawingText>

      <Rect x={182} y={12} width={116} height={116} rx={22} fill={colors.background} />
      <Rect x={207} y={37} width={66} height={66} rx={6} fill={SIGNAL_COLORS.noGo} />
      <Rect x={219} y={64} width={42} height={12} rx={2} fill={SIGNAL_COLORS.noGoBar} />
      <DrawingText x={240} y={150} fontSize={19}>
        {GO_NO_GO_TEXT.drawingCaptions.no_go}
      </DrawingText>
    </Svg>
  );
}
