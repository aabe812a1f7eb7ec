import { clampValue } from '@/lib/statistics';

/** Maps `floor` to 0 and `best` to 100 linearly, then clamps. `best` may be below `floor`, as for times. */
export function scaleRawValue(rawValue: number, bounds: { best: number; floor: number }): number {
  return clampValue(((rawValue - bounds.floor) / (bounds.best - bounds.floor)) * 100, 0, 100);
}
