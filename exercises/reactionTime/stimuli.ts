import { createRandom } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

const TRIAL_COUNTS = { practice: 1, scored: 10 };
const DELAY_RANGES_MS = { practice: { min: 1500, max: 2500 }, scored: { min: 1000, max: 4000 } };
const DELAYS_PER_BLOCK = 10;
/** The blocks after the first supply the delays of repeated and paused trials. */
const BLOCK_COUNT = 3;

export interface ReactionStimuli {
  trialCount: number;
  /** The delay before each successive circle. */
  delaysMs: number[];
}

/** Each block takes one delay from every tenth of the range, so all sessions have a similar mix of delays. */
export function createReactionStimuli({ round, seed }: Pick<RoundContext, 'round' | 'seed'>): ReactionStimuli {
  const random = createRandom(seed);
  const { min, max } = DELAY_RANGES_MS[round];

  function createBlock() {
    const delaysMs = Array.from({ length: DELAYS_PER_BLOCK }, (_, stratumIndex) =>
      Math.round(min + ((stratumIndex + random.nextFloat()) / DELAYS_PER_BLOCK) * (max - min)),
    );
    return random.shuffleItems(delaysMs);
  }

  return { trialCount: TRIAL_COUNTS[round], delaysMs: Array.from({ length: BLOCK_COUNT }, createBlock).flat() };
}
