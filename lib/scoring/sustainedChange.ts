import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { DOMAINS } from '@/constants/tests';
import { computeMean, computeMedian } from '@/lib/statistics';
import type { Domain, DomainScores, IsoDateTime } from '@/types/records';

import { computeCompositeScore } from './sessionScores';
import { isAtLeast, isAtMost } from './tolerance';
import { computeMannKendallZ, computeTheilSenSlope } from './trendStatistics';

export type Metric = 'composite' | Domain;

/** One calendar month's scores on the tests that both packages share. */
export interface MonthlySample {
  completedAt: IsoDateTime;
  domainScores: DomainScores;
}

export interface Decline {
  metric: Metric;
  rule: 'level' | 'slope';
  /** Positive. For `level`, the mean distance below the reference; for `slope`, the fall per year. */
  points: number;
  /** The first and the last sample of the period in which the decline was measured. */
  startedAt: IsoDateTime;
  endedAt: IsoDateTime;
}

export interface SustainedChange {
  /** At least one, and at most one for each metric: the composite first, then the domains in display order. */
  declines: Decline[];
}

const RECENT_SAMPLE_COUNT = 3;
const MIN_REFERENCE_SAMPLE_COUNT = 3;
const LEVEL_THRESHOLDS: Record<Metric, number> = {
  composite: 8,
  memory: 15,
  attention: 25,
  planning: 25,
  orientation: 25,
  emotions: 25,
};

const SLOPE_METRICS: readonly Metric[] = ['composite', 'memory'];
const MIN_SLOPE_SAMPLE_COUNT = 8;
const SLOPE_THRESHOLD_PER_YEAR = -4;
/** The 0.5% quantile of the standard normal distribution. */
const Z_THRESHOLD = -2.576;
const MS_PER_YEAR = 365.25 * 24 * 60 * 60 * 1000;

export const MAX_REFERENCE_SAMPLE_COUNT = 12;
export const SLOPE_WINDOW_MONTHS = 24;
/** With fewer samples neither rule can hold. */
export const MIN_SAMPLE_COUNT = MIN_REFERENCE_SAMPLE_COUNT + RECENT_SAMPLE_COUNT;

/** Applies the level rule and the slope rule at the last of `samples`, which are in chronological order. */
export function detectSustainedChange(samples: readonly MonthlySample[]): SustainedChange | null {
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const metrics: Metric[] = ['composite', ...DOMAINS];
  const declines = metrics.flatMap(
    (metric) => findLevelDecline(samples, metric) ?? findConfirmedSlopeDecline(samples, metric) ?? [],
  );
  return declines.length === 0 ? null : { declines };
}

function findLevelDecline(samples: readonly MonthlySample[], metric: Metric): Decline | null {
  const referenceSamples = samples.slice(0, -RECENT_SAMPLE_COUNT).slice(0, MAX_REFERENCE_SAMPLE_COUNT);
  const reference = computeMedian(referenceSamples.map((sample) => getScore(sample, metric)));
  const recentSamples = samples.slice(-RECENT_SAMPLE_COUNT);
  const drops = recentSamples.map((sample) => reference - getScore(sample, metric));

  if (!drops.every((drop) => isAtLeast(drop, LEVEL_THRESHOLDS[metric]))) return null;
  return { metric, rule: 'level', points: computeMean(drops), ...getPeriod(recentSamples) };
}

/** The slope rule must hold at the last sample and at the one before it. */
function findConfirmedSlopeDecline(samples: readonly MonthlySample[], metric: Metric): Decline | null {
  if (!SLOPE_METRICS.includes(metric)) return null;
  return findSlopeDecline(samples.slice(0, -1), metric) && findSlopeDecline(samples, metric);
}

function findSlopeDecline(samples: readonly MonthlySample[], metric: Metric): Decline | null {
  const { endedAt } = getPeriod(samples);
  const windowSamples = samples
    .slice(-SLOPE_WINDOW_MONTHS)
    .filter((sample) => differenceInCalendarMonths(endedAt, sample.completedAt) < SLOPE_WINDOW_MONTHS);
  if (windowSamples.length < MIN_SLOPE_SAMPLE_COUNT) return null;

  const observations = windowSamples.map((sample) => ({
    time: Date.parse(sample.completedAt) / MS_PER_YEAR,
    value: getScore(sample, metric),
  }));
  const slope = computeTheilSenSlope(observations);
  const z = computeMannKendallZ(observations.map(({ value }) => value));

  if (!isAtMost(slope, SLOPE_THRESHOLD_PER_YEAR) || !isAtMost(z, Z_THRESHOLD)) return null;
  return { metric, rule: 'slope', points: -slope, ...getPeriod(windowSamples) };
}

function getScore({ domainScores }: MonthlySample, metric: Metric): number {
  return metric === 'composite' ? computeCompositeScore(domainScores) : domainScores[metric];
}

function getPeriod(samples: readonly MonthlySample[]): Pick<Decline, 'startedAt' | 'endedAt'> {
  return { startedAt: samples[0].completedAt, endedAt: samples[samples.length - 1].completedAt };
}
