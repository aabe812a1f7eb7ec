import * as fc from 'fast-check';

import { createDigitSequence } from './stimuli';

const sequenceLength = fc.integer({ min: 3, max: 9 });

describe('createDigitSequence', () => {
  it('has the given number of distinct digits', () => {
    fc.assert(
      fc.property(fc.nat(), sequenceLength, (seed, length) => {
        expect(new Set(createDigitSequence(seed, length)).size).toBe(length);
      }),
      { seed: 1 },
    );
  });

  it('never counts up or down', () => {
    fc.assert(
      fc.property(fc.nat(), sequenceLength, (seed, length) => {
        expect(createDigitSequence(seed, length).join('')).not.toMatch(
          /12|23|34|45|56|67|78|89|98|87|76|65|54|43|32|21/,
        );
      }),
      { seed: 1 },
    );
  });

  it('differs between consecutive seeds', () => {
    expect(createDigitSequence(1, 6)).not.toEqual(createDigitSequence(2, 6));
  });
});
