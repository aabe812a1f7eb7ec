import { useRef, useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryTint', border: 'primaryTint', content: 'primary' },
  outline: { fill: 'surface', border: 'border', content: 'text' },
  danger: { fill: 'dangerTint', border: 'dangerTint', content: 'danger' },
  onBrand: { fill: 'onBrand', border: 'onBrand', content: 'brand' },
  brand: { fill: 'brand', border: 'brand', content: 'onBrand' },
  disabled: { fill: 'border', border: 'border', content: 'textSecondary' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

interface ButtonProps {
  label: string;
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress(): unknown;
  variant?: Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;
  icon?: string;
  isDisabled?: boolean;
  /** See `AppText`. */
  isFixedSize?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, isDisabled, isFixedSize, style }: ButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  const [isBusy, setIsBusy] = useState(false);
  // State updates are asynchronous, so the ref is what rejects a second press in the same frame.
  const isBusyRef = useRef(false);

  function updateBusyState(value: boolean) {
    isBusyRef.current = value;
    setIsBusy(value);
  }

  function handlePress() {
    if (isBusyRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updateBusyState(true);
      result.finally(() => updateBusyState(false));
    }
  }

  return (
    <Touchable
      role="button"
      label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {icon !== undefined && <Icon name={icon} size={18} color={content} />}
      <AppText variant="action" color={content} isCentered isFixedSize={isFixedSize} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
  },
  label: { flexShrink: 1 },
});
