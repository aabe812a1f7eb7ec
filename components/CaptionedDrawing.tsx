import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';

interface CaptionedDrawingProps {
  caption: string;
  /** SVG elements on a 116 × 116 tile. They may extend 10 units below it. */
  children: ReactNode;
}

/** One panel of an instruction drawing. The caption is outside the SVG, so that it does not shrink with it. */
export function CaptionedDrawing({ caption, children }: CaptionedDrawingProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.panel}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 116 126" style={StyleSheet.absoluteFill}>
          <Rect width={116} height={116} rx={22} fill={colors.background} />
          {children}
        </Svg>
      </View>
      <AppText variant="action" isCentered isFixedSize>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: 126, justifyContent: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  drawing: { flex: 1, maxHeight: 136 },
});
