/** The pickers run in UTC, because Hermes' `Date` and the system can disagree about the local time zone. */
export const PICKER_TIME_ZONE = 'UTC';

/** `time` is `HH:mm`. */
export function toPickerDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00.000Z`);
}

export function formatPickerDate(date: Date): string {
  return date.toISOString().slice(11, 16);
}
