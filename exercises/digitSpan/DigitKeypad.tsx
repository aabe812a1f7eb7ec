import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { DIGITS } from './stimuli';

const KEY_ROWS = [DIGITS.slice(0, 3), DIGITS.slice(3, 6), DIGITS.slice(6)];
const MAX_KEY_HEIGHT = 92;

export function DigitKeypad({ onEnter }: { onEnter(digit: number): void }) {
  const { colors } = useTheme();

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map((digit) => (
            <Touchable
              key={digit}
              role="button"
              label={String(digit)}
              onPress={() => onEnter(digit)}
              style={[styles.key, { backgroundColor: colors.surface, borderColor: colors.border }]}
            >
              <AppText variant="title" isFixedSize>
                {digit}
              </AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 2,
    flexBasis: 3 * SIZES.tapTarget + 2 * SPACING.sm,
    maxHeight: 3 * MAX_KEY_HEIGHT + 2 * SPACING.sm,
    gap: SPACING.sm,
  },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: SIZES.border,
  },
});
