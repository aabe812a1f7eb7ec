import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatDate, formatDaysAgo } from './dates';

/** "today", "yesterday" or "3 January 2027". The first two keep back today's date, which Orientation asks for. */
export function formatRecentDate(instant: string, nowEpochMs: number): string {
  return differenceInCalendarDays(nowEpochMs, instant) <= 1 ? formatDaysAgo(instant, nowEpochMs) : formatDate(instant);
}
