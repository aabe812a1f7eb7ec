import { clampValue } from '@/lib/statistics';

import type { Point } from './radarGeometry';
import { computeTimeTicks, type TimeRange } from './timeAxis';
import { buildAreaPath, buildLinePath, buildMarkersPath } from './trendPaths';
import { computeMedianLine, thinPoints } from './trendThinning';
import { computeValueTicks, type ValueScale } from './valueAxis';

/** The mean width of a label's character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** Keeps the largest marker inside the drawing and clear of the labels. */
const PLOT_INSET = 14;
const MEDIAN_COLUMN_WIDTH = 16;
const THINNING_CELL_SIZE = 4;
/** The mean horizontal distances between samples below which markers shrink, and below which the chart is dense. */
const CROWDED_SPACING = 14;
const DENSE_SPACING = 6;

export interface TrendSample {
  epochMs: number;
  value: number;
  /** Selects the marker: for scores, hollow is a Quick package and filled is a Standard one. */
  isHollow: boolean;
}

export interface TrendOptions {
  width: number;
  height: number;
  /** Of the axis labels, for which the plot leaves room. */
  fontSize: number;
  scale: ValueScale;
  baseline: number | null;
}

export interface TrendPoint extends Point {
  /** The index in `samples`. */
  sampleIndex: number;
}

/** `x` and `y` are the label's anchor on its text baseline. */
export interface AxisLabel extends Point {
  label: string;
}

export interface TrendGeometry {
  plot: { left: number; top: number; right: number; bottom: number };
  /** Every sample, in time order. */
  points: TrendPoint[];
  /** Labels are end-anchored. `gridY` is the position of the grid line. */
  valueTicks: (AxisLabel & { gridY: number })[];
  /** Labels are middle-anchored. `tickX` is the position of the instant. */
  timeTicks: (AxisLabel & { tickX: number })[];
  baselineY: number | null;
  /** If true, the line follows local medians, and markers that would cover each other are drawn once. */
  isDense: boolean;
  linePath: string;
  areaPath: string;
  filledMarkersPath: string;
  hollowMarkersPath: string;
  markerRadius: number;
}

/** Lays out a line chart on a linear time axis. `samples` may be in any order, as after the clock was set back. */
export function computeTrendGeometry(samples: readonly TrendSample[], options: TrendOptions): TrendGeometry {
  const { width, height, fontSize, scale, baseline } = options;
  const characterWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const values = samples.map(({ value }) => value);
  const tickValues = computeValueTicks(baseline === null ? values : [...values, baseline], scale);
  const maxValue = tickValues[tickValues.length - 1];
  const valueLabelWidth = Math.ceil(String(maxValue).length * characterWidth) + 2;
  const plot = {
    left: valueLabelWidth + PLOT_INSET,
    top: PLOT_INSET,
    right: width - PLOT_INSET,
    bottom: height - PLOT_INSET - fontSize - 2,
  };
  const plotWidth = plot.right - plot.left;

  const timeRange = getTimeRange(samples);
  const toX = createLinearScale(timeRange.start, timeRange.end, plot.left, plot.right);
  const toY = createLinearScale(tickValues[0], maxValue, plot.bottom, plot.top);
  const points = samples
    .map(({ epochMs, value }, sampleIndex) => ({ x: toX(epochMs), y: toY(value), sampleIndex }))
    .sort((first, second) => first.x - second.x || first.sampleIndex - second.sampleIndex);
  const timeTicks = samples.length === 0 ? [] : computeTimeTicks(timeRange, plotWidth / characterWidth);

  return {
    plot,
    points,
    valueTicks: tickValues.map((value) => ({
      label: String(value),
      x: valueLabelWidth,
      y: toY(value) + fontSize / 3,
      gridY: toY(value),
    })),
    timeTicks: timeTicks.map(({ epochMs, label }) => {
      const halfWidth = (label.length * characterWidth) / 2;
      const tickX = toX(epochMs);
      return { label, x: clampValue(tickX, halfWidth, width - halfWidth), y: height - fontSize / 3, tickX };
    }),
    baselineY: baseline === null ? null : toY(baseline),
    ...buildSeriesPaths(samples, points, plot),
  };
}

/** The index in `points` of the point nearest to `target`, or -1 if there is none. A tie goes to the later point. */
export function findNearestPointIndex(points: readonly Point[], target: Point): number {
  // A touch far above or below the line still means "this date", so vertical distance has less weight.
  const verticalWeight = 0.25;
  const distances = points.map(({ x, y }) => Math.hypot(x - target.x, (y - target.y) * verticalWeight));
  return distances.lastIndexOf(distances.reduce((min, distance) => Math.min(min, distance), Infinity));
}

function buildSeriesPaths(samples: readonly TrendSample[], points: TrendPoint[], plot: TrendGeometry['plot']) {
  const spacing = (plot.right - plot.left) / points.length;
  const isDense = spacing < DENSE_SPACING;
  const linePoints = isDense ? computeMedianLine(points, MEDIAN_COLUMN_WIDTH) : points;
  const markerPoints = isDense ? thinPoints(points, THINNING_CELL_SIZE) : points;
  const markerRadius = getMarkerRadius(spacing);
  const filledPoints = markerPoints.filter(({ sampleIndex }) => !samples[sampleIndex].isHollow);
  const hollowPoints = markerPoints.filter(({ sampleIndex }) => samples[sampleIndex].isHollow);

  return {
    isDense,
    linePath: buildLinePath(linePoints),
    areaPath: buildAreaPath(linePoints, plot.bottom),
    filledMarkersPath: buildMarkersPath(filledPoints, markerRadius),
    hollowMarkersPath: buildMarkersPath(hollowPoints, markerRadius),
    markerRadius,
  };
}

function getMarkerRadius(spacing: number): number {
  if (spacing < DENSE_SPACING) return 2;
  return spacing < CROWDED_SPACING ? 3.5 : 4.5;
}

function getTimeRange(samples: readonly TrendSample[]): TimeRange {
  return {
    start: samples.reduce((min, { epochMs }) => Math.min(min, epochMs), Infinity),
    end: samples.reduce((max, { epochMs }) => Math.max(max, epochMs), -Infinity),
  };
}

/** A domain of zero length maps to the middle of the output range. */
function createLinearScale(domainStart: number, domainEnd: number, outputStart: number, outputEnd: number) {
  return (value: number) => {
    const fraction = domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return outputStart + fraction * (outputEnd - outputStart);
  };
}
