import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

/** The padded, non-scrolling area that an exercise's view fills. */
export function ExerciseArea({ children }: { children: ReactNode }) {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({
  area: { flex: 1, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: SPACING.md },
});
