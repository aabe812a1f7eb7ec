import { clampValue, computeSum } from '@/lib/statistics';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import { applyMove, findShortestMoves } from './board';
import type { PlanningTrial } from './reducer';
import { PLANNING_TEXT } from './text';

const POINTS_PER_EXCESS_MOVE = 10;
const SKIP_EXCESS_MOVE_COUNT = 5;
const FREE_DURATION_MS = 60_000;
const MS_PER_PENALTY_POINT = 5_000;

/**
 * Moves above the minimum. A skipped puzzle counts as if it had been finished optimally from the board where it was
 * left, plus `SKIP_EXCESS_MOVE_COUNT`.
 */
export function countExcessMoves({ start, goal, moves, minimumMoveCount, isSkipped }: PlanningTrial): number {
  const remainingMoveCount = findShortestMoves(moves.reduce(applyMove, start), goal).length;
  return moves.length + remainingMoveCount - minimumMoveCount + (isSkipped ? SKIP_EXCESS_MOVE_COUNT : 0);
}

export function scorePlanning(trials: PlanningTrial[]): TestScore {
  const excessMoveCount = computeSum(trials.map(countExcessMoves));
  const durationMs = Math.round(computeSum(trials.map((trial) => trial.durationMs)));
  const timePenalty = Math.floor(Math.max(0, durationMs - FREE_DURATION_MS) / MS_PER_PENALTY_POINT);
  return {
    rawValue: excessMoveCount,
    rawUnit: 'count',
    errors: computeSum(trials.map((trial) => trial.illegalMoveCount)),
    scaled: clampValue(100 - POINTS_PER_EXCESS_MOVE * excessMoveCount - timePenalty, 0, 100),
    durationMs,
  };
}

export function getPlanningFeedback([trial]: PlanningTrial[]): PracticeFeedback {
  if (trial.isSkipped) return { isSuccessful: false, message: PLANNING_TEXT.practiceSkipped };
  return countExcessMoves(trial) === 0
    ? { isSuccessful: true, message: PLANNING_TEXT.practiceOptimal }
    : { isSuccessful: false, message: PLANNING_TEXT.formatPracticeExcess(trial.moves.length, trial.minimumMoveCount) };
}
