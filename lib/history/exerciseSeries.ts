import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { EXERCISE_HISTORY_TEXT } from '@/constants/text/history';
import { RECALL_MODE_LABELS, TEST_LABELS } from '@/constants/text/labels';
import type { ValueScale } from '@/lib/charts/valueAxis';
import { formatShortDisplayValue, RAW_VALUE_SCALES, toDisplayValue } from '@/lib/format/rawValues';
import { computeMedian } from '@/lib/statistics';
import type { TestKey } from '@/types/records';
import type { TestHistoryEntry } from '@/types/repository';

import { filterByRange, type HistoryRange } from './historyRange';
import { PACKAGE_MARKER_LABELS } from './scoreSeries';
import type { TrendSeries } from './trendSeries';

const RECALL_MARKER_LABELS = { filled: EXERCISE_HISTORY_TEXT.gridMarker, hollow: RECALL_MODE_LABELS.typed };

/** In the unit of `toDisplayValue`. */
const AXIS_SCALES: Record<TestKey, ValueScale> = {
  reaction_time: { min: 200, max: 500, step: 100 },
  go_no_go: { min: 50, max: 100, step: 25 },
  trail_making_a: { min: 0, max: 60, step: 20 },
  trail_making_b: { min: 0, max: 120, step: 40 },
  sequential_planning: { min: 0, max: 6, step: 2 },
  word_recall_immediate: { min: 0, max: 8, step: 2 },
  word_recall_delayed: { min: 0, max: 8, step: 2 },
  digit_span: { min: 3, max: 9, step: 3 },
  orientation: { min: 0, max: 5, step: 1 },
  emotion_recognition: { min: 0, max: 12, step: 3 },
};

export interface ExerciseHistory {
  nowEpochMs: number;
  testKey: TestKey;
  /** In completion order. */
  entries: TestHistoryEntry[];
}

export function filterExerciseEntries({ entries, nowEpochMs }: ExerciseHistory, range: HistoryRange) {
  return filterByRange(entries, ({ session }) => session.completedAt, range, nowEpochMs);
}

export function buildExerciseSeries(history: ExerciseHistory, range: HistoryRange): TrendSeries {
  const { testKey } = history;
  const startingLevel = computeStartingLevel(history);

  return {
    title: TEST_LABELS[testKey],
    unitLabel: RAW_VALUE_SCALES[testKey].unitLabel,
    formatShortValue: (value) => formatShortDisplayValue(testKey, value),
    samples: filterExerciseEntries(history, range).map(({ session, result }) => ({
      sessionId: session.id,
      epochMs: Date.parse(session.completedAt),
      value: toDisplayValue(testKey, result.rawValue),
      isHollow: isWordRecall(testKey) ? session.recallMode === 'typed' : session.package === 'quick',
    })),
    scale: AXIS_SCALES[testKey],
    baseline:
      startingLevel === null
        ? null
        : { value: startingLevel, label: EXERCISE_HISTORY_TEXT.startingLevel(String(startingLevel)) },
    markerLabels: isWordRecall(testKey) ? RECALL_MARKER_LABELS : PACKAGE_MARKER_LABELS,
  };
}

export function hasMixedRecallModes(history: ExerciseHistory): boolean {
  return listComparableEntries(history).length < history.entries.length;
}

export function isWordRecall(testKey: TestKey): boolean {
  return testKey === 'word_recall_immediate' || testKey === 'word_recall_delayed';
}

/** The median of the first 3 comparable results, or null if there are fewer. */
function computeStartingLevel(history: ExerciseHistory): number | null {
  const firstEntries = listComparableEntries(history).slice(0, BASELINE_SESSION_COUNT);
  if (firstEntries.length < BASELINE_SESSION_COUNT) return null;
  return toDisplayValue(history.testKey, computeMedian(firstEntries.map(({ result }) => result.rawValue)));
}

/** Typed recall is harder than grid recall, so only results in the latest mode are comparable. */
function listComparableEntries({ testKey, entries }: ExerciseHistory): TestHistoryEntry[] {
  const latestMode = entries.at(-1)?.session.recallMode;
  return isWordRecall(testKey) ? entries.filter(({ session }) => session.recallMode === latestMode) : entries;
}
