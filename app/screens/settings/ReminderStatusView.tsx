import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { COMMON_TEXT } from '@/constants/text/common';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { SIZES, SPACING } from '@/constants/theme';
import { formatCalendarDate } from '@/lib/reminders/calendar';
import type { ReminderState } from '@/lib/reminders/reminderOverview';

interface ReminderStatusProps {
  reminder: ReminderState;
  onOpenProfileForm(): void;
  onRetry(): unknown;
}

export function ReminderStatusView(props: ReminderStatusProps) {
  return (
    <View style={styles.row}>
      <StatusNotice {...props} />
    </View>
  );
}

function StatusNotice({ reminder: { choice, status }, onOpenProfileForm, onRetry }: ReminderStatusProps) {
  switch (status.type) {
    case 'scheduled':
      return (
        <Notice
          icon="bell"
          title={REMINDERS_TEXT.nextReminder}
          message={REMINDERS_TEXT.dateAndTime(formatCalendarDate(status.date), choice.time)}
        />
      );
    case 'no_profile':
      return (
        <Notice title={REMINDERS_TEXT.noProfileTitle} message={REMINDERS_TEXT.noProfileMessage}>
          <Button label={REMINDERS_TEXT.createProfile} variant="outline" onPress={onOpenProfileForm} />
        </Notice>
      );
    case 'overdue':
      return (
        <Notice tone="warning" title={REMINDERS_TEXT.overdueTitle} message={REMINDERS_TEXT.overdueMessage}>
          <Button label={REMINDERS_TEXT.refreshProfile} variant="outline" onPress={onOpenProfileForm} />
        </Notice>
      );
    case 'failed':
      return (
        <Notice tone="warning" title={REMINDERS_TEXT.failedTitle} message={REMINDERS_TEXT.failedMessage}>
          <Button label={COMMON_TEXT.tryAgain} variant="outline" onPress={onRetry} />
        </Notice>
      );
    case 'over_limit':
      return <Notice tone="warning" title={REMINDERS_TEXT.failedTitle} message={REMINDERS_TEXT.overLimitMessage} />;
    case 'off':
    case 'blocked':
      return null;
  }
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SIZES.cardPadding, paddingVertical: SPACING.md },
});
