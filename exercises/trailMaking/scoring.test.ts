import type { TrailTrial } from './reducer';
import { getTrailFeedback, scoreTrail } from './scoring';

type TrialOptions = Partial<TrailTrial> & { durationMs?: number; errorCount?: number };

function buildTrials({ durationMs = 30_000, errorCount = 0, ...overrides }: TrialOptions): TrailTrial[] {
  const wrongTaps = Array.from({ length: errorCount }, () => ({ nodeIndex: 4, elapsedMs: 1000, isCorrect: false }));
  const taps = [...wrongTaps, { nodeIndex: 14, elapsedMs: durationMs, isCorrect: true }];
  return [{ part: 'a', nodes: [], taps, dragCount: 0, isTimedOut: false, ...overrides }];
}

describe('scoreTrail', () => {
  it.each(['a', 'b'] as const)('adds 2 seconds for each wrong node in part %s', (part) => {
    expect(scoreTrail(buildTrials({ part, durationMs: 30_000, errorCount: 2 }))).toMatchObject({
      rawValue: 34,
      rawUnit: 's',
      errors: 2,
    });
  });

  it.each([
    ['a', 15, 100],
    ['a', 20, 100],
    ['a', 55, 50],
    ['a', 90, 0],
    ['b', 40, 100],
    ['b', 110, 50],
    ['b', 180, 0],
    ['b', 200, 0],
  ] as const)('scales part %s in %d s to %d', (part, seconds, scaled) => {
    expect(scoreTrail(buildTrials({ part, durationMs: seconds * 1000 })).scaled).toBeCloseTo(scaled);
  });

  it.each([
    ['a', 150],
    ['b', 300],
  ] as const)('stores a timeout in part %s as %d s with score 0', (part, rawValue) => {
    expect(scoreTrail(buildTrials({ part, taps: [], isTimedOut: true }))).toMatchObject({ rawValue, scaled: 0 });
  });
});

describe('getTrailFeedback', () => {
  it.each([
    [{}, true, 'in order'],
    [{ errorCount: 1 }, false, 'Not every tap'],
    [{ dragCount: 1 }, false, 'no need to drag'],
    [{ isTimedOut: true }, false, 'not finished'],
  ])('describes a practice with %j', (options, isSuccessful, phrase) => {
    expect(getTrailFeedback(buildTrials(options))).toEqual({ isSuccessful, message: expect.stringContaining(phrase) });
  });
});
