import { TIMEOUTS_MS } from '@/exercises/trailMaking/stimuli';
import type { TestKey } from '@/types/records';

import { formatRawResult, formatShortDisplayValue, toDisplayValue, type RawScore } from './rawValues';

function formatScore(testKey: TestKey, rawValue: number, overrides: Partial<RawScore> = {}) {
  return formatRawResult(testKey, { rawValue, errors: 0, durationMs: null, ...overrides });
}

it.each<[TestKey, number, string]>([
  ['reaction_time', 411.5, '412 ms'],
  ['go_no_go', 0.95, '95% correct'],
  ['trail_making_a', 34.217, '34 s'],
  ['trail_making_b', 150, '150 s'],
  ['word_recall_immediate', 6, '6 of 8 words'],
  ['word_recall_delayed', 1, '1 of 8 words'],
  ['digit_span', 6, '6 digits'],
  ['orientation', 4, '4 of 5 answers'],
  ['emotion_recognition', 10, '10 of 12 faces'],
])('formats %s with rawValue %d as "%s"', (testKey, rawValue, expected) => {
  expect(formatScore(testKey, rawValue)).toBe(expected);
});

it('gives the moves and the time of Sequential Planning', () => {
  expect(formatScore('sequential_planning', 2, { durationMs: 71_200 })).toBe('2 extra moves in 71 s');
});

it.each<[TestKey, number, string]>([
  ['trail_making_a', TIMEOUTS_MS.a, 'Not finished in 150 s'],
  ['trail_making_b', TIMEOUTS_MS.b, 'Not finished in 300 s'],
])('does not present the timeout of %s as a completion time', (testKey, timeoutMs, expected) => {
  expect(formatScore(testKey, timeoutMs / 1000)).toBe(expected);
});

it('does not present a span of 0 as 0 digits', () => {
  expect(formatScore('digit_span', 0)).toBe('Fewer than 3 digits');
});

it('appends commission errors to the Go/No-Go rate', () => {
  expect(formatScore('go_no_go', 0.9, { errors: 2 })).toBe('90% correct, 2 red taps');
});

it('omits errors that restate the correct count', () => {
  expect(formatScore('orientation', 4, { errors: 1 })).toBe('4 of 5 answers');
});

it('converts a Go/No-Go ratio to a whole percentage', () => {
  expect(toDisplayValue('go_no_go', 0.55)).toBe(55);
});

it.each<[TestKey, number, string]>([
  ['reaction_time', 412, '412 ms'],
  ['go_no_go', 95, '95%'],
  ['trail_making_b', 68, '68 s'],
  ['sequential_planning', 2, '2 extra'],
  ['digit_span', 7, '7 digits'],
  ['emotion_recognition', 11, '11/12'],
])('abbreviates the %s display value %d as "%s"', (testKey, value, expectedText) => {
  expect(formatShortDisplayValue(testKey, value)).toBe(expectedText);
});
