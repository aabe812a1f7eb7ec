import * as fc from 'fast-check';

import { buildRiskProfile } from '@/test/builders/records';
import type { RiskInput } from '@/types/records';

import { computeRiskScore, getRiskIndex, RISK_INDEX_RANGES } from './risk';

const PROPERTY_OPTIONS = { seed: 1 };
const CONDITIONS = ['hypertension', 'diabetes', 'cholesterol', 'hearingLoss', 'smoker', 'depression'] as const;
const ALL_FACTORS: Partial<RiskInput> = {
  ...Object.fromEntries(CONDITIONS.map((condition) => [condition, true])),
  age: 80,
  educationYears: 8,
  familyHistory: 'more',
  activityDays: 0,
  bmiCategory: 'obese',
  sleepHours: 4,
};

const inputArbitrary = fc.record<RiskInput>({
  age: fc.integer({ min: 18, max: 110 }),
  educationYears: fc.integer({ min: 0, max: 30 }),
  familyHistory: fc.constantFrom('none', 'one', 'more'),
  hypertension: fc.boolean(),
  diabetes: fc.boolean(),
  cholesterol: fc.boolean(),
  hearingLoss: fc.boolean(),
  smoker: fc.boolean(),
  depression: fc.boolean(),
  activityDays: fc.integer({ min: 0, max: 7 }),
  bmiCategory: fc.constantFrom('under', 'normal', 'over', 'obese'),
  sleepHours: fc.double({ min: 0, max: 24, noNaN: true }),
});

describe('computeRiskScore', () => {
  it.each<[keyof RiskInput, RiskInput[keyof RiskInput], number]>([
    ['age', 44, 0],
    ['age', 45, 1],
    ['age', 54, 1],
    ['age', 55, 2],
    ['age', 64, 2],
    ['age', 65, 3],
    ['age', 74, 3],
    ['age', 75, 4],
    ['educationYears', 11, 2],
    ['educationYears', 12, 0],
    ['familyHistory', 'none', 0],
    ['familyHistory', 'one', 2],
    ['familyHistory', 'more', 3],
    ['activityDays', 1, 1],
    ['activityDays', 2, 0],
    ['bmiCategory', 'under', 0],
    ['bmiCategory', 'over', 0],
    ['bmiCategory', 'obese', 1],
    ['sleepHours', 4.9, 1],
    ['sleepHours', 5, 0],
    ['sleepHours', 9, 0],
    ['sleepHours', 9.1, 1],
  ])('scores %s = %s as %i points', (field, value, expectedPoints) => {
    expect(computeRiskScore(buildRiskProfile({ [field]: value })).points).toBe(expectedPoints);
  });

  it.each(CONDITIONS)('adds 1 point for %s', (condition) => {
    expect(computeRiskScore(buildRiskProfile({ [condition]: true })).points).toBe(1);
  });

  it('ranks factors by points and keeps rule order for ties', () => {
    const { factors } = computeRiskScore(buildRiskProfile({ ...ALL_FACTORS, age: 50 }));

    expect(factors.map(({ key }) => key)).toEqual([
      'several_relatives',
      'short_education',
      'age_45_54',
      'hypertension',
      'diabetes',
      'cholesterol',
      'hearing_loss',
      'smoker',
      'depression',
      'low_activity',
      'obesity',
      'short_sleep',
    ]);
  });

  it('reaches the top of the High range with every factor', () => {
    expect(computeRiskScore(buildRiskProfile(ALL_FACTORS)).points).toBe(RISK_INDEX_RANGES.high.max);
  });

  it('always lies within the range of its index', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const { points, index } = computeRiskScore(input);

      expect(points).toBeGreaterThanOrEqual(RISK_INDEX_RANGES[index].min);
      expect(points).toBeLessThanOrEqual(RISK_INDEX_RANGES[index].max);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never falls with age', () => {
    const property = fc.property(inputArbitrary, (input) => {
      const olderPoints = computeRiskScore({ ...input, age: input.age + 1 }).points;

      expect(olderPoints).toBeGreaterThanOrEqual(computeRiskScore(input).points);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts each condition independently of the other inputs', () => {
    const property = fc.property(inputArbitrary, fc.constantFrom(...CONDITIONS), (input, condition) => {
      const getPoints = (value: boolean) => computeRiskScore({ ...input, [condition]: value }).points;

      expect(getPoints(true) - getPoints(false)).toBe(1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getRiskIndex', () => {
  it.each([
    [0, 'low'],
    [4, 'low'],
    [5, 'moderate'],
    [8, 'moderate'],
    [9, 'high'],
  ])('maps %i points to %s', (points, expectedIndex) => {
    expect(getRiskIndex(points)).toBe(expectedIndex);
  });
});
