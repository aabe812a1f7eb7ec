import { formatCount } from '@/lib/format/numbers';
import type { RecallMode } from '@/types/records';

const ANSWER_STEPS: Record<RecallMode, string> = {
  grid: 'Pick them out from a grid, in any order.',
  typed: 'Type the ones you remember, in any order.',
};

export const RECALL_TEXT = {
  getImmediateSteps: (mode: RecallMode) => [
    'Read 8 words, shown one at a time.',
    ANSWER_STEPS[mode],
    'Keep them in mind. You will be asked again at the end.',
  ],
  getDelayedSteps: (mode: RecallMode) => ['Think back to the 8 words you saw earlier.', ANSWER_STEPS[mode]],

  illustrationWord: 'Word',

  studyTitle: 'Remember these words',
  reviewTitle: 'Here are the words again',
  studyLeadIn: 'Get ready',
  formatStudyProgress: (wordNumber: number, wordCount: number) => `Word ${wordNumber} of ${wordCount}`,

  immediateQuestion: 'Which words did you see?',
  delayedQuestion: 'Which words came earlier?',
  formatControlsQuestion: (mode: RecallMode, word: string) =>
    `Practice: ${mode === 'grid' ? 'choose' : 'type'} “${word}”`,
  formatSelectionCount: (selectedCount: number, limit: number) =>
    selectedCount === 0
      ? `Choose up to ${formatCount(limit, 'word')}.`
      : `You have chosen ${selectedCount} of ${limit}.`,
  selectionLimit: 'Undo a word to choose another.',
  done: 'Done',

  inputLabel: 'Type a word',
  add: 'Add',
  formatRemoveLabel: (entry: string) => `Remove ${entry}`,
  noEntries: 'Your words will appear here. Small spelling slips are fine.',
  duplicateEntry: 'You already have that word.',
  formatEntryCount: (wordCount: number) => formatCount(wordCount, 'word'),

  confirmTitle: 'Any more words?',
  formatConfirmMessage: (wordCount: number, targetCount: number) =>
    `You have ${wordCount} of ${targetCount} so far. It is fine to finish if no more come to mind.`,
  keepThinking: 'Go back to the words',
  finish: 'Finish',

  immediatePracticeCorrect: 'Those were the two words. Next come 8 new ones, for 2 seconds each.',
  formatImmediatePracticeWrong: (targets: readonly string[]) =>
    `The words were ${targets.join(' and ')}. It can help to say each word to yourself as it appears.`,
  delayedPracticeCorrect: 'That is how it works. Now think back to the 8 words from earlier.',
  formatDelayedPracticeWrong: (target: string) =>
    `The practice word was ${target}. Next, give the 8 words from earlier in the same way.`,
};
