export const GO_NO_GO_TEXT = {
  steps: ['Tap as soon as you see a green circle.', 'Do not tap for a red square. It goes away by itself.'],
  prompt: 'Tap green. Leave red.',
  trialName: 'Shape',
  leadIn: 'Get ready',
  signals: { go: 'Green circle', no_go: 'Red square' },
  drawingCaptions: { go: 'Tap', no_go: 'Do not tap' },
  practiceFeedback: {
    success: 'You tapped for green and left red alone. There are 20 shapes in the test.',
    commission: 'You tapped for the red square. When you see red, keep still until it goes away.',
    omission: 'A green circle went by without a tap. Tap the card as soon as you see green.',
  },
};
