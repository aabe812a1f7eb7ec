/** Absorbs floating-point error at a threshold: 56.1 − 64.1 evaluates to −7.999999999999993. */
const TOLERANCE = 1e-9;

export function isAtLeast(value: number, threshold: number): boolean {
  return value >= threshold - TOLERANCE;
}

export function isAtMost(value: number, threshold: number): boolean {
  return value <= threshold + TOLERANCE;
}
