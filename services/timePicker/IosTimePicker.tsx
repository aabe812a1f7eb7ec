import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { COMMON_TEXT } from '@/constants/text/common';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { TimePickerProps } from '@/types/services';

import { formatPickerDate, PICKER_TIME_ZONE, toPickerDate } from './pickerValue';
import { TimeButton } from './TimeButton';

/** Opens the system's wheel in a dialog, because its compact style is smaller than the minimum tap target. */
export function IosTimePicker({ label, time, onChange }: TimePickerProps) {
  const { colors, scheme } = useTheme();
  const [draftTime, setDraftTime] = useState<string | null>(null);

  function closePicker() {
    setDraftTime(null);
  }

  function confirmTime(confirmedTime: string) {
    closePicker();
    onChange(confirmedTime);
  }

  return (
    <>
      <TimeButton label={label} time={time} onPress={() => setDraftTime(time)} />
      {draftTime !== null && (
        <Modal transparent onRequestClose={closePicker}>
          <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
            <Card style={styles.card}>
              <AppText role="heading" variant="heading" isCentered>
                {label}
              </AppText>
              <DateTimePicker
                mode="time"
                display="spinner"
                value={toPickerDate(draftTime)}
                timeZoneName={PICKER_TIME_ZONE}
                themeVariant={scheme}
                onValueChange={(_event, date) => setDraftTime(formatPickerDate(date))}
                style={styles.wheel}
              />
              <Button label={REMINDERS_TEXT.confirmTime} onPress={() => confirmTime(draftTime)} />
              <Button label={COMMON_TEXT.cancel} variant="outline" onPress={closePicker} />
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: { width: '100%', maxWidth: 400, gap: 10, borderRadius: RADII.dialog },
  wheel: { alignSelf: 'center' },
});
