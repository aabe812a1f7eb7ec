import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress(): void;
  icon?: string;
  iconColor?: ColorName;
}

export function Chip({ role, label, isSelected, onPress, icon, iconColor = 'primary' }: ChipProps) {
  const { colors } = useTheme();
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable role={role} label={label} aria-checked={isSelected} onPress={onPress} style={[styles.chip, fill]}>
      {icon !== undefined && <Icon name={icon} size={17} color={isSelected ? 'onPrimary' : iconColor} />}
      <AppText variant="bodyBold" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
  },
  label: { flexShrink: 1 },
});
