import { StyleSheet, View } from 'react-native';
import { Circle, Rect } from 'react-native-svg';

import { CaptionedDrawing } from '@/components/CaptionedDrawing';
import { TapDrawing } from '@/exercises/timing/TapDrawing';

import { SIGNAL_COLORS } from './SignalShape';
import { GO_NO_GO_TEXT } from './text';

export function GoNoGoIllustration() {
  return (
    <View style={styles.panels}>
      <CaptionedDrawing caption={GO_NO_GO_TEXT.drawingCaptions.go}>
        <Circle cx={58} cy={58} r={36} fill={SIGNAL_COLORS.go} />
        <TapDrawing x={72} y={66} />
      </CaptionedDrawing>
      <CaptionedDrawing caption={GO_NO_GO_TEXT.drawingCaptions.no_go}>
        <Rect x={25} y={25} width={66} height={66} rx={6} fill={SIGNAL_COLORS.noGo} />
        <Rect x={37} y={52} width={42} height={12} rx={2} fill={SIGNAL_COLORS.noGoBar} />
      </CaptionedDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
});
