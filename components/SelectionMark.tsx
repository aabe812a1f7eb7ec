import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';

/** The circle of a radio option or the square of a checkbox. */
export function SelectionMark({ isSelected, shape }: { isSelected: boolean; shape: 'circle' | 'square' }) {
  const { colors } = useTheme();
  const fill = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <View style={[styles.mark, styles[shape], fill]}>
      {isSelected && <Icon name="check" size={15} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 28, height: 28, borderRadius: 14 },
  square: { width: 32, height: 32, borderRadius: 10 },
});
