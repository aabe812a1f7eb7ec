import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FONTS, MAX_COMBINED_TEXT_SCALE, RADII, SIZES, SPACING, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, onBlur, ...inputProps }: TextFieldProps) {
  const { colors, scheme, textScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{label}</AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_COMBINED_TEXT_SCALE / textScale}
        placeholderTextColor={colors.outline}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error === undefined ? validBorderColor : colors.danger,
            fontSize: TEXT_VARIANTS.instruction.fontSize * textScale,
          },
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.tile,
    borderWidth: SIZES.border,
    fontFamily: FONTS.medium,
  },
  multilineInput: { minHeight: 104, textAlignVertical: 'top' },
});
