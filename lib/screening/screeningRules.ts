import { SCREENING_QUESTIONS, type ScreeningQuestion } from '@/constants/text/screening';
import type { ScreeningAnswer } from '@/types/records';

export const DOCTOR_ADVICE_FLAGGED_COUNT = 3;

/** Only "yes" is flagged. "Sometimes" is shown but not counted. */
export function countFlaggedAnswers(answers: readonly ScreeningAnswer[]): number {
  return answers.filter((answer) => answer === 'yes').length;
}

export function isDoctorAdvised(flaggedCount: number): boolean {
  return flaggedCount >= DOCTOR_ADVICE_FLAGGED_COUNT;
}

/** The questions that were given `answer`, in question order. */
export function listQuestionsByAnswer(
  answers: readonly ScreeningAnswer[],
  answer: ScreeningAnswer,
): ScreeningQuestion[] {
  return SCREENING_QUESTIONS.filter((_question, index) => answers[index] === answer);
}
