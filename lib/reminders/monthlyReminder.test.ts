import { formatCalendarDate } from './calendar';
import { getNextMonthlyDate } from './monthlyReminder';

it.each([
  ['before the day', '2027-01-10T12:00:00Z', 'UTC', '15 January 2027'],
  ['a minute before the time', '2027-01-15T08:59:00Z', 'UTC', '15 January 2027'],
  ['at the time', '2027-01-15T09:00:00Z', 'UTC', '15 February 2027'],
  ['on the 31st', '2027-01-31T12:00:00Z', 'UTC', '15 February 2027'],
  ['in late December', '2027-12-20T12:00:00Z', 'UTC', '15 January 2028'],
  ['where the time has already passed', '2027-01-15T01:00:00Z', 'Asia/Tokyo', '15 February 2027'],
])('finds the next 15th at 09:00 %s', (_description, now, timeZone, expected) => {
  const date = getNextMonthlyDate({ dayOfMonth: 15, time: '09:00' }, Date.parse(now), timeZone);

  expect(formatCalendarDate(date)).toBe(expected);
});
