export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function computeMean(values: readonly number[]): number {
  assertNotEmpty(values);
  return computeSum(values) / values.length;
}

export function computeMedian(values: readonly number[]): number {
  assertNotEmpty(values);
  const sorted = [...values].sort((first, second) => first - second);
  const middleIndex = Math.floor(sorted.length / 2);
  return sorted.length % 2 === 1 ? sorted[middleIndex] : (sorted[middleIndex - 1] + sorted[middleIndex]) / 2;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

function assertNotEmpty(values: readonly number[]) {
  if (values.length === 0) {
    throw new RangeError('values must contain at least 1 number');
  }
}
