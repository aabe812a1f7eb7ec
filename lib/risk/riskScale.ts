import { getRiskIndex, RISK_INDEX_RANGES } from '@/lib/scoring/risk';

/** Where `points` lies within its index's band, from 0 to 1. Each whole point is the centre of an equal share. */
export function getBandPosition(points: number): number {
  const { min, max } = RISK_INDEX_RANGES[getRiskIndex(points)];
  return (points - min + 0.5) / (max - min + 1);
}
