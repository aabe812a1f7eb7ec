import type { ScreeningAnswer } from '@/types/records';

import { parseScreeningForm } from './screeningForm';
import { isDoctorAdvised, listQuestionsByAnswer } from './screeningRules';

const ANSWERS: ScreeningAnswer[] = ['yes', 'sometimes', 'yes', 'sometimes', 'no', 'no', 'no', 'no', 'no', 'no', 'no'];

describe('parseScreeningForm', () => {
  it('flags "yes" and not "sometimes"', () => {
    expect(parseScreeningForm({ respondent: 'self', answers: ANSWERS })).toEqual({
      values: { respondent: 'self', answers: ANSWERS, flaggedCount: 2 },
    });
  });

  it('requires the respondent', () => {
    expect(parseScreeningForm({ respondent: null, answers: ANSWERS })).toEqual({
      errors: { respondent: 'Choose who is answering.' },
    });
  });

  it('requires every answer', () => {
    expect(parseScreeningForm({ respondent: 'self', answers: [...ANSWERS.slice(0, 10), null] })).toEqual({
      errors: { 'answers.10': 'Choose Yes, Sometimes or No to go on.' },
    });
  });
});

describe('screening rules', () => {
  it.each([
    [2, false],
    [3, true],
  ])('sets the doctor advice for %i flagged answers to %s', (flaggedCount, expectedResult) => {
    expect(isDoctorAdvised(flaggedCount)).toBe(expectedResult);
  });

  it('lists the questions with one answer in question order', () => {
    const topics = listQuestionsByAnswer(ANSWERS, 'sometimes').map(({ topic }) => topic);

    expect(topics).toEqual(['Repeating questions', 'Finding everyday words']);
  });
});
