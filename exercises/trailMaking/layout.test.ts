import * as fc from 'fast-check';

import {
  areSegmentsCrossing,
  computeCrossProduct,
  computeDistance,
  computeDistanceToSegment,
  computePathLength,
  findNearestIndex,
  type Point,
  type Size,
} from './geometry';
import { createTrailLayout } from './layout';

const SEED_COUNT = 1000;

function listSegments(path: Point[]) {
  return path.slice(1).map((end, index) => ({ start: path[index], end }));
}

function isOnBoard(path: Point[], { width, height }: Size) {
  return path.every(({ x, y }) => x >= 28 && x <= width - 28 && y >= 28 && y <= height - 28);
}

function isSpaced(path: Point[]) {
  return path.every((node, index) => path.slice(index + 1).every((other) => computeDistance(node, other) >= 64));
}

function hasCrossing(path: Point[]) {
  const segments = listSegments(path);
  return segments.some((first) =>
    segments.some((second) => areSegmentsCrossing(first.start, first.end, second.start, second.end)),
  );
}

function hasLineUnderNode(path: Point[]) {
  return listSegments(path).some(({ start, end }) =>
    path.some((node) => node !== start && node !== end && computeDistanceToSegment(node, start, end) < 32),
  );
}

function countNearestSteps(path: Point[]) {
  return path.slice(0, -1).filter((node, index) => findNearestIndex(path.slice(index + 1), node) === 0).length;
}

/** One letter a turn: L for left, R for right. */
function formatTurns(path: Point[]) {
  return path
    .slice(2)
    .map((node, index) => (computeCrossProduct(path[index], path[index + 1], node) < 0 ? 'L' : 'R'))
    .join('');
}

function countOccupiedQuadrants(path: Point[], { width, height }: Size) {
  return new Set(path.map(({ x, y }) => `${x < width / 2},${y < height / 2}`)).size;
}

describe.each([
  { nodeCount: 15, width: 280, height: 400 },
  { nodeCount: 16, width: 280, height: 400 },
  { nodeCount: 15, width: 520, height: 1200 },
  { nodeCount: 16, width: 520, height: 1200 },
])('createTrailLayout with $nodeCount nodes on $width × $height, over 1,000 seeds', (options) => {
  let layouts: Point[][];

  beforeAll(() => {
    layouts = Array.from({ length: SEED_COUNT }, (_, seed) => createTrailLayout({ ...options, seed }));
  });

  function findSeeds(predicate: (path: Point[]) => boolean) {
    return layouts.flatMap((path, seed) => (predicate(path) ? [seed] : []));
  }

  it('places every node', () => {
    expect(findSeeds((path) => path.length !== options.nodeCount)).toEqual([]);
  });

  it('keeps 56 pt nodes fully on the board', () => {
    expect(findSeeds((path) => !isOnBoard(path, options))).toEqual([]);
  });

  it('keeps nodes at least 64 pt apart', () => {
    expect(findSeeds((path) => !isSpaced(path))).toEqual([]);
  });

  it('never crosses its own path', () => {
    expect(findSeeds(hasCrossing)).toEqual([]);
  });

  it('never runs a line under another node', () => {
    expect(findSeeds(hasLineUnderNode)).toEqual([]);
  });

  it('keeps all path lengths within 5% of each other', () => {
    const lengths = layouts.map(computePathLength);

    expect(Math.max(...lengths) / Math.min(...lengths)).toBeLessThanOrEqual(1.05);
  });

  it('leads to the nearest unvisited node in at most half of the steps', () => {
    expect(findSeeds((path) => countNearestSteps(path) > (options.nodeCount - 1) / 2)).toEqual([]);
  });

  it('never spirals', () => {
    expect(findSeeds((path) => /L{6}|R{6}/.test(formatTurns(path)))).toEqual([]);
  });

  it('uses every quadrant of the board', () => {
    expect(findSeeds((path) => countOccupiedQuadrants(path, options) < 4)).toEqual([]);
  });

  it('starts in any quadrant', () => {
    const startNodes = layouts.map((path) => path[0]);

    expect(countOccupiedQuadrants(startNodes, options)).toBe(4);
  });

  it('gives each seed its own layout', () => {
    expect(new Set(layouts.map((path) => JSON.stringify(path))).size).toBe(SEED_COUNT);
  });
});

describe('createTrailLayout', () => {
  it('gives a valid practice or scored layout on a board of any size and shape', () => {
    const arbitraryOptions = fc.record({
      nodeCount: fc.constantFrom(5, 6, 15, 16),
      seed: fc.nat(),
      width: fc.integer({ min: 248, max: 800 }),
      height: fc.integer({ min: 248, max: 1300 }),
    });

    fc.assert(
      fc.property(arbitraryOptions, (options) => {
        const path = createTrailLayout(options);

        return isOnBoard(path, options) && isSpaced(path) && !hasCrossing(path) && !hasLineUnderNode(path);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('gives the same layout for the same seed', () => {
    const options = { nodeCount: 15, seed: 7, width: 320, height: 500 };

    expect(createTrailLayout(options)).toEqual(createTrailLayout(options));
  });

  it('rejects a board that cannot hold the nodes', () => {
    expect(() => createTrailLayout({ nodeCount: 16, seed: 1, width: 200, height: 200 })).toThrow(
      'Cannot lay out nodeCount 16 on a board of width 200 and height 200',
    );
  });
});
