import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';

const DAY_MS = 86_400_000;
const MIN_TICK_COUNT = 3;
const LABEL_GAP_CHARACTERS = 1.5;

export interface TimeRange {
  start: number;
  end: number;
}

export interface TimeTick {
  epochMs: number;
  label: string;
}

interface TickInterval {
  /** The shortest distance between two ticks. */
  dayCount: number;
  labelLength: number;
  /** The number of days, months or years between two ticks. */
  step: number;
  /** The start of each day, month or year that `range` overlaps. */
  listBoundaries(range: TimeRange): Date[];
  /** True for the boundaries that make the most familiar labels, such as quarters and decades. */
  isRound(date: Date): boolean;
  formatLabel(date: Date): string;
}

function createDayInterval(step: number): TickInterval {
  return {
    dayCount: step,
    labelLength: 6,
    step,
    listBoundaries: eachDayOfInterval,
    isRound: () => false,
    formatLabel: (date) => format(date, 'd MMM'),
  };
}

function createMonthInterval(step: number): TickInterval {
  return {
    dayCount: step * 30 - 2,
    // The mean of two adjacent labels, of which at most one is a year.
    labelLength: 3.5,
    step,
    listBoundaries: eachMonthOfInterval,
    isRound: (date) => date.getMonth() % step === 0,
    formatLabel: (date) => format(date, date.getMonth() === 0 ? 'yyyy' : 'MMM'),
  };
}

function createYearInterval(step: number): TickInterval {
  return {
    dayCount: step * 365,
    labelLength: 4,
    step,
    listBoundaries: eachYearOfInterval,
    isRound: (date) => date.getFullYear() % step === 0,
    formatLabel: (date) => format(date, 'yyyy'),
  };
}

/** From the shortest to the longest. */
const TICK_INTERVALS = [
  ...[1, 2, 4, 7, 14].map(createDayInterval),
  ...[1, 2, 3, 4, 6].map(createMonthInterval),
  ...[1, 2, 3, 5, 10, 20].map(createYearInterval),
];

/**
 * Ticks on local calendar boundaries, at the shortest interval whose labels fit on an axis that is `characterCapacity`
 * characters wide. If that leaves fewer than 3 ticks, the ends of `range` are labelled instead.
 */
export function computeTimeTicks(range: TimeRange, characterCapacity: number): TimeTick[] {
  if (range.start === range.end) return [{ epochMs: range.start, label: format(range.start, 'd MMM yyyy') }];

  const dayCount = (range.end - range.start) / DAY_MS;
  const interval = TICK_INTERVALS.find(
    (candidate) => (candidate.dayCount / dayCount) * characterCapacity >= candidate.labelLength + LABEL_GAP_CHARACTERS,
  );
  const ticks = interval ? listIntervalTicks(range, interval) : [];
  if (ticks.length >= MIN_TICK_COUNT) return ticks;

  const pattern = getEndLabelPattern(dayCount);
  return [range.start, range.end].map((epochMs) => ({ epochMs, label: format(epochMs, pattern) }));
}

/** Uses the round boundaries, or steps from the first boundary if too few are round. */
function listIntervalTicks(range: TimeRange, interval: TickInterval): TimeTick[] {
  const boundaries = interval.listBoundaries(range).filter((date) => date.getTime() >= range.start);
  const roundDates = boundaries.filter(interval.isRound);
  const dates =
    roundDates.length >= MIN_TICK_COUNT ? roundDates : boundaries.filter((_date, index) => index % interval.step === 0);
  return dates.map((date) => ({ epochMs: date.getTime(), label: interval.formatLabel(date) }));
}

function getEndLabelPattern(dayCount: number): string {
  if (dayCount < 1) return 'd MMM, HH:mm';
  return dayCount < 365 ? 'd MMM' : 'MMM yyyy';
}
