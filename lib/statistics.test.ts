import { clampValue, computeMean, computeMedian, computeSum } from './statistics';

describe('computeSum', () => {
  it('adds the values', () => expect(computeSum([1, 2, 4.5])).toBe(7.5));
  it('returns 0 for an empty array', () => expect(computeSum([])).toBe(0));
});

describe('computeMean', () => {
  it('divides the sum by the count', () => expect(computeMean([70, 72, 77])).toBe(73));
  it('throws for an empty array', () => expect(() => computeMean([])).toThrow(RangeError));
});

describe('computeMedian', () => {
  it('returns the middle value in numeric order', () => expect(computeMedian([100, 9, 20])).toBe(20));
  it('averages the middle pair of an even count', () => expect(computeMedian([4, 1, 2, 9])).toBe(3));
  it('throws for an empty array', () => expect(() => computeMedian([])).toThrow(RangeError));

  it('does not mutate its argument', () => {
    const values = [3, 1, 2];

    computeMedian(values);

    expect(values).toEqual([3, 1, 2]);
  });
});

describe('clampValue', () => {
  it.each([
    [-1, 0],
    [0, 0],
    [42, 42],
    [100, 100],
    [101, 100],
  ])('maps %d to %d in the range 0–100', (value, expected) => {
    expect(clampValue(value, 0, 100)).toBe(expected);
  });
});
