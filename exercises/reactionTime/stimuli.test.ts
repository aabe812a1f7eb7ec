import * as fc from 'fast-check';

import { createReactionStimuli } from './stimuli';

describe('createReactionStimuli', () => {
  it.each([
    ['practice', 1],
    ['scored', 10],
  ] as const)('gives a %s round %d trials', (round, trialCount) => {
    expect(createReactionStimuli({ round, seed: 1 }).trialCount).toBe(trialCount);
  });

  it('keeps every delay between 1 and 4 seconds', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const { delaysMs } = createReactionStimuli({ round: 'scored', seed });

        expect(delaysMs.filter((delayMs) => delayMs < 1000 || delayMs > 4000)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('gives the 10 trials 5 short and 5 long delays', () => {
    const delaysMs = createReactionStimuli({ round: 'scored', seed: 1 }).delaysMs.slice(0, 10);

    expect(delaysMs.filter((delayMs) => delayMs < 2500)).toHaveLength(5);
  });

  it('varies the delays by seed', () => {
    expect(createReactionStimuli({ round: 'scored', seed: 1 })).not.toEqual(
      createReactionStimuli({ round: 'scored', seed: 2 }),
    );
  });
});
