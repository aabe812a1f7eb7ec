import { NOTIFICATION_TEXT } from '@/constants/text/reminders';
import type { PendingReminder, ReminderNotification, ReminderTarget, ReminderTrigger } from '@/types/notifications';
import type { IsoDateTime, ReminderSetting } from '@/types/records';

import { getProfileDueDate, isProfileOverdue } from './annualReminder';
import { parseTime, toDayNumber, toEpochMs, type CalendarDate } from './calendar';
import { getNextMonthlyDate } from './monthlyReminder';

/** Android 12+ delivers an inexact alarm up to an hour late, and later still in Doze. */
const DELIVERY_DELAY_MS = 2 * 60 * 60_000;
/** Covers the time between reading the clock and the native scheduling call. */
const SCHEDULING_DELAY_MS = 60_000;

/** An enabled reminder and the records that its notification depends on. */
export interface ReminderSource {
  setting: ReminderSetting;
  personName: string;
  /** Null for a monthly reminder, and for a person without a risk profile. */
  profileSavedAt: IsoDateTime | null;
}

export interface DeviceTime {
  nowEpochMs: number;
  timeZone: string;
}

export interface ReminderPlan {
  notification: ReminderNotification;
  dueDate: CalendarDate;
  /** True if the pending notification must stay as it is, because replacing it could drop or repeat an occurrence. */
  keepsPending: boolean;
}

type Timing = Omit<ReminderPlan, 'notification'> & { trigger: ReminderTrigger };

export function getReminderIdentifier({ personId, kind }: ReminderTarget): string {
  return `${kind}-${personId}`;
}

/** Returns null if the reminder needs no notification. */
export function planReminder(
  source: ReminderSource,
  pendingReminders: PendingReminder[],
  deviceTime: DeviceTime,
): ReminderPlan | null {
  const { setting, personName, profileSavedAt } = source;
  const { personId, kind } = setting;
  const identifier = getReminderIdentifier(setting);
  const fingerprint = JSON.stringify([personName, setting.dayOfMonth, setting.time, profileSavedAt]);
  const pendingTimeZone = pendingReminders.find(
    (pending) => pending.identifier === identifier && pending.fingerprint === fingerprint,
  )?.timeZone;

  const planTiming = kind === 'monthly_test' ? planMonthlyTiming : planAnnualTiming;
  const timing = planTiming(source, deviceTime, pendingTimeZone);
  if (timing === null) return null;

  const { trigger, dueDate, keepsPending } = timing;
  const { title, body } = NOTIFICATION_TEXT[kind];
  const content = { title: title(personName), body, target: { personId, kind } };
  const notification = { identifier, fingerprint, timeZone: deviceTime.timeZone, trigger, ...content };
  return { notification, dueDate, keepsPending };
}

/** `pendingTimeZone` is that of a pending notification with the same fingerprint, if there is one. */
function planMonthlyTiming({ setting }: ReminderSource, deviceTime: DeviceTime, pendingTimeZone?: string): Timing {
  const { nowEpochMs, timeZone } = deviceTime;
  const { hour, minute } = parseTime(setting.time);
  const dueDate = getNextMonthlyDate(setting, nowEpochMs, timeZone);
  // Around a due time, or after a change of zone on the due day, the pending notification may be for another month.
  const keepsPending =
    pendingTimeZone !== undefined &&
    [nowEpochMs - DELIVERY_DELAY_MS, nowEpochMs + SCHEDULING_DELAY_MS].some(
      (epochMs) => toDayNumber(getNextMonthlyDate(setting, epochMs, pendingTimeZone)) !== toDayNumber(dueDate),
    );
  return { trigger: { type: 'monthly', day: setting.dayOfMonth, hour, minute }, dueDate, keepsPending };
}

function planAnnualTiming(source: ReminderSource, deviceTime: DeviceTime, pendingTimeZone?: string): Timing | null {
  const { setting, profileSavedAt } = source;
  if (profileSavedAt === null) return null;

  // An overdue profile gets no new notification, but one that is pending can still be delivered.
  const isOverdue = isProfileOverdue(profileSavedAt, deviceTime.nowEpochMs, deviceTime.timeZone);
  const timeZone = isOverdue ? pendingTimeZone : deviceTime.timeZone;
  if (timeZone === undefined) return null;

  const dueDate = getProfileDueDate(profileSavedAt, timeZone);
  const epochMs = toEpochMs(dueDate, parseTime(setting.time).minuteOfDay, timeZone);
  if (epochMs + DELIVERY_DELAY_MS < deviceTime.nowEpochMs) return null;
  return { trigger: { type: 'date', epochMs }, dueDate, keepsPending: isOverdue };
}
