export const SUSTAINED_CHANGE_TEXT = {
  title: 'A lasting change, worth discussing with a doctor',
  composite: 'overall score',
  level: {
    sentence: (period: string, sizes: string) => `${period}, scores stayed below your early results: ${sizes}.`,
    size: (metric: string, points: string) => `${metric} by about ${points}`,
  },
  slope: {
    sentence: (period: string, sizes: string) => `${period}, scores fell steadily: ${sizes}.`,
    size: (metric: string, points: string) => `${metric} by about ${points} a year`,
  },
  periodLength: (monthCount: number) => `In the latest ${monthCount} months of testing`,
  periodDates: (start: string, end: string) => `From ${start} to ${end}`,
  advice: 'This is an observation, not a diagnosis. Sleep, mood, hearing and medicines can all affect scores.',
  noClearChange: 'No clear change',
  tooFewSamples: (count: number) =>
    `${count} more monthly ${count === 1 ? 'test is' : 'tests are'} needed to look for a lasting change`,
};
