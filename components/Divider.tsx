import { View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The line between two rows of a card. */
export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginHorizontal: SIZES.cardPadding, backgroundColor: colors.border }} />;
}
