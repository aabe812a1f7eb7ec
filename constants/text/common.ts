export const COMMON_TEXT = {
  appName: 'Fivefold',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  tryAgain: 'Try again',
  loading: 'Loading',
  disclaimerFooter: 'Fivefold shows change over time. It does not diagnose, and it does not replace a medical exam.',
  readFailedTitle: 'This could not be opened',
  readFailedMessage: 'Nothing has been changed or deleted. Please try again.',
  saveFailedTitle: 'That was not saved',
  deleteFailedTitle: 'That was not deleted',
  saveFailedMessage: 'Something went wrong. Nothing has been changed.',
  storageFullMessage: 'This phone’s storage is full. Free some space, then try again.',
  typeToConfirm: (phrase: string) => `Type “${phrase}” to confirm`,
  decrease: (label: string) => `Decrease ${label}`,
  increase: (label: string) => `Increase ${label}`,
};

export const RADAR_TEXT = {
  baseline: 'Baseline',
  summary: (label: string, scores: string) => `${label}: ${scores}.`,
};
