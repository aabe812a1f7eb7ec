import { createRecallStimuli } from './stimuli';
import { PRACTICE_WORDS, WORD_LISTS } from './wordLists';

const WORD_SETS = WORD_LISTS.flatMap((list) => [list.targets, list.immediateDistractors, list.delayedDistractors]);
const CONTEXT = { round: 'scored', seed: 1, wordListCursor: 2 } as const;

describe('WORD_LISTS', () => {
  it('has 12 lists of 3 sets of 8 words', () => {
    expect(WORD_SETS.map((words) => words.length)).toEqual(Array(36).fill(8));
  });

  it('has no word twice, practice words included', () => {
    expect(new Set([...WORD_SETS.flat(), ...PRACTICE_WORDS]).size).toBe(294);
  });

  it('has only words of 5 to 7 letters', () => {
    expect(WORD_SETS.flat().filter((word) => !/^[A-Z][a-z]{4,6}$/.test(word))).toEqual([]);
  });

  it('matches the sets for length, at 49 to 51 letters each', () => {
    expect(WORD_SETS.filter((words) => Math.abs(words.join('').length - 50) > 1)).toEqual([]);
  });
});

describe('createRecallStimuli', () => {
  it('starts again at the first list after the twelfth', () => {
    const listIndices = [0, 11, 12, 25].map(
      (wordListCursor) => createRecallStimuli('immediate', { ...CONTEXT, wordListCursor }).listIndex,
    );

    expect(listIndices).toEqual([0, 11, 0, 1]);
  });

  it('shares only the targets between the immediate and the delayed grid', () => {
    const immediate = createRecallStimuli('immediate', CONTEXT);
    const delayed = createRecallStimuli('delayed', { ...CONTEXT, seed: 2 });

    const sharedWords = immediate.options.filter((word) => delayed.options.includes(word));

    expect(new Set(sharedWords)).toEqual(new Set(WORD_LISTS[2].targets));
  });

  it('orders the grid by seed', () => {
    const { options } = createRecallStimuli('immediate', CONTEXT);

    expect(createRecallStimuli('immediate', { ...CONTEXT, seed: 2 }).options).not.toEqual(options);
  });

  it.each(['immediate', 'delayed'] as const)('uses only practice words in %s practice', (phase) => {
    const { targets, options } = createRecallStimuli(phase, { ...CONTEXT, round: 'practice' });

    expect(new Set([...targets, ...options])).toEqual(new Set(PRACTICE_WORDS));
  });
});
