import {
  describeDeclines,
  describeSustainedChangeSummary,
  formatPeriodDates,
  formatPeriodLength,
} from './describeSustainedChange';

const PERIOD = { startedAt: '2026-10-15T12:00:00.000Z', endedAt: '2026-12-15T12:00:00.000Z' };

it('names the period once, then each domain and size', () => {
  const sentences = describeDeclines(
    {
      declines: [
        { metric: 'composite', rule: 'level', points: 9, ...PERIOD },
        { metric: 'memory', rule: 'level', points: 18.75, ...PERIOD },
      ],
    },
    formatPeriodDates,
  );

  expect(sentences).toEqual([
    'From October 2026 to December 2026, scores stayed below your early results: overall score by about 9 points, memory by about 19 points.',
  ]);
});

it('gives a slope in points a year', () => {
  expect(
    describeDeclines({ declines: [{ metric: 'memory', rule: 'slope', points: 6.2, ...PERIOD }] }, formatPeriodDates),
  ).toEqual(['From October 2026 to December 2026, scores fell steadily: memory by about 6 points a year.']);
});

it('counts both the first and the last month in the length of a period', () => {
  expect(formatPeriodLength({ metric: 'memory', rule: 'level', points: 16, ...PERIOD })).toBe(
    'In the latest 3 months of testing',
  );
});

it.each([
  [1, '1 more monthly test is needed to look for a lasting change'],
  [4, '4 more monthly tests are needed to look for a lasting change'],
])('says that %d more samples are needed', (missingSampleCount, expected) => {
  expect(describeSustainedChangeSummary({ kind: 'too_few_samples', missingSampleCount })).toBe(expected);
});
