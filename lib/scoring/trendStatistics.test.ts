import { computeMannKendallZ, computeTheilSenSlope } from './trendStatistics';

describe('computeTheilSenSlope', () => {
  it('ignores one outlier', () => {
    const observations = [10, 8, 6, 90, 2].map((value, time) => ({ time, value }));

    expect(computeTheilSenSlope(observations)).toBe(-2);
  });

  it('divides by the time between observations, not by their rank', () => {
    const observations = [0, 1, 10].map((time) => ({ time, value: 50 - 3 * time }));

    expect(computeTheilSenSlope(observations)).toBe(-3);
  });
});

describe('computeMannKendallZ', () => {
  it('applies the continuity correction: S = −28 and variance 65.33 give −27 / 8.083', () => {
    expect(computeMannKendallZ([8, 7, 6, 5, 4, 3, 2, 1])).toBeCloseTo(-3.3404, 4);
  });

  it('applies the tie correction: S = −16 and variance 48 give −15 / 6.928', () => {
    expect(computeMannKendallZ([2, 2, 2, 2, 1, 1, 1, 1])).toBeCloseTo(-2.1651, 4);
  });

  it('is 0 for a constant series', () => {
    expect(computeMannKendallZ([5, 5, 5, 5])).toBe(0);
  });

  it('treats floating-point error as a tie', () => {
    expect(computeMannKendallZ([0.1 + 0.2, 0.1 + 0.2, 0.3, 0.3])).toBe(0);
  });
});
