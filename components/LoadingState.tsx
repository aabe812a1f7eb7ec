import { StyleSheet, View } from 'react-native';

import { COMMON_TEXT } from '@/constants/text/common';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { screenBodyStyles } from './ScreenBody';

const SKELETON_WEIGHTS = [4, 3, 1];

/** Faint card outlines. Local reads take a few frames, in which a spinner would only flicker. */
export function LoadingState() {
  const { colors } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={COMMON_TEXT.loading} style={screenBodyStyles.content}>
      {SKELETON_WEIGHTS.map((flex) => (
        <View key={flex} style={[styles.skeleton, { flex, backgroundColor: colors.border }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: RADII.card, opacity: 0.45 },
});
