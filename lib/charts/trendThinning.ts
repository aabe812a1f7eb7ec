import { computeMean, computeMedian } from '@/lib/statistics';

import type { Point } from './radarGeometry';

/** Keeps the highest point, the lowest point, and one point of each other occupied `cellSize` square, in input order. */
export function thinPoints<Item extends Point>(points: readonly Item[], cellSize: number): Item[] {
  if (points.length === 0) return [];
  const highest = points.reduce((best, point) => (point.y < best.y ? point : best));
  const lowest = points.reduce((best, point) => (point.y > best.y ? point : best));
  const getCellKey = ({ x, y }: Point) => `${Math.floor(x / cellSize)},${Math.floor(y / cellSize)}`;
  const occupiedCells = new Set([highest, lowest].map(getCellKey));

  return points.filter((point) => {
    if (point === highest || point === lowest) return true;
    const cellKey = getCellKey(point);
    if (occupiedCells.has(cellKey)) return false;
    occupiedCells.add(cellKey);
    return true;
  });
}

/** One point, at the median `y`, for each run of `points` narrower than `columnWidth`. `points` ascend in `x`. */
export function computeMedianLine(points: readonly Point[], columnWidth: number): Point[] {
  const columns: Point[][] = [];
  for (const point of points) {
    const column = columns.at(-1);
    if (column && point.x - column[0].x < columnWidth) column.push(point);
    else columns.push([point]);
  }
  return columns.map((column, columnIndex) => {
    const y = computeMedian(column.map((point) => point.y));
    // The outer columns are placed at the outer points, so that the line spans them all.
    if (columnIndex === 0) return { x: column[0].x, y };
    if (columnIndex === columns.length - 1) return { x: column[column.length - 1].x, y };
    return { x: computeMean(column.map((point) => point.x)), y };
  });
}
