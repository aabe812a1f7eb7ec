import { getLocalTime } from '@/lib/localTime';
import type { ReminderSetting } from '@/types/records';

import { parseTime, type CalendarDate } from './calendar';

/** The local date of the reminder's first occurrence after `epochMs`. */
export function getNextMonthlyDate(
  { dayOfMonth, time }: Pick<ReminderSetting, 'dayOfMonth' | 'time'>,
  epochMs: number,
  timeZone: string,
): CalendarDate {
  const now = getLocalTime(epochMs, timeZone);
  const isLaterThisMonth =
    dayOfMonth === now.dayOfMonth ? parseTime(time).minuteOfDay > now.minuteOfDay : dayOfMonth > now.dayOfMonth;
  return { year: now.year, monthIndex: now.monthIndex + (isLaterThisMonth ? 0 : 1), dayOfMonth };
}
