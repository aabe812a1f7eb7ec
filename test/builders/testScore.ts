import type { RawUnit, TestKey, TestScore } from '@/types/records';

/** The raw values that scale to 0 and to 100, and the number of attainable raw values per unit. */
interface RawScale {
  rawUnit: RawUnit;
  floor: number;
  best: number;
  stepsPerUnit: number;
}

const RAW_SCALES: Record<Exclude<TestKey, 'sequential_planning'>, RawScale> = {
  reaction_time: { rawUnit: 'ms', floor: 800, best: 250, stepsPerUnit: 2 },
  go_no_go: { rawUnit: 'ratio', floor: 0, best: 1, stepsPerUnit: 20 },
  trail_making_a: { rawUnit: 's', floor: 90, best: 20, stepsPerUnit: 1000 },
  trail_making_b: { rawUnit: 's', floor: 180, best: 40, stepsPerUnit: 1000 },
  word_recall_immediate: { rawUnit: 'count', floor: 0, best: 8, stepsPerUnit: 1 },
  word_recall_delayed: { rawUnit: 'count', floor: 0, best: 8, stepsPerUnit: 1 },
  digit_span: { rawUnit: 'count', floor: 3, best: 9, stepsPerUnit: 1 },
  orientation: { rawUnit: 'count', floor: 0, best: 5, stepsPerUnit: 1 },
  emotion_recognition: { rawUnit: 'count', floor: 0, best: 12, stepsPerUnit: 1 },
};

/** Keeps `scaled` exactly, with the nearest attainable raw value: 70 in word recall gives 6 words, not 5.6. */
export function buildTestScore(testKey: TestKey, scaled: number): TestScore {
  if (testKey === 'sequential_planning') {
    const penalty = Math.round(100 - scaled);
    const durationMs = 60_000 + (penalty % 10) * 5000;
    return { rawValue: Math.floor(penalty / 10), rawUnit: 'count', errors: 0, scaled, durationMs };
  }
  const { rawUnit, floor, best, stepsPerUnit } = RAW_SCALES[testKey];
  const rawValue = Math.round((floor + ((best - floor) * scaled) / 100) * stepsPerUnit) / stepsPerUnit;
  return { rawValue, rawUnit, errors: 0, scaled, durationMs: null };
}
