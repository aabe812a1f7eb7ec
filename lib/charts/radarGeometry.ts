import { DOMAINS } from '@/constants/tests';
import type { DomainScores } from '@/types/records';

export interface Point {
  x: number;
  y: number;
}

export interface RadarFrame {
  center: Point;
  /** The distance of a score of 100 from `center`. */
  radius: number;
}

export const RADAR_RING_SCORES = [25, 50, 75, 100];

/** One vertex for each domain, in `DOMAINS` order, clockwise from the top. */
export function computeRadarPoints(frame: RadarFrame, scores: DomainScores): Point[] {
  return DOMAINS.map((domain, axisIndex) => computeAxisPoint(frame, axisIndex, scores[domain]));
}

/** The regular pentagon on which every domain has `score`. */
export function computeRingPoints(frame: RadarFrame, score: number): Point[] {
  return DOMAINS.map((_domain, axisIndex) => computeAxisPoint(frame, axisIndex, score));
}

/** Formats the `points` attribute of an SVG polygon. */
export function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

function computeAxisPoint({ center, radius }: RadarFrame, axisIndex: number, score: number): Point {
  const angle = (2 * Math.PI * axisIndex) / DOMAINS.length;
  const distance = (radius * score) / 100;
  return { x: center.x + distance * Math.sin(angle), y: center.y - distance * Math.cos(angle) };
}
