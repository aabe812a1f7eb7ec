export const DISCLAIMER_TEXT = {
  title: 'A few minutes a month to know your mind',
  exercises: { title: 'Short exercises', subtitle: 'Five areas, from memory to emotions' },
  change: { title: 'Your change over time', subtitle: 'Compared only with your own results' },
  privacy: { title: 'Private by design', subtitle: 'No account. Nothing leaves this phone.' },
  noticeTitle: 'This is not a diagnosis',
  noticeMessage: 'Fivefold cannot detect Alzheimer’s or dementia, and does not replace a medical exam.',
  accept: 'I understand',
  continue: 'Continue',
};
