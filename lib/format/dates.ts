import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

import { formatCount } from './numbers';

/** An ISO datetime or epoch milliseconds. */
type Instant = string | number;

const MAX_DAYS_SHOWN = 90;
const MAX_MONTHS_SHOWN = 23;

export function toIsoDateTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** "10 January 2027" */
export function formatDate(instant: Instant): string {
  return format(instant, 'd MMMM yyyy');
}

/** "10 Jan 2027" */
export function formatShortDate(instant: Instant): string {
  return format(instant, 'd MMM yyyy');
}

/** "10 January" */
export function formatDayAndMonth(instant: Instant): string {
  return format(instant, 'd MMMM');
}

/** "January 2027" */
export function formatMonthAndYear(instant: Instant): string {
  return format(instant, 'MMMM yyyy');
}

/** "today", "yesterday" or "28 days ago". An instant after `nowEpochMs` (the clock was set back) is "today". */
export function formatDaysAgo(instant: Instant, nowEpochMs: number): string {
  const dayCount = differenceInCalendarDays(nowEpochMs, instant);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'yesterday' : `${dayCount} days ago`;
}

/** Like `formatDaysAgo`, but in months or years for older instants. */
export function formatTimeAgo(instant: Instant, nowEpochMs: number): string {
  if (differenceInCalendarDays(nowEpochMs, instant) <= MAX_DAYS_SHOWN) return formatDaysAgo(instant, nowEpochMs);
  const monthCount = differenceInMonths(nowEpochMs, instant);
  return monthCount <= MAX_MONTHS_SHOWN
    ? `${formatCount(monthCount, 'month')} ago`
    : `${formatCount(Math.floor(monthCount / 12), 'year')} ago`;
}
