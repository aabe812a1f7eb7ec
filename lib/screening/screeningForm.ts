import { SCREENING_QUESTIONS, SCREENING_TEXT } from '@/constants/text/screening';
import type { FormResult } from '@/lib/input/parseResult';
import type { Respondent, Screening, ScreeningAnswer } from '@/types/records';

import { countFlaggedAnswers } from './screeningRules';

export interface ScreeningFormValues {
  respondent: Respondent | null;
  answers: (ScreeningAnswer | null)[];
}

export type ScreeningDetails = Pick<Screening, 'respondent' | 'answers' | 'flaggedCount'>;

export const EMPTY_SCREENING_FORM: ScreeningFormValues = {
  respondent: null,
  answers: SCREENING_QUESTIONS.map(() => null),
};

/** The respondent and every answer are required. */
export function parseScreeningForm(values: ScreeningFormValues): FormResult<ScreeningDetails> {
  const { respondent } = values;
  if (respondent === null) return { errors: { respondent: SCREENING_TEXT.respondentRequired } };

  const missingIndex = values.answers.indexOf(null);
  if (missingIndex >= 0) return { errors: { [`answers.${missingIndex}`]: SCREENING_TEXT.answerRequired } };

  const answers = values.answers.filter((answer) => answer !== null);
  return { values: { respondent, answers, flaggedCount: countFlaggedAnswers(answers) } };
}
