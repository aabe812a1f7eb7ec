import { getProfileDueDate, isProfileOverdue } from './annualReminder';
import { formatCalendarDate } from './calendar';

const SAVED_AT = '2026-01-10T15:00:00.000Z';

it('is not overdue in the last minute before the due date', () => {
  expect(isProfileOverdue(SAVED_AT, Date.parse('2027-01-09T23:59:00Z'))).toBe(false);
});

it('is overdue from the start of the due date', () => {
  expect(isProfileOverdue(SAVED_AT, Date.parse('2027-01-10T00:00:00Z'))).toBe(true);
});

it('is not overdue when the clock is set back before the save', () => {
  expect(isProfileOverdue(SAVED_AT, Date.parse('2020-01-10T00:00:00Z'))).toBe(false);
});

it('counts 365 days across a leap day', () => {
  expect(formatCalendarDate(getProfileDueDate('2027-06-01T12:00:00.000Z'))).toBe('31 May 2028');
});

it('counts from the local date of the save', () => {
  expect(formatCalendarDate(getProfileDueDate(SAVED_AT, 'Pacific/Auckland'))).toBe('11 January 2027');
});
