import { scaleRawValue } from '@/lib/scoring/scaling';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import { isTrialCorrect, type DigitSpanTrial } from './reducer';
import { MAX_SEQUENCE_LENGTH, MIN_SEQUENCE_LENGTH } from './stimuli';
import { DIGIT_SPAN_TEXT } from './text';

export function scoreDigitSpan(trials: DigitSpanTrial[]): TestScore {
  const correctTrials = trials.filter(isTrialCorrect);
  const span = Math.max(0, ...correctTrials.map((trial) => trial.sequence.length));
  return {
    rawValue: span,
    rawUnit: 'count',
    errors: trials.length - correctTrials.length,
    scaled: scaleRawValue(span, { best: MAX_SEQUENCE_LENGTH, floor: MIN_SEQUENCE_LENGTH }),
    durationMs: null,
  };
}

export function getDigitSpanFeedback([trial]: DigitSpanTrial[]): PracticeFeedback {
  const messages = DIGIT_SPAN_TEXT.practiceFeedback;
  return isTrialCorrect(trial)
    ? { isSuccessful: true, message: messages.success }
    : { isSuccessful: false, message: messages.formatMismatch(trial.sequence, trial.response) };
}
