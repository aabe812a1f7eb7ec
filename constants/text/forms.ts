export const FORM_TEXT = {
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you have entered here will be lost.',
  discard: 'Leave without saving',
  keepEditing: 'Stay here',

  numberRequired: (range: string) => `Enter ${range}.`,
  notANumber: (range: string) => `Use digits only. Enter ${range}.`,
  notAWholeNumber: (range: string) => `Use a whole number. Enter ${range}.`,
};
