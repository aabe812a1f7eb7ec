const SPEED_STEP = 'Go as fast as you can without mistakes.';

/** No-break spaces keep the series on one line. */
function formatSeries(...labels: string[]): string {
  return labels.join(',\u00A0');
}

export const TRAIL_TEXT = {
  steps: {
    a: ['Start at 1.', `Tap the numbers in order: ${formatSeries('1', '2', '3')} and so on.`, SPEED_STEP],
    b: ['Start at 1.', `Tap numbers and letters in turn: ${formatSeries('1', 'A', '2', 'B')} and so on.`, SPEED_STEP],
  },
  board: 'Trail board',
  formatVisitedNode: (label: string) => `${label}, joined`,
  timeoutNotice: { title: 'Time is up', message: 'That is all for this trail.' },
  hints: {
    start: 'Start at 1',
    wrongStart: 'Not that one. Start at 1.',
    drag: 'Lift your finger and tap each one.',
    completed: 'All joined',
    formatNext: (label: string) => `Now tap ${label}`,
    formatLast: (label: string) => `Finish at ${label}`,
    formatWrongNode: (lastVisitedLabel: string) => `Not that one. Carry on from ${lastVisitedLabel}.`,
  },
  practiceFeedback: {
    success: {
      a: 'You joined them in order. The test goes up to 15, and the clock starts when the circles appear.',
      b: 'You switched between numbers and letters. The test goes up to 8 and H, and the clock starts when the circles appear.',
    },
    wrongNode: {
      a: 'Not every tap was in order. If that happens in the test, carry on from the last filled circle.',
      b: 'Not every tap was in order. A letter follows each number: 1, A, 2, B, 3, C.',
    },
    timeout: {
      a: 'The trail was not finished. Tap 1, then 2, then 3, until every circle is filled.',
      b: 'The trail was not finished. Tap 1, then A, then 2, then B, until every circle is filled.',
    },
    drag: 'There is no need to drag. Lift your finger and tap each circle, and the line is drawn for you.',
  },
};
