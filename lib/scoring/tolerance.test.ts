import { isAtLeast, isAtMost } from './tolerance';

describe('isAtLeast', () => {
  it('accepts a value that misses by floating-point error', () => expect(isAtLeast(64.1 - 56.1, 8)).toBe(true));
  it('rejects a value that misses by 1e-6', () => expect(isAtLeast(7.999999, 8)).toBe(false));
});

describe('isAtMost', () => {
  it('accepts a value that misses by floating-point error', () => expect(isAtMost(56.1 - 64.1, -8)).toBe(true));
  it('rejects a value that misses by 1e-6', () => expect(isAtMost(-7.999999, -8)).toBe(false));
});
