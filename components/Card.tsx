import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function Card({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SIZES.cardPadding, borderRadius: RADII.card, borderWidth: SIZES.border },
});
