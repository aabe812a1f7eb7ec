import { MIN_SEQUENCE_LENGTH } from './stimuli';

/** Spelled out, so that the length is not mistaken for the first digit. */
const LENGTH_WORDS = ['Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

export const DIGIT_SPAN_TEXT = {
  steps: ['Watch the numbers, one at a time.', 'Then enter them in the same order.', 'The list grows as you go.'],
  leadIn: 'Get ready',
  watchPrompt: 'Watch and remember',
  recallPrompt: 'What were the numbers?',
  recallHint: 'In the same order. Guess if unsure.',
  deleteKey: 'Delete',
  confirmKey: 'Done',
  formatLength: (length: number) => `${LENGTH_WORDS[length - MIN_SEQUENCE_LENGTH]} numbers`,
  formatDigit: (digit: number) => `Remember ${digit}`,
  formatResponse: (response: number[]) =>
    response.length === 0 ? 'Nothing entered yet' : `You entered ${response.join(', ')}`,
  practiceFeedback: {
    success: 'You entered the numbers in order. In the test the list keeps growing, and it is meant to become hard.',
    formatMismatch: (sequence: number[], response: number[]) =>
      `The numbers were ${sequence.join(', ')}, and you entered ${response.join(', ')}. Enter them in the order you saw them.`,
  },
};
