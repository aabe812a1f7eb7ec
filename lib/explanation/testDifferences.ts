import { EXPLANATION_TEXT } from '@/constants/text/explanation';
import { TEST_LABELS } from '@/constants/text/labels';
import { RAW_VALUE_TEXT } from '@/constants/text/rawValues';
import { formatCount } from '@/lib/format/numbers';
import {
  formatRawValue,
  isSentinelValue,
  RAW_VALUE_SCALES,
  toDisplayValue,
  toWholeSeconds,
} from '@/lib/format/rawValues';
import { computeMedian } from '@/lib/statistics';
import type { Domain, TestKey, TestResultSummary } from '@/types/records';
import type { SessionComparison, SessionWithResults } from '@/types/repository';

/** How one test's result differs from the same test in earlier sessions. */
export interface TestDifference {
  domain: Domain;
  /** The scaled score minus the median scaled score of the reference sessions. */
  scaledChange: number;
  /** "Orientation: one answer fewer than your usual." */
  text: string;
}

type Reference = 'baseline' | 'previous';

interface DifferenceUnit {
  formatAmount(amount: number): string;
  comparatives: { increase: string; decrease: string };
}

const { nouns } = RAW_VALUE_TEXT;
const SECONDS: DifferenceUnit = { formatAmount: RAW_VALUE_TEXT.seconds, comparatives: EXPLANATION_TEXT.time };
const DIFFERENCE_UNITS: Record<TestKey, DifferenceUnit> = {
  reaction_time: { formatAmount: RAW_VALUE_TEXT.milliseconds, comparatives: EXPLANATION_TEXT.time },
  go_no_go: createCountUnit(EXPLANATION_TEXT.percentagePoint, EXPLANATION_TEXT.rate),
  trail_making_a: SECONDS,
  trail_making_b: SECONDS,
  sequential_planning: createCountUnit(EXPLANATION_TEXT.move),
  word_recall_immediate: createCountUnit(nouns.word),
  word_recall_delayed: createCountUnit(nouns.word),
  digit_span: createCountUnit(nouns.digit),
  orientation: createCountUnit(nouns.answer),
  emotion_recognition: createCountUnit(nouns.face),
};

/** The session's tests whose raw result differs from the reference sessions, largest `scaledChange` magnitude first. */
export function listTestDifferences(comparison: SessionComparison, reference: Reference): TestDifference[] {
  const referenceSessions = reference === 'baseline' ? comparison.baselineSessions : comparison.previousSessions;

  return comparison.session.results
    .flatMap((result) => {
      const referenceResults = selectResults(referenceSessions, result.testKey);
      if (referenceResults.length === 0) return [];
      const scaledChange = result.scaled - computeMedian(referenceResults.map(({ scaled }) => scaled));
      const text = scaledChange === 0 ? null : describeDifference(result, referenceResults, reference, scaledChange);
      return text === null ? [] : { domain: result.domain, scaledChange, text };
    })
    .sort((first, second) => Math.abs(second.scaledChange) - Math.abs(first.scaledChange));
}

export function selectResults(sessions: readonly SessionWithResults[], testKey: TestKey): TestResultSummary[] {
  return sessions.flatMap(({ results }) => results.filter((result) => result.testKey === testKey));
}

/** "Trail Making A: not finished in 150 s." */
export function describeResult(result: TestResultSummary): string {
  return EXPLANATION_TEXT.testValue(TEST_LABELS[result.testKey], formatRawValue(result.testKey, result).toLowerCase());
}

/** Null if no displayed value differs in the direction of `scaledChange`. */
function describeDifference(
  result: TestResultSummary,
  referenceResults: TestResultSummary[],
  reference: Reference,
  scaledChange: number,
): string | null {
  const { testKey } = result;
  const comparedResults = [result, ...referenceResults];
  // The distance from a sentinel value has no meaning.
  if (comparedResults.some(({ rawValue }) => isSentinelValue(testKey, rawValue))) return describeResult(result);

  const rawSign = Math.sign(RAW_VALUE_SCALES[testKey].isLowerBetter ? -scaledChange : scaledChange);
  const values = comparedResults.map(({ rawValue }) => toDisplayValue(testKey, rawValue));
  const durations = comparedResults.map(({ durationMs }) => toWholeSeconds(durationMs ?? 0));
  const valueDifference = formatDifference(values, rawSign, DIFFERENCE_UNITS[testKey]);
  const timeDifference = formatDifference(durations, rawSign, SECONDS);
  const difference =
    valueDifference && timeDifference
      ? EXPLANATION_TEXT.both(valueDifference, timeDifference)
      : (valueDifference ?? timeDifference);
  if (difference === null) return null;

  const previousLabel = referenceResults.length === 1 ? 'last' : 'lastTwo';
  const referenceLabel = EXPLANATION_TEXT.references[reference === 'baseline' ? 'baseline' : previousLabel];
  return EXPLANATION_TEXT.testDifference(TEST_LABELS[testKey], difference, referenceLabel);
}

/**
 * Formats the distance of `value` from the median of `referenceValues`, or returns null unless it has the sign `sign`.
 * The median of 2 unequal counts can be fractional, so the nearer of the 2 is used with "at least".
 */
function formatDifference([value, ...referenceValues]: number[], sign: number, unit: DifferenceUnit): string | null {
  const middleValues = referenceValues.length === 2 ? referenceValues : [computeMedian(referenceValues)];
  const distances = middleValues.map((middleValue) => sign * (value - middleValue));
  const minDistance = Math.min(...distances);
  if (minDistance <= 0) return null;

  const text = `${unit.formatAmount(minDistance)} ${sign > 0 ? unit.comparatives.increase : unit.comparatives.decrease}`;
  return minDistance === Math.max(...distances) ? text : EXPLANATION_TEXT.atLeast(text);
}

function createCountUnit(noun: string, comparatives = EXPLANATION_TEXT.count): DifferenceUnit {
  return {
    formatAmount: (count) => (count === 1 ? EXPLANATION_TEXT.one(noun) : formatCount(count, noun)),
    comparatives,
  };
}
