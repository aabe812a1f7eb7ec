export const RUNNER_TEXT = {
  title: 'Test',
  quit: 'Quit',
  pause: 'Pause',
  progress: (testNumber: number, testCount: number) => `Test ${testNumber} of ${testCount}`,
  practiceTag: 'Practice',

  readAloud: 'Read aloud',
  stopReading: 'Stop reading',
  speechUnavailable: 'This phone has no offline English voice. You can add one in its speech settings.',
  startPractice: 'Try a practice round',
  restartNotice: 'You were away for more than 2 minutes, so this exercise starts afresh.',

  practiceSuccessTitle: 'That’s the idea',
  practiceRetryTitle: 'That was only practice',
  startScored: 'Start the test',
  repeatPractice: 'Practise again',

  pausedTitle: 'Paused',
  pausedMessage: 'Take your time. The exercises you have finished are saved.',
  resume: 'Resume',
  finishLater: 'Finish later',
  finishLaterHint: 'If you finish later, this exercise starts from its beginning.',
  countdownTitle: 'Get ready',

  reviewTitle: 'A second look at your words',
  reviewMessage:
    'It is more than 30 minutes since you saw the 8 words, so they will be shown once more. These results will be labelled “interrupted”.',
  startReview: 'Show the words',

  saveFailedTitle: 'Not saved yet',
  saveFailedMessage: 'Something went wrong while saving. Please try again.',
  saveFailedHint: 'Your answers are kept as long as Fivefold stays open.',

  quitTitle: 'Quit this package?',
  quitMessage: 'It will be listed as abandoned and will not count toward your results.',
  confirmQuit: 'Quit package',
  cancelQuit: 'Keep going',
};

export const PACKAGE_PICKER_TEXT = {
  title: 'Choose a package',
  subtitle: (name: string) => `For ${name}`,
  groupLabel: 'Package',
  packages: {
    quick: { duration: 'about 3–4 minutes', description: 'A short look at all five areas.' },
    standard: { duration: 'about 8–12 minutes', description: 'The fuller picture.' },
  },
  summary: (testCount: number, duration: string) => `${testCount} tests, ${duration}`,
  lastUsed: 'You took this one last time; the same package is easiest to compare.',
  assisted: 'Taking with help from someone?',
  preparation: 'Find a quiet spot, and your glasses if you use them.',
  begin: 'Begin',
  openSessionTitle: 'A test is unfinished',
  openSessionMessage: (packageLabel: string) =>
    `You can carry on with the unfinished ${packageLabel} package, or abandon it and start a new one.`,
  resumeOpenSession: 'Resume it',
  abandonOpenSession: 'Abandon and start new',
};
