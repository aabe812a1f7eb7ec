import { getChoiceFeedback, scoreChoices, type ChoiceTrial } from './scoring';

const FEEDBACK_TEXT = { practiceCorrect: 'correct', practiceWrong: 'wrong' };

function buildTrials(...responses: string[]): ChoiceTrial[] {
  return responses.map((response) => ({
    options: ['a', 'b', 'c'],
    acceptedAnswers: ['a', 'b'],
    response,
    responseTimeMs: 1000,
  }));
}

describe('scoreChoices', () => {
  it('scores 4 accepted answers of 5 as 80', () => {
    expect(scoreChoices(buildTrials(...'aabbc'))).toEqual({
      rawValue: 4,
      rawUnit: 'count',
      errors: 1,
      scaled: 80,
      durationMs: null,
    });
  });

  it('scores 9 accepted answers of 12 as 75', () => {
    expect(scoreChoices(buildTrials(...'aaaaaaaaaccc')).scaled).toBe(75);
  });
});

describe('getChoiceFeedback', () => {
  it.each([
    ['a', { isSuccessful: true, message: 'correct' }],
    ['c', { isSuccessful: false, message: 'wrong' }],
  ])('answers the response %s with %j', (response, expectedFeedback) => {
    expect(getChoiceFeedback(buildTrials(response), FEEDBACK_TEXT)).toEqual(expectedFeedback);
  });
});
