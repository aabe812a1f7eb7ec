const MAX_INTERVAL_COUNT = 5;

/** The smallest range that an axis shows, so that a small difference is never drawn as a large one. */
export interface ValueScale {
  min: number;
  max: number;
  step: number;
}

export const SCORE_SCALE: ValueScale = { min: 50, max: 100, step: 25 };

/** Ascending multiples of the step that cover `scale` and `values`. The step doubles until at most 6 ticks remain. */
export function computeValueTicks(values: readonly number[], scale: ValueScale): number[] {
  const { step } = scale;
  const firstIndex = Math.floor(values.reduce((min, value) => Math.min(min, value), scale.min) / step);
  const lastIndex = Math.ceil(values.reduce((max, value) => Math.max(max, value), scale.max) / step);
  if (lastIndex - firstIndex > MAX_INTERVAL_COUNT) return computeValueTicks(values, { ...scale, step: step * 2 });
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_tick, index) => (firstIndex + index) * step);
}
