import { StyleSheet, View, type ViewProps } from 'react-native';

import { EXERCISE_INSETS } from '@/constants/theme';

/**
 * The responder of a timed exercise; it must be the root of the exercise's view. It extends over the screen's margins,
 * because Android sends every touch to the first finger's target: a thumb resting there would otherwise hide all taps.
 */
export function TouchSurface(props: Omit<ViewProps, 'style'>) {
  return <View testID="touch-surface" style={styles.surface} onStartShouldSetResponder={() => true} {...props} />;
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    marginTop: -EXERCISE_INSETS.top,
    marginBottom: -EXERCISE_INSETS.bottom,
    marginHorizontal: -EXERCISE_INSETS.horizontal,
    paddingTop: EXERCISE_INSETS.top,
    paddingBottom: EXERCISE_INSETS.bottom,
    paddingHorizontal: EXERCISE_INSETS.horizontal,
    userSelect: 'none',
  },
});
