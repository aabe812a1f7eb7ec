export const RESULTS_TEXT = {
  title: 'Results',
  overallScore: (score: string) => `Overall score ${score} out of 100`,
  sessionCaption: (packageLabel: string, date: string) => `${packageLabel} · ${date}`,
  assisted: 'Taken with help',
  interrupted: 'Interrupted',
  interruptedRemark: 'After a long break the words were shown again, which can lift Delayed Word Recall.',
  nextStep: 'What to do next',
  thisTest: 'This test',

  domainsTitle: 'Five areas',
  domainsCaption: 'Scores out of 100.',
  domainsCaptionWithBaseline: 'Out of 100, and the change from baseline.',
  noChange: 'same',
  domainSummary: (domain: string, score: string) => `${domain}, ${score} out of 100`,
  baselinePosition: (position: string) => `${position} your baseline`,

  testsTitle: 'Each exercise',
  testsCaption: 'Your result and its score out of 100. Tap one to see it over time.',
  testScore: (score: string) => `score ${score}`,

  contextTitle: 'Anything unusual today?',
  contextCaption: 'Optional. It helps you and your doctor read this result, and changes no score.',
  savedContextTitle: 'Unusual on the day',
  noteLabel: 'A short note',
  noteHint: (length: number, maxLength: number) => `${length} of ${maxLength} characters`,
  contextNotSaved: 'What you entered is not saved yet',
  contextNotSavedMessage: 'The phone’s storage may be full. Your scores are saved.',
  saveAndLeave: 'Save and leave',
  leaveWithoutSaving: 'Leave without saving',
  stay: 'Stay here',

  abandoned: 'Abandoned',
  abandonedProgress: (finishedCount: number, testCount: number) =>
    `${finishedCount} of ${testCount} exercises finished`,
  abandonedMessage: 'This test was stopped early. It does not count toward your baseline, status or charts.',
  finishedTestsTitle: 'Finished exercises',

  missingTitle: 'This test is no longer here',
  missingMessage: 'It has been deleted. Your other results are in History.',
  openHistory: 'See History',
  openHome: 'Back to Home',
};
