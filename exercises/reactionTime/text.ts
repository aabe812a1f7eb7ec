export const REACTION_TEXT = {
  steps: ['Wait for the circle to appear.', 'Tap as soon as you see it. Anywhere on the card counts.'],
  prompt: 'Tap when the circle appears',
  circle: 'Circle',
  drawingCaptions: { wait: 'Wait', tap: 'Tap' },
  notices: {
    false_start: { title: 'Too soon', message: 'Wait for the circle.' },
    timeout: { title: 'No tap that time', message: 'Tap as soon as you see the circle.' },
  },
  practiceFeedback: {
    response: 'You tapped once the circle appeared. There are 10 circles in the test, each after a different wait.',
    false_start: 'You tapped before the circle appeared. Keep your finger just above the screen until you see it.',
    timeout: 'The circle came and went without a tap. Tap the card as soon as you see it.',
  },
};
