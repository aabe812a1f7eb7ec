import * as fc from 'fast-check';

import { buildScoredSession } from '@/test/builders/scoredSession';
import type { Domain } from '@/types/records';

import { detectSustainedChange, type Metric, type MonthlySample } from './sustainedChange';

function getMonthDate(monthIndex: number): string {
  return new Date(Date.UTC(2025, monthIndex, 15, 12)).toISOString();
}

/** `scores` apply to every domain for the composite. For one domain, the other four stay at 80. */
function buildSamples(metric: Metric, scores: number[], intervalMonths = 1): MonthlySample[] {
  return scores.map((score, index) => ({
    completedAt: getMonthDate(index * intervalMonths),
    ...(metric === 'composite' ? buildScoredSession(score) : buildScoredSession(80, { [metric]: score })),
  }));
}

function findDecline(metric: Metric, scores: number[], intervalMonths = 1) {
  const change = detectSustainedChange(buildSamples(metric, scores, intervalMonths));
  return change?.declines.find((decline) => decline.metric === metric);
}

function buildLinearScores(count: number, step: number): number[] {
  return Array.from({ length: count }, (_score, index) => 90 + step * index);
}

describe('level rule', () => {
  const THRESHOLDS: [Metric, number][] = [
    ['composite', 8],
    ['memory', 15],
    ['attention', 25],
    ['planning', 25],
    ['orientation', 25],
    ['emotions', 25],
  ];

  it.each(THRESHOLDS)('holds when %s is exactly %d below the reference three times', (metric, threshold) => {
    expect(findDecline(metric, [64.1, 64.1, 64.1, ...Array(3).fill(64.1 - threshold)])?.rule).toBe('level');
  });

  it.each(THRESHOLDS)('does not hold when one %s sample is less than %d below', (metric, threshold) => {
    expect(findDecline(metric, [80, 80, 80, 10, 80.1 - threshold, 10])).toBeUndefined();
  });

  it('reports the mean drop and the period of the last three samples', () => {
    expect(findDecline('memory', [80, 90, 70, 64, 60, 56])).toEqual({
      metric: 'memory',
      rule: 'level',
      points: 20,
      startedAt: getMonthDate(3),
      endedAt: getMonthDate(5),
    });
  });

  it('needs 3 reference samples', () => {
    expect(findDecline('composite', [80, 80, 10, 10, 10])).toBeUndefined();
  });

  it('takes the reference from the first 12 samples only', () => {
    expect(findDecline('composite', [...Array(12).fill(80), ...Array(40).fill(70)])?.points).toBe(10);
  });

  it('stops holding after one recovered sample', () => {
    expect(findDecline('composite', [80, 80, 80, 60, 60, 60, 80])).toBeUndefined();
  });
});

describe('slope rule', () => {
  it('holds at the ninth sample of a steady fall', () => {
    expect(findDecline('composite', buildLinearScores(9, -0.5))).toEqual({
      metric: 'composite',
      rule: 'slope',
      points: expect.closeTo(6, 1),
      startedAt: getMonthDate(0),
      endedAt: getMonthDate(8),
    });
  });

  it('does not hold at the eighth sample, because it did not hold at the seventh', () => {
    expect(findDecline('composite', buildLinearScores(8, -0.5))).toBeUndefined();
  });

  it('holds for a fall of 4.1 points a year', () => {
    expect(findDecline('memory', buildLinearScores(12, -4.1 / 12))?.rule).toBe('slope');
  });

  it('does not hold for a fall of 3.9 points a year', () => {
    expect(findDecline('memory', buildLinearScores(12, -3.9 / 12))).toBeUndefined();
  });

  it('does not hold for a steep but inconsistent fall', () => {
    expect(findDecline('memory', [90, 70, 88, 68, 86, 66, 84, 64, 82, 62])).toBeUndefined();
  });

  it.each<Domain>(['attention', 'planning', 'orientation', 'emotions'])('does not apply to %s', (domain) => {
    expect(findDecline(domain, buildLinearScores(12, -1))).toBeUndefined();
  });

  it('limits the period to 24 calendar months', () => {
    expect(findDecline('memory', buildLinearScores(30, -0.4))?.startedAt).toBe(getMonthDate(6));
  });

  it('does not hold with fewer than 8 samples in 24 months', () => {
    expect(findDecline('memory', buildLinearScores(10, -2), 4)).toBeUndefined();
  });
});

it('never reports a change for scores that do not fall', () => {
  const ascendingScores = fc
    .array(fc.integer({ min: 0, max: 100 }), { maxLength: 40 })
    .map((scores) => scores.sort((first, second) => first - second));

  fc.assert(
    fc.property(ascendingScores, (scores) => {
      expect(detectSustainedChange(buildSamples('composite', scores))).toBeNull();
    }),
    { seed: 1 },
  );
});
