import { scaleRawValue } from '@/lib/scoring/scaling';
import type { PracticeFeedback } from '@/types/exercise';
import type { RecallMode, TestScore } from '@/types/records';

import type { RecallStimuli } from './stimuli';
import { RECALL_TEXT } from './text';
import { resolveEntry } from './typedWords';

export interface WordExposure {
  word: string;
  /** Uptime of the first frame that showed `word`. */
  onsetMs: number;
}

export interface RecallTrial extends RecallStimuli {
  /** Empty for delayed recall. A word that was on screen at a pause appears twice. */
  exposures: WordExposure[];
  mode: RecallMode;
  /** Selected grid words, or entries exactly as typed. */
  responses: string[];
  /** From the onset of the question to Done, excluding pauses. */
  responseTimeMs: number;
}

export function scoreRecall([{ mode, targets, responses }]: RecallTrial[]): TestScore {
  const words = new Set(mode === 'typed' ? responses.flatMap((entry) => resolveEntry(entry, targets)) : responses);
  const correctCount = targets.filter((target) => words.has(target)).length;
  return {
    rawValue: correctCount,
    rawUnit: 'count',
    errors: words.size - correctCount,
    scaled: scaleRawValue(correctCount, { best: targets.length, floor: 0 }),
    durationMs: null,
  };
}

export function getImmediateFeedback(trials: RecallTrial[]): PracticeFeedback {
  return isPerfect(trials)
    ? { isSuccessful: true, message: RECALL_TEXT.immediatePracticeCorrect }
    : { isSuccessful: false, message: RECALL_TEXT.formatImmediatePracticeWrong(trials[0].targets) };
}

export function getDelayedFeedback(trials: RecallTrial[]): PracticeFeedback {
  return isPerfect(trials)
    ? { isSuccessful: true, message: RECALL_TEXT.delayedPracticeCorrect }
    : { isSuccessful: false, message: RECALL_TEXT.formatDelayedPracticeWrong(trials[0].targets[0]) };
}

function isPerfect(trials: RecallTrial[]): boolean {
  const { scaled, errors } = scoreRecall(trials);
  return scaled === 100 && errors === 0;
}
