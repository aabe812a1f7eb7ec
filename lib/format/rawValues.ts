import { RAW_VALUE_TEXT } from '@/constants/text/rawValues';
import type { TestKey, TestScore } from '@/types/records';

import { formatCount } from './numbers';

export type RawScore = Pick<TestScore, 'rawValue' | 'errors' | 'durationMs'>;

/** Describes the values of `toDisplayValue`, for a chart's axis. */
export interface RawValueScale {
  unitLabel: string;
  isLowerBetter: boolean;
  /** Null if the value has no upper bound. The lower bound is 0. */
  maxValue: number | null;
}

const { units, nouns } = RAW_VALUE_TEXT;

export const RAW_VALUE_SCALES = {
  reaction_time: { unitLabel: units.milliseconds, isLowerBetter: true, maxValue: null },
  go_no_go: { unitLabel: units.percentCorrect, isLowerBetter: false, maxValue: 100 },
  trail_making_a: { unitLabel: units.seconds, isLowerBetter: true, maxValue: null },
  trail_making_b: { unitLabel: units.seconds, isLowerBetter: true, maxValue: null },
  sequential_planning: { unitLabel: units.extraMoves, isLowerBetter: true, maxValue: null },
  word_recall_immediate: { unitLabel: units.words, isLowerBetter: false, maxValue: 8 },
  word_recall_delayed: { unitLabel: units.words, isLowerBetter: false, maxValue: 8 },
  digit_span: { unitLabel: units.digits, isLowerBetter: false, maxValue: 9 },
  orientation: { unitLabel: units.answers, isLowerBetter: false, maxValue: 5 },
  emotion_recognition: { unitLabel: units.faces, isLowerBetter: false, maxValue: 12 },
} satisfies Record<TestKey, RawValueScale>;

/** The `rawValue` that stands for "no measurement": a Trail Making timeout, or no digit sequence recalled. */
const SENTINEL_VALUES: Partial<Record<TestKey, number>> = { trail_making_a: 150, trail_making_b: 300, digit_span: 0 };

/** Omits the tests whose `errors` only restate the raw value or do not affect the result. */
const ERROR_NOUNS: Partial<Record<TestKey, string>> = {
  reaction_time: nouns.earlyTap,
  go_no_go: nouns.redTap,
  trail_making_a: nouns.wrongTap,
  trail_making_b: nouns.wrongTap,
  word_recall_immediate: nouns.wrongWord,
  word_recall_delayed: nouns.wrongWord,
};

export function isSentinelValue(testKey: TestKey, rawValue: number): boolean {
  return rawValue === SENTINEL_VALUES[testKey];
}

/** The whole number that users see, in the test's `unitLabel`. A Go/No-Go ratio becomes a percentage. */
export function toDisplayValue(testKey: TestKey, rawValue: number): number {
  return Math.round(testKey === 'go_no_go' ? rawValue * 100 : rawValue);
}

export function toWholeSeconds(durationMs: number): number {
  return Math.round(durationMs / 1000);
}

/** "412 ms", "34 s", "6 of 8 words", "2 extra moves in 71 s". */
export function formatRawValue(testKey: TestKey, { rawValue, durationMs }: Omit<RawScore, 'errors'>): string {
  const value = toDisplayValue(testKey, rawValue);
  const isSentinel = isSentinelValue(testKey, rawValue);

  switch (testKey) {
    case 'reaction_time':
      return RAW_VALUE_TEXT.milliseconds(value);
    case 'go_no_go':
      return RAW_VALUE_TEXT.percentCorrect(value);
    case 'trail_making_a':
    case 'trail_making_b':
      return isSentinel ? RAW_VALUE_TEXT.timeout(RAW_VALUE_TEXT.seconds(value)) : RAW_VALUE_TEXT.seconds(value);
    case 'sequential_planning': {
      const moves = formatCount(value, nouns.extraMove);
      if (durationMs === null) return moves;
      return RAW_VALUE_TEXT.movesInTime(moves, RAW_VALUE_TEXT.seconds(toWholeSeconds(durationMs)));
    }
    case 'digit_span':
      return isSentinel ? RAW_VALUE_TEXT.noSpan : formatCount(value, nouns.digit);
    case 'word_recall_immediate':
    case 'word_recall_delayed':
    case 'orientation':
    case 'emotion_recognition': {
      const { maxValue, unitLabel } = RAW_VALUE_SCALES[testKey];
      return RAW_VALUE_TEXT.outOf(value, `${maxValue} ${unitLabel}`);
    }
  }
}

/** A value of `toDisplayValue` with its shortest unit: "412 ms", "95%", "2 extra", "6/8". */
export function formatShortDisplayValue(testKey: TestKey, value: number): string {
  switch (testKey) {
    case 'reaction_time':
      return RAW_VALUE_TEXT.milliseconds(value);
    case 'go_no_go':
      return RAW_VALUE_TEXT.percent(value);
    case 'trail_making_a':
    case 'trail_making_b':
      return RAW_VALUE_TEXT.seconds(value);
    case 'sequential_planning':
      return RAW_VALUE_TEXT.extra(value);
    case 'digit_span':
      return formatCount(value, nouns.digit);
    case 'word_recall_immediate':
    case 'word_recall_delayed':
    case 'orientation':
    case 'emotion_recognition':
      return RAW_VALUE_TEXT.fraction(value, RAW_VALUE_SCALES[testKey].maxValue);
  }
}

/** `formatRawValue`, followed by the errors if there were any: "34 s, 2 wrong taps". */
export function formatRawResult(testKey: TestKey, score: RawScore): string {
  const value = formatRawValue(testKey, score);
  const errorNoun = ERROR_NOUNS[testKey];
  return errorNoun === undefined || score.errors === 0 ? value : `${value}, ${formatCount(score.errors, errorNoun)}`;
}
