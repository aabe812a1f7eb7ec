import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { REMINDERS_TEXT } from '@/constants/text/reminders';
import { SETTINGS_TEXT } from '@/constants/text/settings';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useReminders } from '@/hooks/useReminders';
import type { ReminderOverview } from '@/lib/reminders/reminderOverview';

export function RemindersRow({ onPress }: { onPress(): void }) {
  const person = useActivePerson();
  const name = useDisplayName(person);
  const { query } = useReminders(person.id);
  const warning = query.status === 'ready' ? getWarning(query.data) : null;
  const summary = query.status === 'ready' ? describeReminders(query.data, name) : SETTINGS_TEXT.remindersFor(name);

  return (
    <ListRow
      leading={warning === null ? <IconTile icon="bell" /> : <IconTile icon="bell-slash" color="warning" />}
      title={SETTINGS_TEXT.reminders}
      subtitle={warning ?? summary}
      onPress={onPress}
    />
  );
}

function getWarning({ monthly, annual }: ReminderOverview): string | null {
  const statusTypes = [monthly.status.type, annual.status.type];
  if (statusTypes.includes('blocked')) return REMINDERS_TEXT.notificationsOff;
  return statusTypes.includes('failed') || statusTypes.includes('over_limit') ? SETTINGS_TEXT.remindersFailed : null;
}

function describeReminders(overview: ReminderOverview, name: string): string {
  const annualStatus = overview.annual.status.type;
  if (annualStatus !== 'no_profile' && annualStatus !== 'overdue') {
    return SETTINGS_TEXT.remindersSummary(name, getSummary(overview));
  }
  const scheduledText = overview.monthly.choice.enabled
    ? SETTINGS_TEXT.remindersSummary(name, SETTINGS_TEXT.remindersMonthly)
    : SETTINGS_TEXT.remindersNone(name);
  return `${scheduledText}. ${SETTINGS_TEXT.annualReminderPending[annualStatus]}`;
}

function getSummary({ monthly, annual }: ReminderOverview): string {
  if (monthly.choice.enabled)
    return annual.choice.enabled ? SETTINGS_TEXT.remindersBoth : SETTINGS_TEXT.remindersMonthly;
  return annual.choice.enabled ? SETTINGS_TEXT.remindersAnnual : SETTINGS_TEXT.remindersOff;
}
