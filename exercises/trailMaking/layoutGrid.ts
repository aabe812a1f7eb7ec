import type { Point, Size } from './geometry';
import { MIN_NODE_SPACING, NODE_DIAMETER, NODE_RADIUS } from './layoutRules';

/** The side of the smallest board that holds 16 nodes, as a 4 × 4 grid. */
export const MIN_BOARD_SIDE = NODE_DIAMETER + 3 * MIN_NODE_SPACING;
/** The mean line length, as a multiple of `computeCellSide`. */
const LINE_LENGTH_RATIO = 1.45;

/** The side of a square with one node's share of the area that node centres can occupy. */
export function computeCellSide(nodeCount: number, { width, height }: Size): number {
  return Math.sqrt(((width - NODE_DIAMETER) * (height - NODE_DIAMETER)) / nodeCount);
}

/** A serpentine path over a grid, with its lanes along the board's long side. It satisfies every layout rule. */
export function createGridPath(nodeCount: number, board: Size): Point[] {
  const { width, height } = board;
  const laneCount = Math.ceil(Math.sqrt(nodeCount));
  const nodesPerLane = Math.ceil(nodeCount / laneCount);
  const shortSide = Math.min(width, height) - NODE_DIAMETER;
  const longSide = Math.max(width, height) - NODE_DIAMETER;
  const preferredLength = LINE_LENGTH_RATIO * computeCellSide(nodeCount, board) * (nodeCount - 1);

  const laneSpacing = shortSide / (laneCount - 1);
  const nodeSpacing = Math.min((preferredLength - shortSide) / (nodeCount - laneCount), longSide / (nodesPerLane - 1));
  if (!(Math.min(laneSpacing, nodeSpacing) >= MIN_NODE_SPACING)) {
    throw new RangeError(`Cannot lay out nodeCount ${nodeCount} on a board of width ${width} and height ${height}`);
  }

  const laneMargin = (longSide - nodeSpacing * (nodesPerLane - 1)) / 2;
  return Array.from({ length: nodeCount }, (_, index) => {
    const laneIndex = Math.floor(index / nodesPerLane);
    const indexInLane = laneIndex % 2 === 0 ? index % nodesPerLane : nodesPerLane - 1 - (index % nodesPerLane);
    const across = NODE_RADIUS + laneIndex * laneSpacing;
    const along = NODE_RADIUS + laneMargin + indexInLane * nodeSpacing;
    return width <= height ? { x: across, y: along } : { x: along, y: across };
  });
}
