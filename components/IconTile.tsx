import { StyleSheet, View } from 'react-native';

import { SIZES, TINT_ALPHA_HEX, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

interface IconTileProps {
  icon: string;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'primary', size = SIZES.iconTile }: IconTileProps) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[color] + TINT_ALPHA_HEX }]}>
      <Icon name={icon} size={Math.round(size * 0.44)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
