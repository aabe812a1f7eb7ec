import { EXPLANATION_TEXT } from '@/constants/text/explanation';
import { formatCount } from '@/lib/format/numbers';
import { COMPOSITE_CHANGE_THRESHOLD } from '@/lib/scoring/status';
import { isAtLeast } from '@/lib/scoring/tolerance';

/** The difference between two scores as they are displayed, so that 84 against a baseline of 80 is always +4. */
export function computeDisplayedChange(score: number, baselineScore: number): number {
  return Math.round(score) - Math.round(baselineScore);
}

/** "4 points above", "1 point below" or "level with". */
export function describeBaselinePosition(score: number, baselineScore: number): string {
  const change = computeDisplayedChange(score, baselineScore);
  return describePosition(change, formatCount(Math.abs(change), 'point'));
}

/** "about 2 points above". A change that only rounds up to the status threshold is "just under" it. */
export function describeRecentPosition(compositeChange: number): string {
  const distance = Math.abs(compositeChange);
  const roundedDistance = Math.round(distance);
  const isJustUnder = roundedDistance === COMPOSITE_CHANGE_THRESHOLD && !isAtLeast(distance, roundedDistance);
  const qualifyPoints = isJustUnder ? EXPLANATION_TEXT.justUnder : EXPLANATION_TEXT.about;
  return describePosition(
    Math.sign(compositeChange) * roundedDistance,
    qualifyPoints(formatCount(roundedDistance, 'point')),
  );
}

function describePosition(change: number, distance: string): string {
  if (change === 0) return EXPLANATION_TEXT.level;
  return change > 0 ? EXPLANATION_TEXT.above(distance) : EXPLANATION_TEXT.below(distance);
}
