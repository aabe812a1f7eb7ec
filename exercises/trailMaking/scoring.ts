import { scaleRawValue } from '@/lib/scoring/scaling';
import type { PracticeFeedback } from '@/types/exercise';
import type { TestScore } from '@/types/records';

import type { TrailTrial } from './reducer';
import { TIMEOUTS_MS } from './stimuli';
import { TRAIL_TEXT } from './text';

const ERROR_PENALTY_MS = 2000;
const BOUNDS_SECONDS = { a: { best: 20, floor: 90 }, b: { best: 40, floor: 180 } };

export function scoreTrail([trial]: TrailTrial[]): TestScore {
  const { part, taps, isTimedOut } = trial;
  const errorCount = countErrors(trial);
  const totalMs = isTimedOut ? TIMEOUTS_MS[part] : taps[taps.length - 1].elapsedMs + errorCount * ERROR_PENALTY_MS;
  const totalSeconds = totalMs / 1000;
  return {
    rawValue: totalSeconds,
    rawUnit: 's',
    errors: errorCount,
    scaled: scaleRawValue(totalSeconds, BOUNDS_SECONDS[part]),
    durationMs: null,
  };
}

export function getTrailFeedback([trial]: TrailTrial[]): PracticeFeedback {
  const messages = TRAIL_TEXT.practiceFeedback;
  if (trial.dragCount > 0) return { isSuccessful: false, message: messages.drag };
  if (trial.isTimedOut) return { isSuccessful: false, message: messages.timeout[trial.part] };
  if (countErrors(trial) > 0) return { isSuccessful: false, message: messages.wrongNode[trial.part] };
  return { isSuccessful: true, message: messages.success[trial.part] };
}

function countErrors({ taps }: TrailTrial): number {
  return taps.filter((tap) => !tap.isCorrect).length;
}
