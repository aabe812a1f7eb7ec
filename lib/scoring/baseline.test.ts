import { buildScoredSession } from '@/test/builders/scoredSession';

import { computeBaseline } from './baseline';

function computeBaselineOf(scores: number[]) {
  return computeBaseline(scores.map((score) => buildScoredSession(score)));
}

describe('computeBaseline', () => {
  it('is null with 2 sessions', () => expect(computeBaselineOf([70, 72])).toBeNull());

  it('is the median composite of 3 sessions', () => expect(computeBaselineOf([90, 40, 72])?.compositeScore).toBe(72));

  it('ignores sessions after the third', () => expect(computeBaselineOf([70, 72, 74, 0, 0])?.compositeScore).toBe(72));

  it('takes the median of each domain and of the composite separately', () => {
    const baseline = computeBaseline([
      buildScoredSession(80, { memory: 30 }),
      buildScoredSession(80, { planning: 30 }),
      buildScoredSession(80, { emotions: 30 }),
    ]);

    expect(baseline).toEqual({
      compositeScore: 70,
      domainScores: { memory: 80, attention: 80, planning: 80, orientation: 80, emotions: 80 },
    });
  });
});
