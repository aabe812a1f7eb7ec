import type { Point } from './radarGeometry';

/** Empty for fewer than 2 points. */
export function buildLinePath(points: readonly Point[]): string {
  return points.length < 2 ? '' : `M${points.map(({ x, y }) => formatPoint(x, y)).join('L')}`;
}

/** The region between the line and `bottom`. Empty for fewer than 2 points. */
export function buildAreaPath(points: readonly Point[], bottom: number): string {
  if (points.length < 2) return '';
  const lastPoint = points[points.length - 1];
  return `${buildLinePath(points)}L${formatPoint(lastPoint.x, bottom)}L${formatPoint(points[0].x, bottom)}Z`;
}

/** One path with a circle for each point, so that the number of SVG elements does not grow with the history. */
export function buildMarkersPath(points: readonly Point[], radius: number): string {
  const circle = `a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`;
  return points.map(({ x, y }) => `M${formatPoint(x - radius, y)}${circle}`).join('');
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
}
