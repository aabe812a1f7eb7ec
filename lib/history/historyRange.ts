import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

import type { IsoDateTime } from '@/types/records';

export const HISTORY_RANGES = ['six_months', 'twelve_months', 'all'] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

const RANGE_MONTH_COUNTS = { six_months: 6, twelve_months: 12 };

/**
 * A range starts at local midnight of the same day, 6 or 12 calendar months ago. It has no end, so items that are
 * dated in the future (the clock was set back) stay visible.
 */
export function filterByRange<Item>(
  items: readonly Item[],
  getDate: (item: Item) => IsoDateTime,
  range: HistoryRange,
  nowEpochMs: number,
): readonly Item[] {
  if (range === 'all') return items;
  const rangeStart = startOfDay(subMonths(nowEpochMs, RANGE_MONTH_COUNTS[range])).toISOString();
  return items.filter((item) => getDate(item) >= rangeStart);
}
