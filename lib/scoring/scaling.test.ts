import * as fc from 'fast-check';

import { scaleRawValue } from './scaling';

const TIME_BOUNDS = { best: 250, floor: 800 };
const COUNT_BOUNDS = { best: 9, floor: 3 };

describe('scaleRawValue', () => {
  it.each([
    [100, 100],
    [250, 100],
    [525, 50],
    [800, 0],
    [3000, 0],
  ])('scales the time %d to %d', (rawValue, expected) => {
    expect(scaleRawValue(rawValue, TIME_BOUNDS)).toBe(expected);
  });

  it.each([
    [0, 0],
    [3, 0],
    [6, 50],
    [9, 100],
    [10, 100],
  ])('scales the count %d to %d', (rawValue, expected) => {
    expect(scaleRawValue(rawValue, COUNT_BOUNDS)).toBe(expected);
  });

  it('never scores a slower time higher', () => {
    fc.assert(
      fc.property(
        fc.nat(1000),
        fc.nat(1000),
        (timeMs, delayMs) => scaleRawValue(timeMs + delayMs, TIME_BOUNDS) <= scaleRawValue(timeMs, TIME_BOUNDS),
      ),
      { seed: 1 },
    );
  });

  it('stays within 0–100', () => {
    fc.assert(
      fc.property(fc.double({ noNaN: true }), (rawValue) => {
        const scaled = scaleRawValue(rawValue, TIME_BOUNDS);
        return scaled >= 0 && scaled <= 100;
      }),
      { seed: 1 },
    );
  });
});
