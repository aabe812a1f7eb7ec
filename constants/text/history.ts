import type { TestKey } from '@/types/records';

export const HISTORY_TEXT = {
  title: 'History',
  rangeGroup: 'Period',
  ranges: { six_months: '6 months', twelve_months: '12 months', all: 'All' },
  metricGroup: 'Score to show',
  composite: 'Overall',
  metricTitle: (metric: string) => `${metric} score`,
  scoreCaption: 'Out of 100. Higher is better.',
  baseline: (value: string) => `Baseline ${value}`,
  baselinePending: (count: number) => `${count} more ${count === 1 ? 'test sets' : 'tests set'} your baseline`,
  sustainedChange: 'A lasting change',

  latestAndBaseline: 'Latest test and baseline',
  latestTest: 'Latest test',
  exercises: 'Each exercise',
  exercisesSummary: 'Your times, words and answers',

  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Your tests and screenings will appear here, with charts of any change.',
  startTest: 'Start test',
  noTestsTitle: 'No finished tests yet',
  noTestsMessage: 'The chart begins with your first finished test.',
  emptyRangeTitle: (range: string) => `No tests in the last ${range}`,
  emptyRangeMessage: 'Your earlier results are still here.',
  showAll: 'Show all',
};

export const ENTRY_TEXT = {
  heading: 'Tests and screenings',
  deleteHint: 'Swipe left or tap Edit to delete.',
  editingHint: 'Tap a bin to delete.',
  edit: 'Edit',
  done: 'Done',
  screening: 'Screening',
  score: (score: string) => `Score ${score}`,
  flaggedCount: (count: number) => `${count} flagged`,
  abandoned: 'Abandoned',
  abandonedReason: 'Not finished, so not counted.',
  assisted: 'With help',
  interrupted: 'Interrupted',
  note: (note: string) => `“${note}”`,
  domainDrop: (domains: string) => `Below your baseline: ${domains}.`,
  compositeDrop: (points: string) => `${points} below the two tests before.`,
};

export const DELETION_TEXT = {
  action: 'Delete',
  keep: 'Keep it',
  deleteEntry: (entry: string) => `Delete ${entry}`,
  sessionTitle: 'Delete this test?',
  screeningTitle: 'Delete this screening?',
  session: (packageLabel: string, date: string) => `The ${packageLabel} test of ${date} will be deleted for good.`,
  screening: (date: string) => `The screening of ${date} will be deleted for good.`,
  baselineRecomputed: (before: string, after: string) =>
    'It is part of your baseline, which will be worked out again from your next earliest tests: ' +
    `${before === after ? `overall it stays at ${after}` : `overall it goes from ${before} to ${after}`}. ` +
    'The status of other tests may change.',
  baselineLost: 'It is part of your baseline. You will have no baseline until you take another test.',
  laterStatuses: 'The status of the tests after it may change.',
};

export const TREND_TEXT = {
  previous: 'Previous test',
  next: 'Next test',
  shortScore: (score: string) => `${score}/100`,
  seeResults: 'See results',
  openResults: (description: string) => `${description}. See results`,
  denseNote: 'The line follows the middle of the dots.',
  singleSummary: (title: string, result: string) => `${title} chart. 1 test: ${result}.`,
  summary: (title: string, count: number, first: string, last: string) =>
    `${title} chart. ${count} tests, from ${first} to ${last}.`,
  valueOnDate: (value: string, date: string) => `${value} on ${date}`,
  extremes: (lowest: string, highest: string) => `Lowest ${lowest}, highest ${highest}.`,
};

export const EXERCISE_HISTORY_TEXT = {
  title: 'Each exercise',
  exerciseGroup: 'Exercise to show',
  lowerIsBetter: 'Lower is better',
  higherIsBetter: 'Higher is better',
  startingLevel: (value: string) => `Starting level ${value}`,
  gridMarker: 'From a grid',
  listHeading: 'Results',
  mixedRecallModes:
    'Typing words from memory is harder than choosing them from a grid, so compare results of the same kind. ' +
    'Only the kind you used last sets the starting level.',
  emptyTitle: 'No results yet',
  emptyMessage: (exercise: string) => `${exercise} is part of both packages. Finish one to begin its chart.`,
  emptyStandardOnlyMessage: (exercise: string) =>
    `${exercise} is part of the Standard package only. Finish one to begin its chart.`,
};

export const EXERCISE_MEASURES: Record<TestKey, string> = {
  reaction_time: 'Typical time to tap',
  go_no_go: 'Signals answered correctly',
  trail_making_a: 'Time to join the numbers',
  trail_making_b: 'Time to join numbers and letters',
  sequential_planning: 'Extra moves used',
  word_recall_immediate: 'Words recalled straight away',
  word_recall_delayed: 'Words recalled at the end',
  digit_span: 'Longest number repeated',
  orientation: 'Questions answered correctly',
  emotion_recognition: 'Emotions named correctly',
};
