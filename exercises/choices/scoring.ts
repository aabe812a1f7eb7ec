import { scaleRawValue } from '@/lib/scoring/scaling';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import type { ChoiceAnswer } from './reducer';

export interface ChoiceTrial extends ChoiceAnswer {
  options: readonly string[];
  acceptedAnswers: readonly string[];
}

export function scoreChoices(trials: ChoiceTrial[]): TestScore {
  const correctCount = trials.filter(isCorrect).length;
  return {
    rawValue: correctCount,
    rawUnit: 'count',
    errors: trials.length - correctCount,
    scaled: scaleRawValue(correctCount, { best: trials.length, floor: 0 }),
    durationMs: null,
  };
}

export function getChoiceFeedback(
  trials: ChoiceTrial[],
  text: { practiceCorrect: string; practiceWrong: string },
): PracticeFeedback {
  const isSuccessful = trials.every(isCorrect);
  return { isSuccessful, message: isSuccessful ? text.practiceCorrect : text.practiceWrong };
}

function isCorrect(trial: ChoiceTrial): boolean {
  return trial.acceptedAnswers.includes(trial.response);
}
