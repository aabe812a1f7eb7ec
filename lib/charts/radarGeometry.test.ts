import { computeRadarPoints, formatPoints } from './radarGeometry';

const FRAME = { center: { x: 100, y: 100 }, radius: 80 };
const SCORES = { memory: 100, attention: 50, planning: 0, orientation: 100, emotions: 100 };

it('puts a memory score of 100 one radius above the centre', () => {
  expect(computeRadarPoints(FRAME, SCORES)[0]).toEqual({ x: 100, y: 20 });
});

it('puts an attention score of 50 half a radius along the axis at 72 degrees', () => {
  expect(formatPoints([computeRadarPoints(FRAME, SCORES)[1]])).toBe('138.0,87.6');
});

it('puts a score of 0 at the centre', () => {
  expect(computeRadarPoints(FRAME, SCORES)[2]).toEqual({ x: 100, y: 100 });
});
