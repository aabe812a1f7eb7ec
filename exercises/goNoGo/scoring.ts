import { scaleRawValue } from '@/lib/scoring/scaling';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import type { GoNoGoTrial } from './reducer';
import { GO_NO_GO_TEXT } from './text';

export function scoreGoNoGo(trials: GoNoGoTrial[]): TestScore {
  const commissionCount = trials.filter(isCommissionError).length;
  const omissionCount = trials.filter(isOmissionError).length;
  const correctCount = trials.length - commissionCount - omissionCount;
  return {
    rawValue: correctCount / trials.length,
    rawUnit: 'ratio',
    errors: commissionCount,
    scaled: scaleRawValue(correctCount, { best: trials.length, floor: 0 }),
    durationMs: null,
  };
}

export function getGoNoGoFeedback(trials: GoNoGoTrial[]): PracticeFeedback {
  const messages = GO_NO_GO_TEXT.practiceFeedback;
  if (trials.some(isCommissionError)) return { isSuccessful: false, message: messages.commission };
  if (trials.some(isOmissionError)) return { isSuccessful: false, message: messages.omission };
  return { isSuccessful: true, message: messages.success };
}

function isCommissionError(trial: GoNoGoTrial): boolean {
  return trial.signal === 'no_go' && trial.latencyMs !== null;
}

function isOmissionError(trial: GoNoGoTrial): boolean {
  return trial.signal === 'go' && trial.latencyMs === null;
}
