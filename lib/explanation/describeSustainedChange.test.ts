import { describeDecline, describeSustainedChangeSummary } from './describeSustainedChange';

const PERIOD = { startedAt: '2026-10-15T12:00:00.000Z', endedAt: '2026-12-15T12:00:00.000Z' };

it('names the domain, the size and the period of a lower level', () => {
  expect(describeDecline({ metric: 'memory', rule: 'level', points: 18.75, ...PERIOD })).toBe(
    'Memory: about 19 points below your early results, from October 2026 to December 2026.',
  );
});

it('gives a slope in points a year', () => {
  expect(describeDecline({ metric: 'composite', rule: 'slope', points: 6.2, ...PERIOD })).toBe(
    'Overall score: falling by about 6 points a year, from October 2026 to December 2026.',
  );
});

it.each([
  [1, '1 more monthly test is needed to look for a lasting change'],
  [4, '4 more monthly tests are needed to look for a lasting change'],
])('says that %d more samples are needed', (missingSampleCount, expected) => {
  expect(describeSustainedChangeSummary({ kind: 'too_few_samples', missingSampleCount })).toBe(expected);
});
