import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { MAX_REMINDER_DAY } from '@/constants/reminders';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatOrdinalDay } from '@/lib/reminders/calendar';

const DAYS = Array.from({ length: MAX_REMINDER_DAY }, (_value, index) => index + 1);

export function DayPicker({ dayOfMonth, onChange }: { dayOfMonth: number; onChange(dayOfMonth: number): void }) {
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={REMINDERS_TEXT.dayOfMonth} style={styles.grid}>
      {DAYS.map((day) => {
        const isSelected = day === dayOfMonth;
        return (
          <Touchable
            key={day}
            role="radio"
            label={formatOrdinalDay(day)}
            aria-checked={isSelected}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              { borderColor: colors.surface, backgroundColor: isSelected ? colors.primary : colors.primaryTint },
            ]}
          >
            <AppText variant="bodyBold" color={isSelected ? 'onPrimary' : 'text'}>
              {day}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // A border in the card's colour stands in for a gap, so that five 56 pt targets fit on a 360 pt screen.
  day: { width: '20%', alignItems: 'center', justifyContent: 'center', borderWidth: 3, borderRadius: RADII.tile },
});
