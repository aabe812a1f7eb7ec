import { useWindowDimensions } from 'react-native';

import { MAX_COMBINED_TEXT_SCALE } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The factor by which `AppText` enlarges text: the app's text scale multiplied by the system's font scale. */
export function useCombinedTextScale(): number {
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return Math.min(textScale * fontScale, MAX_COMBINED_TEXT_SCALE);
}
