import { format } from 'date-fns/format';

import { formatDate } from '@/lib/format/dates';
import { getLocalTime } from '@/lib/localTime';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/** `monthIndex` and `dayOfMonth` may overflow into the next year or month, as in `Date.UTC`. */
export interface CalendarDate {
  year: number;
  monthIndex: number;
  dayOfMonth: number;
}

export function toDayNumber({ year, monthIndex, dayOfMonth }: CalendarDate): number {
  return Date.UTC(year, monthIndex, dayOfMonth) / MS_PER_DAY;
}

/**
 * The instant at which clocks in `timeZone` show `minuteOfDay` on `date`. A time that daylight saving repeats resolves
 * to its first occurrence; one that it skips moves forward by the length of the gap.
 */
export function toEpochMs(date: CalendarDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = toWallClockMs(date, minuteOfDay);
  const withEarlierOffset = wallClockMs - getUtcOffsetMs(wallClockMs - MS_PER_DAY, timeZone);
  const withLaterOffset = wallClockMs - getUtcOffsetMs(wallClockMs + MS_PER_DAY, timeZone);
  const matchingEpochMs = [withEarlierOffset, withLaterOffset].find(
    (epochMs) => epochMs + getUtcOffsetMs(epochMs, timeZone) === wallClockMs,
  );
  return matchingEpochMs ?? withEarlierOffset;
}

function toWallClockMs(date: CalendarDate, minuteOfDay: number): number {
  return toDayNumber(date) * MS_PER_DAY + minuteOfDay * MS_PER_MINUTE;
}

/** `epochMs` must be a whole minute. */
function getUtcOffsetMs(epochMs: number, timeZone: string): number {
  const localTime = getLocalTime(epochMs, timeZone);
  return toWallClockMs(localTime, localTime.minuteOfDay) - epochMs;
}

/** `time` is `HH:mm`. */
export function parseTime(time: string): { hour: number; minute: number; minuteOfDay: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute, minuteOfDay: hour * 60 + minute };
}

/** "10 January 2027" */
export function formatCalendarDate({ year, monthIndex, dayOfMonth }: CalendarDate): string {
  return formatDate(new Date(year, monthIndex, dayOfMonth, 12).getTime());
}

/** "21st" */
export function formatOrdinalDay(dayOfMonth: number): string {
  return format(new Date(2000, 0, dayOfMonth, 12), 'do');
}
