import { DEFAULT_REMINDER } from '@/constants/reminders';
import type { NotificationPermission } from '@/types/notifications';
import type { ReminderKind, ReminderSetting } from '@/types/records';

import { getProfileDueDate, isProfileOverdue } from './annualReminder';
import type { CalendarDate } from './calendar';
import { getNextMonthlyDate } from './monthlyReminder';
import { getReminderIdentifier } from './planReminder';
import { getProfileSavedAt, reconcileReminders, type ReminderDependencies } from './reconcileReminders';

export type ReminderChoice = Omit<ReminderSetting, 'notificationId'>;

export type ReminderStatus =
  | { type: 'off' | 'blocked' | 'no_profile' | 'overdue' | 'failed' | 'over_limit' }
  | { type: 'scheduled'; date: CalendarDate };

export interface ReminderState {
  choice: ReminderChoice;
  status: ReminderStatus;
}

export interface ReminderOverview {
  /** `denied` also if a reminder is enabled without the permission, as after the first refusal on Android. */
  permission: NotificationPermission;
  monthly: ReminderState;
  annual: ReminderState;
}

/** Reconciles first, so that the statuses describe what the system has accepted. */
export async function loadReminderOverview(
  dependencies: ReminderDependencies,
  personId: string,
): Promise<ReminderOverview> {
  const { repository, notifications, clock } = dependencies;
  const { failedIdentifiers, overLimitIdentifiers } = await reconcileReminders(dependencies);
  const settings = (await repository.listReminderSettings()).filter((setting) => setting.personId === personId);
  const profileSavedAt = await getProfileSavedAt(repository, personId);
  const permission = await notifications.getPermission();
  const nowEpochMs = clock.getEpochMs();
  const timeZone = clock.getTimeZone();

  function getStatus(choice: ReminderChoice): ReminderStatus {
    const identifier = getReminderIdentifier(choice);
    if (!choice.enabled) return { type: 'off' };
    if (permission !== 'granted') return { type: 'blocked' };
    if (failedIdentifiers.includes(identifier)) return { type: 'failed' };
    if (overLimitIdentifiers.includes(identifier)) return { type: 'over_limit' };
    if (choice.kind === 'monthly_test') {
      return { type: 'scheduled', date: getNextMonthlyDate(choice, nowEpochMs, timeZone) };
    }
    if (profileSavedAt === null) return { type: 'no_profile' };
    if (isProfileOverdue(profileSavedAt, nowEpochMs, timeZone)) return { type: 'overdue' };
    return { type: 'scheduled', date: getProfileDueDate(profileSavedAt, timeZone) };
  }

  function getState(kind: ReminderKind): ReminderState {
    const { enabled, dayOfMonth, time } = settings.find((setting) => setting.kind === kind) ?? DEFAULT_REMINDER;
    const choice = { personId, kind, enabled, dayOfMonth, time };
    return { choice, status: getStatus(choice) };
  }

  const isBlocked = permission !== 'granted' && settings.some(({ enabled }) => enabled);
  return {
    permission: isBlocked ? 'denied' : permission,
    monthly: getState('monthly_test'),
    annual: getState('annual_profile'),
  };
}
