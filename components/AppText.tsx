import { Text, type TextProps } from 'react-native';

import { MAX_COMBINED_TEXT_SCALE, TEXT_VARIANTS, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Ignores the app's text size and the system's font scale. For timed stimuli and text in fixed geometry. */
  isFixedSize?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, isFixedSize, style, ...props }: AppTextProps) {
  const { colors, textScale } = useTheme();
  const scale = isFixedSize ? 1 : textScale;
  const typography = TEXT_VARIANTS[variant];

  return (
    <Text
      allowFontScaling={!isFixedSize}
      maxFontSizeMultiplier={MAX_COMBINED_TEXT_SCALE / scale}
      style={[
        typography,
        { color: colors[color], fontSize: typography.fontSize * scale, lineHeight: typography.lineHeight * scale },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
