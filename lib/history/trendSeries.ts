import { TREND_TEXT } from '@/constants/text/history';
import type { TrendSample } from '@/lib/charts/trendGeometry';
import type { ValueScale } from '@/lib/charts/valueAxis';
import { formatDate } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';

export interface SessionSample extends TrendSample {
  sessionId: string;
}

/** What a trend card shows, for a score or for an exercise's raw values. */
export interface TrendSeries {
  title: string;
  /** In the plural. Null for scores. */
  unitLabel: string | null;
  /** A value in at most 8 characters, so that the selected session's caption stays on 1 line. */
  formatShortValue(value: number): string;
  /** In completion order. */
  samples: SessionSample[];
  scale: ValueScale;
  baseline: { value: number; label: string } | null;
  markerLabels: { filled: string; hollow: string };
}

export function getUnitLabel({ unitLabel }: TrendSeries, { value }: TrendSample): string | null {
  return unitLabel !== null && value === 1 ? unitLabel.replace(/s$/, '') : unitLabel;
}

/** "84/100 · Standard", "412 ms · Quick" */
export function formatSampleCaption(series: TrendSeries, sample: TrendSample): string {
  return `${series.formatShortValue(sample.value)} · ${getMarkerLabel(series, sample)}`;
}

/** "84 on 10 January 2027, Standard" */
export function describeSample(series: TrendSeries, sample: TrendSample): string {
  return `${formatDatedValue(series, sample)}, ${getMarkerLabel(series, sample)}`;
}

/** The spoken summary of a series with at least 1 sample. */
export function describeSeries(series: TrendSeries): string {
  const { title, samples, baseline } = series;
  const first = formatDatedValue(series, samples[0]);
  const last = formatDatedValue(series, samples[samples.length - 1]);
  const lowest = samples.reduce((min, { value }) => Math.min(min, value), Infinity);
  const highest = samples.reduce((max, { value }) => Math.max(max, value), -Infinity);

  const sentences =
    samples.length === 1
      ? [TREND_TEXT.singleSummary(title, first)]
      : [
          TREND_TEXT.summary(title, samples.length, first, last),
          TREND_TEXT.extremes(formatScore(lowest), formatScore(highest)),
        ];
  if (baseline) sentences.push(`${baseline.label}.`);
  return sentences.join(' ');
}

function getMarkerLabel({ markerLabels }: TrendSeries, { isHollow }: TrendSample): string {
  return isHollow ? markerLabels.hollow : markerLabels.filled;
}

function formatValue(series: TrendSeries, sample: TrendSample): string {
  return [formatScore(sample.value), getUnitLabel(series, sample)].filter(Boolean).join(' ');
}

function formatDatedValue(series: TrendSeries, sample: TrendSample): string {
  return TREND_TEXT.valueOnDate(formatValue(series, sample), formatDate(sample.epochMs));
}
