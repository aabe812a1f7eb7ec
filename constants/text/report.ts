/** The screen that makes the report. */
export const REPORT_TEXT = {
  title: 'Report for your doctor',
  introTitle: 'Two pages to take with you',
  introMessage: 'A PDF made on this phone. Nobody sees it unless you share it.',
  period: 'Period',
  paper: 'Paper size',
  paperSizes: { a4: 'A4', letter: 'US Letter' },
  contentsTitle: 'What it will hold',
  tests: 'Scores and charts',
  testsSummary: (testCount: string, latestDate: string) => `${testCount}\nLatest: ${latestDate}`,
  noTestsInPeriod: 'No tests in this period. Choose a longer one to include them.',
  noTestsIncluded: 'None in this period',
  noTests: 'No tests yet',
  sustainedChange: 'Change over time',
  context: 'Help and notes',
  contextSummary: 'Any help you had and anything unusual, for your most recent tests',
  screenings: 'Screening',
  screeningSummary: (respondent: string, date: string) => `${respondent}, ${date}`,
  noScreening: 'Not taken yet',
  risk: 'Risk factors',
  riskSummary: (index: string, date: string) => `${index}, ${date}`,
  noRiskProfile: 'No risk profile yet',
  share: 'Share the PDF',
  sharing: 'Making the PDF…',

  emptyTitle: 'Nothing to report yet',
  emptyMessage: 'After a test, a screening or a risk profile, you can make a short PDF to show your doctor.',
  startTest: 'Start test',

  unavailableTitle: 'Sharing is not available',
  unavailableMessage: 'This phone cannot share files right now. You can show your doctor the History screen.',
  failedTitle: 'The report could not be shared',
  failedMessage: 'Your results are safe. If this phone’s storage is full, free some space, then try again.',
};

/** The printed report. Its reader is a doctor. */
export const DOCUMENT_TEXT = {
  title: 'Cognitive self-check report',
  fileNamePrefix: 'Fivefold-report',
  person: (birthYear: number, hand: string) => `Born ${birthYear} · ${hand}-handed`,
  createdOn: (date: string) => `Made on ${date}`,
  periods: { six_months: 'Last 6 months', twelve_months: 'Last 12 months', all: 'Whole history' },
  dateRange: (start: string, end: string) => `${start} to ${end}`,
  noTestsInPeriod: 'No test was completed in this period.',

  latestResult: (date: string) => `Latest test, ${date}`,
  scoreScale: 'out of 100',
  baselineScore: (score: string) => `Baseline ${score}`,
  sustainedChange: 'Change over time',
  sustainedChangeBasis: 'From one test a month, using the exercises that both packages share.',

  trend: 'Overall score',
  radar: 'Five areas',
  latest: 'Latest',
  baseline: 'Baseline',
  medianLine: 'Running median',
  domainTrends: 'Each area over the period',

  recentScores: 'Recent scores',
  recentScoresKey: 'Raw result, then scaled score (0–100, higher is better)',
  overall: 'Overall',
  notInPackage: '–',

  conditions: 'Assistance and context',
  conditionsSummary: (assistedCount: number, testCount: string) => `${assistedCount} of ${testCount} taken with help`,
  assisted: 'With help',
  unassisted: 'Without help',
  interrupted: 'Interrupted, words shown again',
  recallMode: (mode: string) => `Words ${mode.toLowerCase()}`,
  note: (note: string) => `“${note}”`,

  screening: 'Latest symptom screening',
  screeningKey: 'Changes in the past 12 months',
  flagged: 'Answered “yes”',
  flaggedCount: (count: number, total: number) => `${count} of ${total}`,
  noScreening: 'No screening has been taken.',

  risk: 'Risk factors',
  riskIndex: (index: string, points: string) => `Index ${index}, ${points}`,
  noRiskFactors: 'No factor adds points.',
  noRiskProfile: 'No risk profile has been saved.',

  method: 'Method and limits',
  methodWarning:
    'These exercises, the screening and the Risk Index are not clinically validated, and this report is not a diagnosis.',
  methodNote:
    'Exercises are taken at home on a phone and scaled between fixed bounds, without norms for age or education. ' +
    'The baseline is the median of the first three tests. “Attention” means an overall score at least 8 points below ' +
    'the mean of the previous two, or an area at least 15 below baseline; it is common in healthy people. A lasting ' +
    'change means three low months in a row or a steady fall over up to 24 months; its thresholds come from ' +
    'simulation, not from a clinical study. The index counts self-reported risk factors (0–4 Low, 5–8 Moderate, ' +
    '9 or more High) and is not a probability.',
};
