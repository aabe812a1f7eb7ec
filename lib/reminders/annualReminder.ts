import { getLocalTime } from '@/lib/localTime';
import type { IsoDateTime } from '@/types/records';

import { toDayNumber, type CalendarDate } from './calendar';

const PROFILE_VALIDITY_DAYS = 365;

/** The local date 365 days after `savedAt`. `timeZone` defaults to the device's. */
export function getProfileDueDate(savedAt: IsoDateTime, timeZone?: string): CalendarDate {
  const { year, monthIndex, dayOfMonth } = getLocalTime(Date.parse(savedAt), timeZone);
  return { year, monthIndex, dayOfMonth: dayOfMonth + PROFILE_VALIDITY_DAYS };
}

/**
 * True from the start of the due date, so it already holds when the reminder fires, whatever time of day is chosen.
 * `timeZone` defaults to the device's.
 */
export function isProfileOverdue(savedAt: IsoDateTime, nowEpochMs: number, timeZone?: string): boolean {
  return toDayNumber(getLocalTime(nowEpochMs, timeZone)) >= toDayNumber(getProfileDueDate(savedAt, timeZone));
}
