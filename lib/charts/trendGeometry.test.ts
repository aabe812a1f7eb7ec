import * as fc from 'fast-check';

import { computeTrendGeometry, findNearestPointIndex, type TrendOptions, type TrendSample } from './trendGeometry';
import { computeMedianLine, thinPoints } from './trendThinning';
import { SCORE_SCALE } from './valueAxis';

const DAY_MS = 86_400_000;
const START_EPOCH_MS = Date.parse('2026-01-01T09:00Z');
/** Gives a plot from x = 43 to 343 and from y = 14 to 114. */
const OPTIONS: TrendOptions = { width: 357, height: 145, fontSize: 15, scale: SCORE_SCALE, baseline: null };
const PROPERTY_OPTIONS = { seed: 4104, numRuns: 200 };

function buildSample(dayOffset: number, value = 75, isHollow = false): TrendSample {
  return { epochMs: START_EPOCH_MS + dayOffset * DAY_MS, value, isHollow };
}

function countMarkers(path: string): number {
  return path.split('M').length - 1;
}

describe('computeTrendGeometry', () => {
  it('draws no line and no time ticks without samples', () => {
    expect(computeTrendGeometry([], OPTIONS)).toMatchObject({ points: [], timeTicks: [], linePath: '', areaPath: '' });
  });

  it('centres a single sample', () => {
    expect(computeTrendGeometry([buildSample(0)], OPTIONS).points).toEqual([{ x: 193, y: 64, sampleIndex: 0 }]);
  });

  it('spaces samples by elapsed time', () => {
    const samples = [buildSample(0, 50), buildSample(100, 100), buildSample(1000, 75)];

    expect(computeTrendGeometry(samples, OPTIONS).linePath).toBe('M43,114L73,14L343,64');
  });

  it('closes the area along the bottom of the plot', () => {
    expect(computeTrendGeometry([buildSample(0), buildSample(1)], OPTIONS).areaPath).toBe(
      'M43,64L343,64L343,114L43,114Z',
    );
  });

  it('orders points by time after the clock was set back', () => {
    const { points } = computeTrendGeometry([buildSample(0), buildSample(60), buildSample(30)], OPTIONS);

    expect(points.map(({ sampleIndex }) => sampleIndex)).toEqual([0, 2, 1]);
  });

  it('extends the value axis to include the baseline', () => {
    expect(computeTrendGeometry([buildSample(0, 90)], { ...OPTIONS, baseline: 25 }).baselineY).toBe(114);
  });

  it('separates hollow markers from filled markers', () => {
    const geometry = computeTrendGeometry([buildSample(0), buildSample(1, 75, true), buildSample(2)], OPTIONS);

    expect([geometry.filledMarkersPath, geometry.hollowMarkersPath].map(countMarkers)).toEqual([2, 1]);
  });

  it('draws 1,200 equal samples with one marker for each 4 pt', () => {
    const samples = Array.from({ length: 1200 }, (_sample, index) => buildSample(index * 7));

    expect(countMarkers(computeTrendGeometry(samples, OPTIONS).filledMarkersPath)).toBe(76);
  });
});

describe('properties of computeTrendGeometry', () => {
  const samplesArbitrary = fc.constantFrom(0.5, 3, 20, 90, 400, 2000, 20_000).chain((dayCount) =>
    fc.array(
      fc
        .tuple(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: 0, max: 100 }))
        .map(([permille, value]) => buildSample((dayCount * permille) / 1000, value)),
      { minLength: 1, maxLength: 80, size: 'max' },
    ),
  );
  const geometryArbitrary = fc
    .tuple(samplesArbitrary, fc.integer({ min: 280, max: 700 }))
    .map(([samples, width]) => computeTrendGeometry(samples, { ...OPTIONS, width }));

  it('keeps every point inside the plot', () => {
    const property = fc.property(geometryArbitrary, ({ plot, points }) =>
      points.every(({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never overlaps two time labels', () => {
    const characterWidth = 8.7;
    const property = fc.property(geometryArbitrary, ({ timeTicks }) =>
      timeTicks.slice(1).every((tick, index) => {
        const previousTick = timeTicks[index];
        return tick.x - previousTick.x >= ((tick.label.length + previousTick.label.length) * characterWidth) / 2;
      }),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('findNearestPointIndex', () => {
  it('selects by date when the touch is far below the line', () => {
    const points = [
      { x: 0, y: 10 },
      { x: 40, y: 40 },
    ];

    expect(findNearestPointIndex(points, { x: 5, y: 150 })).toBe(0);
  });

  it('selects by value between two points of one day', () => {
    const points = [
      { x: 50, y: 20 },
      { x: 50, y: 80 },
    ];

    expect(findNearestPointIndex(points, { x: 52, y: 25 })).toBe(0);
  });

  it('returns -1 without points', () => {
    expect(findNearestPointIndex([], { x: 0, y: 0 })).toBe(-1);
  });
});

describe('thinning', () => {
  const coordinate = fc.integer({ min: 0, max: 40 });
  const pointsArbitrary = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, size: 'large' });

  it('keeps the highest and the lowest value', () => {
    const getExtent = (points: { y: number }[]) =>
      [Math.min, Math.max].map((pick) => pick(...points.map(({ y }) => y)));
    const property = fc.property(pointsArbitrary, (points) => {
      expect(getExtent(thinPoints(points, 4))).toEqual(getExtent(points));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps a point within one cell of every dropped point', () => {
    const property = fc.property(pointsArbitrary, (points) => {
      const keptPoints = thinPoints(points, 4);
      return points.every(({ x, y }) =>
        keptPoints.some((kept) => Math.abs(kept.x - x) < 4 && Math.abs(kept.y - y) < 4),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('does not let one outlier move the median line', () => {
    const points = [20, 90, 20].map((y, x) => ({ x, y }));

    expect(computeMedianLine(points, 16).map(({ y }) => y)).toEqual([20]);
  });

  it('extends the median line from the first point to the last', () => {
    const points = [0, 10, 20, 30, 40, 50].map((x) => ({ x, y: 20 }));

    expect(computeMedianLine(points, 16).map(({ x }) => x)).toEqual([0, 25, 50]);
  });
});
