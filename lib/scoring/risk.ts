import { computeSum } from '@/lib/statistics';
import type { RiskIndex, RiskInput } from '@/types/records';
import type { RiskFactor, RiskFactorKey } from '@/types/risk';

export interface RiskScore {
  points: number;
  index: RiskIndex;
  /** Every factor that adds points, most points first. Ties keep the order of `evaluateRiskRules`. */
  factors: RiskFactor[];
}

/** The inclusive range of points of each index. 18 is the sum of every rule's largest factor. */
export const RISK_INDEX_RANGES: Record<RiskIndex, { min: number; max: number }> = {
  low: { min: 0, max: 4 },
  moderate: { min: 5, max: 8 },
  high: { min: 9, max: 18 },
};

export function computeRiskScore(input: RiskInput): RiskScore {
  const factors = evaluateRiskRules(input)
    .filter((factor) => factor !== null)
    .sort((first, second) => second.points - first.points);
  const points = computeSum(factors.map((factor) => factor.points));
  return { points, index: getRiskIndex(points), factors };
}

export function getRiskIndex(points: number): RiskIndex {
  if (points >= RISK_INDEX_RANGES.high.min) return 'high';
  return points >= RISK_INDEX_RANGES.moderate.min ? 'moderate' : 'low';
}

/** One entry for each field of `input`, in a fixed order: the factor that the field adds, or null. */
export function evaluateRiskRules(input: RiskInput): (RiskFactor | null)[] {
  return [
    matchFactor(input.age >= 75, 'age_75_plus', 4) ??
      matchFactor(input.age >= 65, 'age_65_74', 3) ??
      matchFactor(input.age >= 55, 'age_55_64', 2) ??
      matchFactor(input.age >= 45, 'age_45_54', 1),
    matchFactor(input.educationYears < 12, 'short_education', 2),
    matchFactor(input.familyHistory === 'more', 'several_relatives', 3) ??
      matchFactor(input.familyHistory === 'one', 'one_relative', 2),
    matchFactor(input.hypertension, 'hypertension', 1),
    matchFactor(input.diabetes, 'diabetes', 1),
    matchFactor(input.cholesterol, 'cholesterol', 1),
    matchFactor(input.hearingLoss, 'hearing_loss', 1),
    matchFactor(input.smoker, 'smoker', 1),
    matchFactor(input.depression, 'depression', 1),
    matchFactor(input.activityDays < 2, 'low_activity', 1),
    matchFactor(input.bmiCategory === 'obese', 'obesity', 1),
    matchFactor(input.sleepHours < 5, 'short_sleep', 1) ?? matchFactor(input.sleepHours > 9, 'long_sleep', 1),
  ];
}

function matchFactor(isMatch: boolean, key: RiskFactorKey, points: number): RiskFactor | null {
  return isMatch ? { key, points } : null;
}
