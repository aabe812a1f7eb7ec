import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface RadioCardProps {
  label: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
  /** Extra content below the label. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function RadioCard({ label, description, isSelected, onPress, children, style }: RadioCardProps) {
  const { colors } = useTheme();
  const fill = isSelected
    ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      label={description === undefined ? label : `${label}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, fill, style]}
    >
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="action">{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        <SelectionMark isSelected={isSelected} shape="circle" />
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 2,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
