import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { CaptionedDrawing } from '@/components/CaptionedDrawing';
import { Icon } from '@/components/Icon';
import { TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { TapDrawing } from '@/exercises/timing/TapDrawing';

import { REACTION_TEXT } from './text';

export function ReactionIllustration() {
  const { colors } = useTheme();

  return (
    <View style={styles.panels}>
      <CaptionedDrawing caption={REACTION_TEXT.drawingCaptions.wait}>
        <Path d="M49 58h18M58 49v18" stroke={colors.outline} strokeWidth={3} strokeLinecap="round" />
      </CaptionedDrawing>
      <View style={styles.arrow}>
        <Icon name="arrow-right" color="outline" />
      </View>
      <CaptionedDrawing caption={REACTION_TEXT.drawingCaptions.tap}>
        <Circle cx={58} cy={58} r={36} fill={colors.primary} />
        <TapDrawing x={72} y={66} />
      </CaptionedDrawing>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  // The padding equals a caption's height, which centres the arrow on the tiles.
  arrow: { justifyContent: 'center', paddingBottom: TEXT_VARIANTS.action.lineHeight },
});
