import { computeRingPoints, type Point, type RadarFrame } from './radarGeometry';

export interface RadarLabel extends Point {
  anchor: 'start' | 'middle' | 'end';
}

/** Offsets of each label's baseline from its vertex, for 15 pt text, in `DOMAINS` order. */
const LABEL_OFFSETS: RadarLabel[] = [
  { x: 0, y: -12, anchor: 'middle' },
  { x: 8, y: 1, anchor: 'start' },
  { x: 12, y: 23, anchor: 'middle' },
  { x: -12, y: 23, anchor: 'middle' },
  { x: -8, y: 1, anchor: 'end' },
];

export function computeRadarLabels(frame: RadarFrame): RadarLabel[] {
  return computeRingPoints(frame, 100).map((vertex, index) => {
    const { x, y, anchor } = LABEL_OFFSETS[index];
    return { x: vertex.x + x, y: vertex.y + y, anchor };
  });
}

/** The largest radar whose labels fit in `width`, and the height that it needs. */
export function fitRadarFrame(width: number): RadarFrame & { height: number } {
  const sideLabelWidth = 74;
  const labelHeight = 28;
  const radius = Math.min(130, (width / 2 - sideLabelWidth) / Math.sin((2 * Math.PI) / 5));
  const center = { x: width / 2, y: labelHeight + radius };
  return { center, radius, height: center.y + radius * Math.cos(Math.PI / 5) + labelHeight };
}
