export const CHOICE_TEXT = {
  confirm: 'Confirm',
  formatProgress: (questionNumber: number, questionCount: number) => `${questionNumber} of ${questionCount}`,
  scrollHint: 'Scroll for more answers',
};
