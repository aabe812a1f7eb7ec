import { StyleSheet, View } from 'react-native';

import { SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { splitGraphemes } from '@/lib/input/graphemes';

import { AppText } from './AppText';

export function Avatar({ name, size = SIZES.iconTile }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const [initial] = splitGraphemes(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: colors.primaryTint },
      ]}
    >
      <AppText variant="heading" color="primary" isFixedSize>
        {initial.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
