import * as fc from 'fast-check';

import { createRandom } from './random';

const PROPERTY_OPTIONS = { seed: 1 };
const seedArbitrary = fc.integer({ min: 0, max: 2 ** 32 - 1 });

function generateFloats(seed: number, count: number): number[] {
  return Array.from({ length: count }, createRandom(seed).nextFloat);
}

/** Samples once for each of the seeds 0 to 5,999 and returns the frequency of each outcome. */
function countOutcomes(sample: (seed: number) => string | number): Record<string, number> {
  const counts: Record<string, number> = {};
  for (let seed = 0; seed < 6000; seed++) {
    const outcome = sample(seed);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('createRandom', () => {
  it('repeats its sequence for the same seed', () => {
    expect(generateFloats(42, 20)).toEqual(generateFloats(42, 20));
  });

  it('shares no value between the sequences of consecutive seeds', () => {
    expect(new Set([...generateFloats(1, 100), ...generateFloats(2, 100)]).size).toBe(200);
  });

  it('generates floats in [0, 1)', () => {
    fc.assert(
      fc.property(seedArbitrary, (seed) => generateFloats(seed, 50).every((value) => value >= 0 && value < 1)),
      PROPERTY_OPTIONS,
    );
  });

  it('generates every integer of an inclusive range and no other', () => {
    const counts = countOutcomes((seed) => createRandom(seed).nextInteger(3, 6));

    expect(Object.keys(counts)).toEqual(['3', '4', '5', '6']);
  });

  it('can pick every item', () => {
    const counts = countOutcomes((seed) => createRandom(seed).pickItem(['a', 'b', 'c']));

    expect(Object.keys(counts).sort()).toEqual(['a', 'b', 'c']);
  });

  it('shuffles 3 items into each of the 6 permutations about equally often', () => {
    const counts = Object.values(countOutcomes((seed) => createRandom(seed).shuffleItems([1, 2, 3]).join()));

    expect(counts).toHaveLength(6);
    expect(Math.min(...counts)).toBeGreaterThan(900);
    expect(Math.max(...counts)).toBeLessThan(1100);
  });

  it('shuffles a copy that has the same items', () => {
    fc.assert(
      fc.property(seedArbitrary, fc.array(fc.integer()), (seed, items) => {
        const shuffled = createRandom(seed).shuffleItems(Object.freeze([...items]));

        expect(shuffled.sort()).toEqual([...items].sort());
      }),
      PROPERTY_OPTIONS,
    );
  });
});
