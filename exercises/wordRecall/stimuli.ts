import { createRandom } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

import { PRACTICE_WORDS, WORD_LISTS, type WordList } from './wordLists';

export type RecallPhase = 'immediate' | 'delayed';

export interface RecallStimuli {
  /** Null in practice. */
  listIndex: number | null;
  targets: readonly string[];
  /** The targets and distractors of the grid, in display order. */
  options: readonly string[];
}

/** Delayed practice has no study phase: it names its target, and only rehearses the controls. */
const PRACTICE_TARGET_COUNTS: Record<RecallPhase, number> = { immediate: 2, delayed: 1 };

export function getWordList(wordListCursor: number): WordList {
  return WORD_LISTS[wordListCursor % WORD_LISTS.length];
}

export function createRecallStimuli(
  phase: RecallPhase,
  { round, seed, wordListCursor }: Pick<RoundContext, 'round' | 'seed' | 'wordListCursor'>,
): RecallStimuli {
  const random = createRandom(seed);
  if (round === 'practice') {
    const targets = random.shuffleItems(PRACTICE_WORDS).slice(0, PRACTICE_TARGET_COUNTS[phase]);
    return { listIndex: null, targets, options: random.shuffleItems(PRACTICE_WORDS) };
  }
  const list = getWordList(wordListCursor);
  const distractors = phase === 'immediate' ? list.immediateDistractors : list.delayedDistractors;
  return {
    listIndex: WORD_LISTS.indexOf(list),
    targets: list.targets,
    options: random.shuffleItems([...list.targets, ...distractors]),
  };
}
