import type { Clock } from '@/types/services';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  // A new formatter asks the system each time; Hermes' Date keeps the previous time zone after a change.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
