import { areSegmentsCrossing, computeDistanceToSegment, computePathLength, findNearestIndex } from './geometry';

function createPoint(x: number, y: number) {
  return { x, y };
}

const START = createPoint(0, 0);
const END = createPoint(10, 0);

describe('computeDistanceToSegment', () => {
  it.each([
    ['beside the segment', createPoint(5, -3), 3],
    ['before its start', createPoint(-3, 4), 5],
    ['beyond its end', createPoint(13, 4), 5],
    ['on it', createPoint(7, 0), 0],
  ])('measures a point %s', (_, point, distance) => {
    expect(computeDistanceToSegment(point, START, END)).toBe(distance);
  });
});

describe('areSegmentsCrossing', () => {
  it.each([
    ['crosses', createPoint(5, -5), createPoint(5, 5), true],
    ['stops short', createPoint(5, 1), createPoint(5, 5), false],
    ['passes beyond the end', createPoint(12, -5), createPoint(12, 5), false],
    ['shares an end point', END, createPoint(5, 5), false],
  ])('classifies a segment that %s', (_, otherStart, otherEnd, isCrossing) => {
    expect(areSegmentsCrossing(START, END, otherStart, otherEnd)).toBe(isCrossing);
  });
});

describe('computePathLength', () => {
  it('adds the segment lengths', () => {
    expect(computePathLength([START, END, createPoint(13, 4)])).toBe(15);
  });
});

describe('findNearestIndex', () => {
  it('returns the index of the nearest point', () => {
    expect(findNearestIndex([START, END], createPoint(6, 2))).toBe(1);
  });
});
