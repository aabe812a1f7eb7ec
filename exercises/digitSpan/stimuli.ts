import { createRandom } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

export const DIGITS = [1, 2, 3, 4, 5, 6, 7, 8, 9];
export const MIN_SEQUENCE_LENGTH = 3;
export const MAX_SEQUENCE_LENGTH = 9;

export interface DigitSpanStimuli {
  /** The seed of the first sequence. Each later sequence uses the next integer. */
  seed: number;
  maxLength: number;
  /** The number of failures at one length that ends the round. */
  maxFailureCount: number;
}

export function createDigitSpanStimuli({ round, seed }: Pick<RoundContext, 'round' | 'seed'>): DigitSpanStimuli {
  return round === 'practice'
    ? { seed, maxLength: MIN_SEQUENCE_LENGTH, maxFailureCount: 1 }
    : { seed, maxLength: MAX_SEQUENCE_LENGTH, maxFailureCount: 2 };
}

/** Digits are distinct and neighbours never differ by 1, since repeats and runs make a sequence easier to recall. */
export function createDigitSequence(seed: number, length: number): number[] {
  const random = createRandom(seed);
  let sequence: number[];
  do {
    sequence = random.shuffleItems(DIGITS).slice(0, length);
  } while (hasConsecutiveNeighbours(sequence));
  return sequence;
}

function hasConsecutiveNeighbours(sequence: number[]): boolean {
  return sequence.slice(1).some((digit, previousIndex) => Math.abs(digit - sequence[previousIndex]) === 1);
}
