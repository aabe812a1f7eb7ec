import type { DigitSpanTrial } from './reducer';
import { getDigitSpanFeedback, scoreDigitSpan } from './scoring';

const SEQUENCE = [5, 1, 8, 3, 9, 2, 7, 4, 6];

function buildSuccess(length: number): DigitSpanTrial {
  return { sequence: SEQUENCE.slice(0, length), response: SEQUENCE.slice(0, length), responseMs: 2000 };
}

/** The response is correct but stops one digit short. */
function buildFailure(length: number): DigitSpanTrial {
  return { ...buildSuccess(length), response: SEQUENCE.slice(0, length - 1) };
}

describe('scoreDigitSpan', () => {
  it('takes the longest correct length as the span', () => {
    const score = scoreDigitSpan([buildSuccess(3), buildFailure(4), buildSuccess(4), buildFailure(5), buildFailure(5)]);

    expect(score).toMatchObject({ rawValue: 4, rawUnit: 'count', errors: 3 });
  });

  it.each([
    [3, 0],
    [6, 50],
    [9, 100],
  ])('scales span %d to %d', (span, scaled) => {
    expect(scoreDigitSpan([buildSuccess(span)]).scaled).toBe(scaled);
  });

  it('stores span 0 and score 0 after 2 failures at length 3', () => {
    expect(scoreDigitSpan([buildFailure(3), buildFailure(3)])).toMatchObject({ rawValue: 0, scaled: 0 });
  });
});

describe('getDigitSpanFeedback', () => {
  it('succeeds for the right order', () => {
    expect(getDigitSpanFeedback([buildSuccess(3)]).isSuccessful).toBe(true);
  });

  it('shows the sequence beside a wrong response', () => {
    expect(getDigitSpanFeedback([buildFailure(3)])).toEqual({
      isSuccessful: false,
      message: expect.stringContaining('The numbers were 5, 1, 8, and you entered 5, 1.'),
    });
  });
});
