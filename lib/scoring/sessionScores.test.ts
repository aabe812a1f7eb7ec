import * as fc from 'fast-check';

import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';

import { computeCompositeScore, computeDomainScores } from './sessionScores';

/** `scaledScores` is in the running order of the Standard package. */
function buildStandardResults(scaledScores: number[]) {
  return PACKAGE_TESTS.standard.map((testKey, index) => ({
    domain: TEST_DOMAINS[testKey],
    scaled: scaledScores[index],
  }));
}

describe('computeDomainScores', () => {
  it('averages the tests of each domain', () => {
    const results = buildStandardResults([90, 80, 40, 60, 70, 100, 50, 80, 75, 75]);

    expect(computeDomainScores(results)).toEqual({
      memory: 75,
      attention: 70,
      planning: 65,
      orientation: 80,
      emotions: 75,
    });
  });

  it('throws an error that names a domain without a result', () => {
    expect(() => computeDomainScores([{ domain: 'memory', scaled: 50 }])).toThrow('domain "attention"');
  });
});

describe('computeCompositeScore', () => {
  it('weights the domains equally, whatever their number of tests', () => {
    const results = buildStandardResults([0, 0, 0, 0, 0, 0, 0, 100, 0, 0]);

    expect(computeCompositeScore(computeDomainScores(results))).toBe(20);
  });

  it('stays within 0–100', () => {
    const scaledScores = fc.array(fc.double({ min: 0, max: 100, noNaN: true }), { minLength: 10, maxLength: 10 });

    fc.assert(
      fc.property(scaledScores, (scores) => {
        const compositeScore = computeCompositeScore(computeDomainScores(buildStandardResults(scores)));
        return compositeScore >= 0 && compositeScore <= 100;
      }),
      { seed: 1 },
    );
  });
});
