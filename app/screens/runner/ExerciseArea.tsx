import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EXERCISE_INSETS } from '@/constants/theme';

/** The padded, non-scrolling area that an exercise's view fills. */
export function ExerciseArea({ children }: { children: ReactNode }) {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    paddingHorizontal: EXERCISE_INSETS.horizontal,
    paddingTop: EXERCISE_INSETS.top,
    paddingBottom: EXERCISE_INSETS.bottom,
  },
});
