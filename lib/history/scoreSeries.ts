import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { HISTORY_TEXT, TREND_TEXT } from '@/constants/text/history';
import { DOMAIN_LABELS, PACKAGE_LABELS } from '@/constants/text/labels';
import { SCORE_SCALE } from '@/lib/charts/valueAxis';
import { describeSustainedChangeSummary } from '@/lib/explanation/describeSustainedChange';
import { formatScore } from '@/lib/format/numbers';
import type { Baseline } from '@/lib/scoring/baseline';
import type { Metric } from '@/lib/scoring/sustainedChange';

import { filterByRange, type HistoryRange } from './historyRange';
import type { PersonHistory } from './personHistory';
import type { TrendSeries } from './trendSeries';

export const PACKAGE_MARKER_LABELS = { filled: PACKAGE_LABELS.standard, hollow: PACKAGE_LABELS.quick };

export function getMetricLabel(metric: Metric): string {
  return metric === 'composite' ? HISTORY_TEXT.composite : DOMAIN_LABELS[metric];
}

export function buildScoreSeries(history: PersonHistory, metric: Metric, range: HistoryRange): TrendSeries {
  const { sessions, baseline, nowEpochMs } = history;
  const getScore = (scores: Baseline) => (metric === 'composite' ? scores.compositeScore : scores.domainScores[metric]);

  return {
    title: HISTORY_TEXT.metricTitle(getMetricLabel(metric)),
    unitLabel: null,
    formatShortValue: (score) => TREND_TEXT.shortScore(formatScore(score)),
    samples: filterByRange(sessions, ({ completedAt }) => completedAt, range, nowEpochMs).map((session) => ({
      sessionId: session.id,
      epochMs: Date.parse(session.completedAt),
      value: getScore(session),
      isHollow: session.package === 'quick',
    })),
    scale: SCORE_SCALE,
    baseline: baseline && { value: getScore(baseline), label: HISTORY_TEXT.baseline(formatScore(getScore(baseline))) },
    markerLabels: PACKAGE_MARKER_LABELS,
  };
}

/** The line under the chart's title. A lasting change has its own notice, so it is only named here. */
export function describeProgress({ sessions, baseline, sustainedChange }: PersonHistory): string {
  if (baseline === null) return HISTORY_TEXT.baselinePending(BASELINE_SESSION_COUNT - sessions.length);
  if (sustainedChange === null) return HISTORY_TEXT.scoreCaption;
  if (sustainedChange.kind === 'change') return HISTORY_TEXT.sustainedChange;
  return describeSustainedChangeSummary(sustainedChange);
}
