import type { ReminderSetting } from '@/types/records';

/** Applies until a person's reminder is first saved. */
export const DEFAULT_REMINDER = { enabled: false, dayOfMonth: 1, time: '09:00' } satisfies Partial<ReminderSetting>;

/** The last day that every month has. */
export const MAX_REMINDER_DAY = 28;

/** iOS silently discards pending notifications beyond this count. */
export const MAX_PENDING_REMINDERS = 64;
