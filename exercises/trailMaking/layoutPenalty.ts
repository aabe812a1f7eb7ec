import {
  computeCrossProduct,
  computeDistance,
  computePathLength,
  findNearestIndex,
  type Point,
  type Size,
} from './geometry';

/** The share of steps whose target is the nearest unvisited node. A narrow range keeps the difficulty equal. */
const NEAREST_STEP_SHARE = { min: 0.25, max: 0.45 };
/** A spiral turns the same way throughout. */
const MAX_SAME_TURN_RUN_LENGTH = 4;
/** A serpentine path mostly runs straight on. A turn is straight if it is under about 30°. */
const MAX_STRAIGHT_TURN_SHARE = 0.2;
const MAX_STRAIGHT_DETOUR_RATIO = 1.035;
const PROBE_FRACTIONS = [0.125, 0.375, 0.625, 0.875];
/** The largest distance from a probe point to a node, as a multiple of the side of one node's share of the board. */
const MAX_PROBE_DISTANCE_RATIO = 0.8;

/** Zero for a layout that needs visual search and fills the board. It grows with the distance from that. */
export function computeLayoutPenalty(path: readonly Point[], board: Size): number {
  return (
    computeSearchPenalty(path) +
    computeSpiralPenalty(path) +
    computeStraightnessPenalty(path) +
    computeCoveragePenalty(path, board)
  );
}

function computeSearchPenalty(path: readonly Point[]): number {
  const stepCount = path.length - 1;
  let nearestStepCount = 0;
  for (let index = 0; index < stepCount; index++) {
    if (findNearestIndex(path.slice(index + 1), path[index]) === 0) nearestStepCount++;
  }
  return Math.max(
    0,
    Math.ceil(NEAREST_STEP_SHARE.min * stepCount) - nearestStepCount,
    nearestStepCount - Math.floor(NEAREST_STEP_SHARE.max * stepCount),
  );
}

function computeSpiralPenalty(path: readonly Point[]): number {
  let penalty = 0;
  let runLength = 0;
  let previousTurn = 0;
  for (let index = 2; index < path.length; index++) {
    const turn = Math.sign(computeCrossProduct(path[index - 2], path[index - 1], path[index]));
    runLength = turn === previousTurn ? runLength + 1 : 1;
    previousTurn = turn;
    // Exactly collinear nodes are left over from the grid, and would hide a run.
    if (turn === 0 || runLength > MAX_SAME_TURN_RUN_LENGTH) penalty++;
  }
  return penalty;
}

function computeStraightnessPenalty(path: readonly Point[]): number {
  let straightTurnCount = 0;
  for (let index = 2; index < path.length; index++) {
    const detourLength = computePathLength(path.slice(index - 2, index + 1));
    if (detourLength < MAX_STRAIGHT_DETOUR_RATIO * computeDistance(path[index - 2], path[index])) straightTurnCount++;
  }
  return Math.max(0, straightTurnCount - Math.floor(MAX_STRAIGHT_TURN_SHARE * (path.length - 2)));
}

function computeCoveragePenalty(path: readonly Point[], { width, height }: Size): number {
  const maxDistance = MAX_PROBE_DISTANCE_RATIO * Math.sqrt((width * height) / path.length);
  let penalty = 0;
  for (const xFraction of PROBE_FRACTIONS) {
    for (const yFraction of PROBE_FRACTIONS) {
      const probe = { x: xFraction * width, y: yFraction * height };
      const distance = computeDistance(probe, path[findNearestIndex(path, probe)]);
      penalty += Math.max(0, distance / maxDistance - 1);
    }
  }
  return penalty;
}
