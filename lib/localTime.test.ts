import { getLocalTime } from './localTime';

afterEach(() => jest.restoreAllMocks());

it('reads the calendar date and the time in the given zone', () => {
  expect(getLocalTime(Date.parse('2027-01-10T14:20:00Z'), 'Australia/Sydney')).toEqual({
    year: 2027,
    monthIndex: 0,
    dayOfMonth: 11,
    weekdayIndex: 0,
    minuteOfDay: 80,
  });
});

it.each([
  ['1/10/2027, 15:20', 920],
  ['1/10/2027, 24:20', 20],
  ['1/10/2027, 3:20\u202fPM', 920],
  ['1/10/2027, 12:20 PM', 740],
  ['1/10/2027, 12:20 AM', 20],
])('reads "%s" as minute %d of the day', (formatted, expectedMinute) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => formatted } as Intl.DateTimeFormat);

  expect(getLocalTime(0).minuteOfDay).toBe(expectedMinute);
});
