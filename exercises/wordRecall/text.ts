import { formatCount } from '@/lib/format/numbers';
import type { RecallMode } from '@/types/records';

const ANSWER_STEPS: Record<RecallMode, string> = {
  grid: 'Pick them from a grid.',
  typed: 'Type them, in any order.',
};

export const RECALL_TEXT = {
  getImmediateSteps: (mode: RecallMode) => [
    'Remember 8 words.',
    ANSWER_STEPS[mode],
    'You will be asked for them again at the end.',
  ],
  getDelayedSteps: (mode: RecallMode) => ['Think back to the 8 words you saw earlier.', ANSWER_STEPS[mode]],

  illustrationWord: 'Word',

  studyTitle: 'Remember these words',
  reviewTitle: 'Here are the words again',
  studyLeadIn: 'Get ready',
  formatStudyProgress: (wordNumber: number, wordCount: number) => `Word ${wordNumber} of ${wordCount}`,

  immediateQuestion: 'Which words did you see?',
  delayedQuestion: 'What were the 8 words?',
  formatControlsQuestion: (mode: RecallMode, word: string) =>
    `Practice: ${mode === 'grid' ? 'choose' : 'type'} “${word}”`,
  formatSelectionPrompt: (limit: number) => `Choose ${limit === 1 ? '1 word' : `up to ${limit} words`}.`,
  formatSelectionCount: (selectedCount: number, limit: number) => `You have chosen ${selectedCount} of ${limit}.`,
  formatShortSelectionCount: (selectedCount: number, limit: number) => `${selectedCount} of ${limit}`,
  selectionLimit: 'Tap a chosen word to remove it.',
  done: 'Done',

  inputLabel: 'Type a word',
  add: 'Add',
  formatRemoveLabel: (entry: string) => `Remove ${entry}`,
  noEntries: 'Your words will appear here. Small spelling slips are fine.',
  duplicateEntry: 'You already have that word.',
  formatEntryCount: (wordCount: number) => formatCount(wordCount, 'word'),

  confirmTitle: 'Any more words?',
  formatConfirmMessage: (wordCount: number, targetCount: number) =>
    `You have ${wordCount} of ${targetCount}. It is fine to stop here.`,
  keepThinking: 'Go back to the words',
  finish: 'Finish',

  immediatePracticeCorrect: 'Those were the two words. Next come 8 new ones, for 2 seconds each.',
  formatImmediatePracticeWrong: (targets: readonly string[]) =>
    `The words were ${targets.join(' and ')}. It can help to say each word to yourself as it appears.`,
  delayedPracticeCorrect: 'Now think back to the 8 words from earlier.',
  formatDelayedPracticeWrong: (target: string) =>
    `The practice word was ${target}. Next, give the 8 words from earlier in the same way.`,
};
