import { FONTS, RADII, SIZES, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimePickerProps } from '@/types/services';

export function BrowserTimePicker({ label, time, onChange }: TimePickerProps) {
  const { colors, scheme } = useTheme();

  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
      style={{
        height: SIZES.tapTarget,
        padding: '0 14px',
        border: 'none',
        borderRadius: RADII.tile,
        background: colors.primaryTint,
        color: colors.primary,
        colorScheme: scheme,
        fontFamily: FONTS.bold,
        fontSize: TEXT_VARIANTS.action.fontSize,
      }}
    />
  );
}
