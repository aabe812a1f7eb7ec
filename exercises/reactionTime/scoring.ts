import { scaleRawValue } from '@/lib/scoring/scaling';
import { computeMedian } from '@/lib/statistics';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import type { ReactionTrial } from './reducer';
import { REACTION_TEXT } from './text';

const BOUNDS_MS = { best: 250, floor: 800 };

export function scoreReactionTime(trials: ReactionTrial[]): TestScore {
  const medianMs = computeMedian(trials.flatMap((trial) => trial.reactionMs ?? []));
  return {
    rawValue: medianMs,
    rawUnit: 'ms',
    errors: trials.filter((trial) => trial.outcome === 'false_start').length,
    scaled: scaleRawValue(medianMs, BOUNDS_MS),
    durationMs: null,
  };
}

export function getReactionFeedback(trials: ReactionTrial[]): PracticeFeedback {
  const { outcome } = trials[trials.length - 1];
  return { isSuccessful: outcome === 'response', message: REACTION_TEXT.practiceFeedback[outcome] };
}
