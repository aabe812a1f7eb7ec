import type { GoNoGoTrial } from './reducer';
import { getGoNoGoFeedback, scoreGoNoGo } from './scoring';

function buildTrials({ omissionCount = 0, commissionCount = 0 }): GoNoGoTrial[] {
  return [
    ...Array.from({ length: 14 }, (_, index) => ({ signal: 'go' as const, isTapped: index >= omissionCount })),
    ...Array.from({ length: 6 }, (_, index) => ({ signal: 'no_go' as const, isTapped: index < commissionCount })),
  ].map(({ signal, isTapped }) => ({ signal, gapMs: 1000, latencyMs: isTapped ? 400 : null }));
}

describe('scoreGoNoGo', () => {
  it('scores the share of hits and correct rejections', () => {
    expect(scoreGoNoGo(buildTrials({ omissionCount: 3, commissionCount: 2 }))).toMatchObject({
      rawValue: 0.75,
      rawUnit: 'ratio',
      scaled: 75,
    });
  });

  it('counts only taps on red as errors', () => {
    expect(scoreGoNoGo(buildTrials({ omissionCount: 3, commissionCount: 2 })).errors).toBe(2);
  });

  it.each([
    ['a faultless round', {}, 100],
    ['tapping everything', { commissionCount: 6 }, 70],
    ['tapping nothing', { omissionCount: 14 }, 30],
  ])('scores %s', (_, errorCounts, scaled) => {
    expect(scoreGoNoGo(buildTrials(errorCounts)).scaled).toBeCloseTo(scaled);
  });
});

describe('getGoNoGoFeedback', () => {
  it.each([
    [{}, true, 'left red alone'],
    [{ commissionCount: 1 }, false, 'tapped for the red square'],
    [{ omissionCount: 1 }, false, 'without a tap'],
  ])('describes a practice with errors %j', (errorCounts, isSuccessful, phrase) => {
    expect(getGoNoGoFeedback(buildTrials(errorCounts))).toEqual({
      isSuccessful,
      message: expect.stringContaining(phrase),
    });
  });
});
