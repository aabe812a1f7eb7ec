import type { RoundContext } from '@/types/exercise';

import type { Point, Size } from './geometry';
import { createTrailLayout } from './layout';

export type TrailPart = 'a' | 'b';

export const LABELS = {
  a: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12', '13', '14', '15'],
  b: ['1', 'A', '2', 'B', '3', 'C', '4', 'D', '5', 'E', '6', 'F', '7', 'G', '8', 'H'],
};
const PRACTICE_NODE_COUNTS = { a: 5, b: 6 };
export const TIMEOUTS_MS = { a: 150_000, b: 300_000 };

export interface TrailStimuli {
  part: TrailPart;
  seed: number;
  /** In visiting order. */
  labels: string[];
  isMirrored: boolean;
}

export interface TrailNode extends Point {
  label: string;
}

export function createTrailStimuli(
  part: TrailPart,
  { round, seed, dominantHand }: Pick<RoundContext, 'round' | 'seed' | 'dominantHand'>,
): TrailStimuli {
  const labels = round === 'practice' ? LABELS[part].slice(0, PRACTICE_NODE_COUNTS[part]) : LABELS[part];
  return { part, seed, labels, isMirrored: dominantHand === 'left' };
}

/** Positions depend on the board's size, which is known only once the view is measured. */
export function createTrailNodes({ seed, labels, isMirrored }: TrailStimuli, board: Size): TrailNode[] {
  return createTrailLayout({ nodeCount: labels.length, seed, ...board }).map(({ x, y }, index) => ({
    label: labels[index],
    x: isMirrored ? board.width - x : x,
    y,
  }));
}
