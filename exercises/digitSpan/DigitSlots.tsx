import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { DIGIT_SPAN_TEXT } from './text';

/** One slot for each digit of the sequence, filled from the left. The next empty slot is highlighted. */
export function DigitSlots({ length, response }: { length: number; response: number[] }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={DIGIT_SPAN_TEXT.formatResponse(response)}
      style={styles.row}
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[
            styles.slot,
            index === response.length
              ? { backgroundColor: colors.primaryTint, borderColor: colors.primary }
              : { borderColor: colors.outline },
          ]}
        >
          <AppText variant="title" isFixedSize>
            {response[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  slot: {
    flex: 1,
    maxWidth: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: SPACING.sm,
    borderTopRightRadius: SPACING.sm,
    borderBottomWidth: 3,
  },
});
