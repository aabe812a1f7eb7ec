import { computeMedian, computeSum } from '@/lib/statistics';

import { isAtLeast, isAtMost } from './tolerance';

export interface Observation {
  time: number;
  value: number;
}

/** The median of all pairwise slopes, in value units per time unit. Requires at least 2 distinct times. */
export function computeTheilSenSlope(observations: readonly Observation[]): number {
  return computeMedian(
    mapPairs(observations, (earlier, later) => (later.value - earlier.value) / (later.time - earlier.time)),
  );
}

/** The Mann–Kendall statistic of a series in time order, with tie and continuity correction. Negative for a fall. */
export function computeMannKendallZ(values: readonly number[]): number {
  const signSum = computeSum(mapPairs(values, (earlier, later) => compareValues(later, earlier)));
  if (signSum === 0) return 0;

  // Each group of t tied values subtracts t(t − 1)(2t + 5), which is (t − 1)(2t + 5) for each of its members.
  const tieCorrection = computeSum(
    values.map((value) => {
      const tieCount = values.filter((other) => compareValues(other, value) === 0).length;
      return (tieCount - 1) * (2 * tieCount + 5);
    }),
  );
  const count = values.length;
  const variance = (count * (count - 1) * (2 * count + 5) - tieCorrection) / 18;
  return (signSum - Math.sign(signSum)) / Math.sqrt(variance);
}

/** The sign of `first − second`, with values within the floating-point tolerance counted as equal. */
function compareValues(first: number, second: number): number {
  return isAtLeast(first, second) && isAtMost(first, second) ? 0 : Math.sign(first - second);
}

function mapPairs<Item>(items: readonly Item[], mapPair: (earlier: Item, later: Item) => number): number[] {
  return items.flatMap((earlier, index) => items.slice(index + 1).map((later) => mapPair(earlier, later)));
}
