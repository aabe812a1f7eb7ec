import * as fc from 'fast-check';

import { getLocalTime } from '@/lib/localTime';

import { formatCalendarDate, formatOrdinalDay, toEpochMs } from './calendar';

describe('toEpochMs', () => {
  it.each([
    ['in winter', 'Europe/London', 0, 15, 540, '2027-01-15T09:00:00.000Z'],
    ['on the day that summer time starts', 'Europe/London', 2, 28, 540, '2027-03-28T08:00:00.000Z'],
    ['with a 45-minute offset', 'Asia/Kathmandu', 0, 15, 540, '2027-01-15T03:15:00.000Z'],
    ['at midnight', 'Pacific/Auckland', 0, 15, 0, '2027-01-14T11:00:00.000Z'],
    ['that is skipped', 'America/New_York', 2, 14, 150, '2027-03-14T07:30:00.000Z'],
    ['that is repeated', 'America/New_York', 10, 7, 90, '2027-11-07T05:30:00.000Z'],
  ])('resolves a local time %s', (_description, timeZone, monthIndex, dayOfMonth, minuteOfDay, expected) => {
    const epochMs = toEpochMs({ year: 2027, monthIndex, dayOfMonth }, minuteOfDay, timeZone);

    expect(new Date(epochMs).toISOString()).toBe(expected);
  });

  it('gives 09:00 local time on any day of the year', () => {
    const timeZones = fc.constantFrom('Europe/London', 'America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Apia');
    fc.assert(
      fc.property(timeZones, fc.integer({ min: 1, max: 365 }), (timeZone, dayOfMonth) => {
        const epochMs = toEpochMs({ year: 2027, monthIndex: 0, dayOfMonth }, 540, timeZone);

        expect(getLocalTime(epochMs, timeZone).minuteOfDay).toBe(540);
      }),
      { seed: 1 },
    );
  });
});

it('formats a date whose month overflows into the next year', () => {
  expect(formatCalendarDate({ year: 2027, monthIndex: 12, dayOfMonth: 5 })).toBe('5 January 2028');
});

it('formats days as ordinals', () => {
  expect([1, 2, 3, 11, 22].map(formatOrdinalDay)).toEqual(['1st', '2nd', '3rd', '11th', '22nd']);
});
