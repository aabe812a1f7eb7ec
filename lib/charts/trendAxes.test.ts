import { computeTimeTicks } from './timeAxis';
import { computeValueTicks, SCORE_SCALE } from './valueAxis';

const CHARACTER_CAPACITY = 30;

describe('computeTimeTicks', () => {
  it.each([
    ['one instant', '2027-01-10T09:00Z', '2027-01-10T09:00Z', ['10 Jan 2027']],
    ['one day', '2027-01-10T09:00Z', '2027-01-10T14:30Z', ['10 Jan, 09:00', '10 Jan, 14:30']],
    ['three days', '2027-01-07T09:00Z', '2027-01-10T09:00Z', ['8 Jan', '9 Jan', '10 Jan']],
    ['a month', '2026-12-10T09:00Z', '2027-01-10T09:00Z', ['11 Dec', '25 Dec', '8 Jan']],
    ['six months', '2026-07-10T09:00Z', '2027-01-10T09:00Z', ['Sep', 'Nov', '2027']],
    ['a year', '2026-01-10T09:00Z', '2027-01-10T09:00Z', ['Apr', 'Jul', 'Oct', '2027']],
    ['four years', '2023-01-10T09:00Z', '2027-01-10T09:00Z', ['2024', '2025', '2026', '2027']],
    ['decades', '2004-01-10T09:00Z', '2027-01-10T09:00Z', ['2005', '2010', '2015', '2020', '2025']],
    ['two centuries', '1827-01-10T09:00Z', '2027-01-10T09:00Z', ['Jan 1827', 'Jan 2027']],
  ])('labels %s', (_name, start, end, expectedLabels) => {
    const ticks = computeTimeTicks({ start: Date.parse(start), end: Date.parse(end) }, CHARACTER_CAPACITY);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });

  it.each([
    ['five months', '2026-07-13T09:00Z', '2026-12-13T09:00Z', ['Aug', 'Oct', 'Dec']],
    ['two years', '2025-01-13T09:00Z', '2026-12-13T09:00Z', ['Jul', '2026', 'Jul']],
    ['ten years', '2017-03-10T09:00Z', '2027-01-10T09:00Z', ['2019', '2022', '2025']],
  ])('keeps 3 ticks for %s on a narrow axis', (_name, start, end, expectedLabels) => {
    const ticks = computeTimeTicks({ start: Date.parse(start), end: Date.parse(end) }, 21);

    expect(ticks.map(({ label }) => label)).toEqual(expectedLabels);
  });
});

describe('computeValueTicks', () => {
  it('shows the whole scale for values that barely differ', () => {
    expect(computeValueTicks([80, 81], SCORE_SCALE)).toEqual([50, 75, 100]);
  });

  it('extends the scale by whole steps to cover a low value', () => {
    expect(computeValueTicks([49.9], SCORE_SCALE)).toEqual([25, 50, 75, 100]);
  });

  it('doubles the step to cover an outlier with at most 6 ticks', () => {
    expect(computeValueTicks([3000], { min: 200, max: 500, step: 100 })).toEqual([0, 800, 1600, 2400, 3200]);
  });
});
