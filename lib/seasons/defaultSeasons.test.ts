import { getDefaultSeasons } from './defaultSeasons';

describe('getDefaultSeasons', () => {
  it.each([
    ['Europe/London', 'northern'],
    ['Pacific/Honolulu', 'northern'],
    ['Australia/Sydney', 'southern'],
    ['America/Sao_Paulo', 'southern'],
    ['Asia/Singapore', 'none'],
    ['Australia/Darwin', 'none'],
  ])('maps %s to %s by latitude', (timeZone, expectedSeasons) => {
    expect(getDefaultSeasons(timeZone)).toBe(expectedSeasons);
  });

  it.each([
    ['Atlantic/Cape_Verde', 'none'],
    ['Pacific/Saipan', 'northern'],
  ])('maps %s, next to the 15° limit, to %s', (timeZone, expectedSeasons) => {
    expect(getDefaultSeasons(timeZone)).toBe(expectedSeasons);
  });

  it.each([
    ['Asia/Calcutta', 'northern'],
    ['Asia/Saigon', 'none'],
    ['America/Buenos_Aires', 'southern'],
    ['America/Coral_Harbour', 'northern'],
  ])('maps the older name %s to %s', (timeZone, expectedSeasons) => {
    expect(getDefaultSeasons(timeZone)).toBe(expectedSeasons);
  });

  it('defaults to northern for a time zone without a location', () => {
    expect(getDefaultSeasons('UTC')).toBe('northern');
  });
});
