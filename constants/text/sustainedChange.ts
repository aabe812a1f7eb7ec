export const SUSTAINED_CHANGE_TEXT = {
  title: 'A lasting change, worth discussing with a doctor',
  composite: 'Overall score',
  level: (metric: string, points: string, period: string) =>
    `${metric}: about ${points} below your early results, ${period}.`,
  slope: (metric: string, points: string, period: string) => `${metric}: falling by about ${points} a year, ${period}.`,
  period: (start: string, end: string) => `from ${start} to ${end}`,
  advice: 'This is an observation, not a diagnosis. Sleep, mood, hearing and medicines can all affect scores.',
  noClearChange: 'No clear change',
  tooFewSamples: (count: number) =>
    `${count} more monthly ${count === 1 ? 'test is' : 'tests are'} needed to look for a lasting change`,
};
