import { areSegmentsCrossing, computeDistance, computeDistanceToSegment, type Point } from './geometry';

export const NODE_DIAMETER = 56;
export const NODE_RADIUS = NODE_DIAMETER / 2;
/** Between node centres. */
export const MIN_NODE_SPACING = 64;
/** From a node's centre to any line that does not end there. */
const MIN_LINE_CLEARANCE = NODE_RADIUS + 6;

export function isNodeSpaced(path: readonly Point[], nodeIndex: number, minSpacing: number): boolean {
  return path.every((other, index) => index === nodeIndex || computeDistance(path[nodeIndex], other) >= minSpacing);
}

export function isNodeClearOfLines(path: readonly Point[], nodeIndex: number): boolean {
  for (let endIndex = 1; endIndex < path.length; endIndex++) {
    if (isLineTooClose(path, endIndex, nodeIndex)) return false;
  }
  return true;
}

/** Checks the line that ends at `endIndex` against every node and line. True if there is no such line. */
export function isLineClear(path: readonly Point[], endIndex: number): boolean {
  if (endIndex < 1 || endIndex >= path.length) return true;
  for (let index = 0; index < path.length; index++) {
    if (isLineTooClose(path, endIndex, index)) return false;
    if (index > 0 && areSegmentsCrossing(path[endIndex - 1], path[endIndex], path[index - 1], path[index]))
      return false;
  }
  return true;
}

function isLineTooClose(path: readonly Point[], endIndex: number, nodeIndex: number): boolean {
  return (
    nodeIndex !== endIndex &&
    nodeIndex !== endIndex - 1 &&
    computeDistanceToSegment(path[nodeIndex], path[endIndex - 1], path[endIndex]) < MIN_LINE_CLEARANCE
  );
}
