export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function computeDistance(first: Point, second: Point): number {
  const deltaX = second.x - first.x;
  const deltaY = second.y - first.y;
  return (deltaX * deltaX + deltaY * deltaY) ** 0.5;
}

export function computePathLength(path: readonly Point[]): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += computeDistance(path[index - 1], path[index]);
  }
  return length;
}

export function computeDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const lengthSquared = deltaX * deltaX + deltaY * deltaY;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  if (projection <= 0) return computeDistance(point, start);
  if (projection >= lengthSquared) return computeDistance(point, end);
  const crossProduct = computeCrossProduct(start, end, point);
  return ((crossProduct * crossProduct) / lengthSquared) ** 0.5;
}

/** False for segments that only share an end point. */
export function areSegmentsCrossing(firstStart: Point, firstEnd: Point, secondStart: Point, secondEnd: Point): boolean {
  return (
    computeCrossProduct(firstStart, firstEnd, secondStart) * computeCrossProduct(firstStart, firstEnd, secondEnd) < 0 &&
    computeCrossProduct(secondStart, secondEnd, firstStart) * computeCrossProduct(secondStart, secondEnd, firstEnd) < 0
  );
}

/** The sign tells on which side of the line from `start` to `end` the point lies. */
export function computeCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Returns the index of the first of `points` that is nearest to `origin`. */
export function findNearestIndex(points: readonly Point[], origin: Point): number {
  let nearestIndex = 0;
  let nearestDistance = Infinity;
  for (let index = 0; index < points.length; index++) {
    const distance = computeDistance(origin, points[index]);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
