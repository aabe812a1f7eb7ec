import { getRiskIndex, RISK_INDEX_RANGES } from '@/lib/scoring/risk';

/** Where `points` lies within its index's range: 0 at the minimum and 1 at the maximum. */
export function getBandPosition(points: number): number {
  const { min, max } = RISK_INDEX_RANGES[getRiskIndex(points)];
  return (points - min) / (max - min);
}
