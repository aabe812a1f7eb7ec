import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, TEXT_SCALES, type Colors } from '@/constants/theme';
import type { AppSettings } from '@/types/records';

import { createRequiredContext } from './createRequiredContext';

export interface Theme {
  colors: Colors;
  scheme: 'light' | 'dark';
  /** The app's own text multiplier, applied on top of the system's font scale. */
  textScale: number;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

type ThemeProviderProps = Pick<AppSettings, 'appearance' | 'textSize'> & { children: ReactNode };

export function ThemeProvider({ appearance, textSize, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo<Theme>(
    () => ({ colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS, scheme, textScale: TEXT_SCALES[textSize] }),
    [scheme, textSize],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
