import { createRandom } from '@/lib/random';

import { computeDistance, computePathLength, type Point, type Size } from './geometry';
import { computeCellSide, createGridPath } from './layoutGrid';
import { mutatePath } from './layoutMutations';
import { computeLayoutPenalty } from './layoutPenalty';
import { MIN_NODE_SPACING } from './layoutRules';

/** Keeps any two paths on one board within 5% of each other. */
const LENGTH_TOLERANCE = 0.024;
const SPACING_RATIO = 0.85;
const MIXING_STEP_COUNT = 1000;
const MAX_REFINING_STEP_COUNT = 4000;

interface TrailLayoutOptions extends Size {
  nodeCount: number;
  seed: number;
}

/**
 * Returns node centres in points, in visiting order.
 *
 * The search starts from a valid grid path, whose length is the target for that board, and accepts only mutations that
 * keep it valid. So the result is valid whenever the search stops, and the step count is bounded.
 */
export function createTrailLayout({ nodeCount, seed, width, height }: TrailLayoutOptions): Point[] {
  const board = { width, height };
  const random = createRandom(seed);
  let path = createGridPath(nodeCount, board);
  const targetLength = computePathLength(path);
  const context = { ...board, minSpacing: computeMinSpacing(path, board), random };

  function proposePath(): Point[] | null {
    const mutated = mutatePath(path, context);
    return mutated && Math.abs(computePathLength(mutated) / targetLength - 1) <= LENGTH_TOLERANCE ? mutated : null;
  }

  for (let step = 0; step < MIXING_STEP_COUNT; step++) {
    path = proposePath() ?? path;
  }

  let penalty = computeLayoutPenalty(path, board);
  for (let step = 0; step < MAX_REFINING_STEP_COUNT && penalty > 0; step++) {
    const candidate = proposePath();
    if (candidate === null) continue;
    const candidatePenalty = computeLayoutPenalty(candidate, board);
    if (candidatePenalty <= penalty) {
      path = candidate;
      penalty = candidatePenalty;
    }
  }

  // The random flip removes the grid's bias towards a start at the top.
  return random.nextFloat() < 0.5 ? path : path.map(({ x, y }) => ({ x, y: height - y }));
}

/** Grows with the board, to spread the nodes evenly, and stays below the grid's spacing, so that they can move. */
function computeMinSpacing(gridPath: Point[], board: Size): number {
  const lineLengths = gridPath.slice(1).map((node, previousIndex) => computeDistance(gridPath[previousIndex], node));
  return Math.max(MIN_NODE_SPACING, SPACING_RATIO * Math.min(computeCellSide(gridPath.length, board), ...lineLengths));
}
