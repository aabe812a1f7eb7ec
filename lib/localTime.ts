const MS_PER_DAY = 86_400_000;

export interface LocalTime {
  year: number;
  /** 0 for January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 for Monday. */
  weekdayIndex: number;
  minuteOfDay: number;
}

/**
 * `timeZone` defaults to the device's current one. Uses a new `Intl.DateTimeFormat`, because Hermes' `Date` keeps the
 * time zone that the process started in.
 */
export function getLocalTime(epochMs: number, timeZone?: string): LocalTime {
  const formatted = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  }).format(epochMs);
  // `formatToParts` differs between Hermes' platforms; the order of the numbers in en-US does not.
  const [month, dayOfMonth, year, hour, minute] = formatted.split(/\D+/).map(Number);
  // iOS can apply the user's 12-hour setting despite `hour12`, and some engines write the hour after midnight as 24.
  const hourOfDay = /[AP]M/i.test(formatted) ? (hour % 12) + (/PM/i.test(formatted) ? 12 : 0) : hour % 24;
  return {
    year,
    monthIndex: month - 1,
    dayOfMonth,
    weekdayIndex: (new Date(Date.UTC(year, month - 1, dayOfMonth)).getUTCDay() + 6) % 7,
    minuteOfDay: hourOfDay * 60 + minute,
  };
}

/** The day of the month `dayOffset` calendar days after `time`. */
export function getDayOfMonthAfter(time: LocalTime, dayOffset: number): number {
  return new Date(Date.UTC(time.year, time.monthIndex, time.dayOfMonth) + dayOffset * MS_PER_DAY).getUTCDate();
}
