import { formatDaysAgo, formatTimeAgo } from './dates';

const NOW_EPOCH_MS = Date.parse('2027-01-10T00:30:00Z');

it.each([
  ['2027-01-10T00:10:00Z', 'today'],
  ['2027-01-09T23:50:00Z', 'yesterday'],
  ['2026-01-10T12:00:00Z', '365 days ago'],
  ['2027-02-01T00:00:00Z', 'today'],
])('counts calendar days since %s as "%s"', (instant, expected) => {
  expect(formatDaysAgo(instant, NOW_EPOCH_MS)).toBe(expected);
});

it.each([
  ['2026-10-12T00:00:00Z', '90 days ago'],
  ['2026-03-01T00:00:00Z', '10 months ago'],
  ['2024-06-01T00:00:00Z', '2 years ago'],
])('describes %s as "%s"', (instant, expected) => {
  expect(formatTimeAgo(instant, NOW_EPOCH_MS)).toBe(expected);
});
