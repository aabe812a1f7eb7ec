import type { ReminderKind } from './records';

/** `undetermined`: not granted, and the system would still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderTarget {
  personId: string;
  kind: ReminderKind;
}

export type ReminderTrigger =
  { type: 'monthly'; day: number; hour: number; minute: number } | { type: 'date'; epochMs: number };

/** What the system's list of pending notifications reports about a reminder. */
export interface PendingReminder {
  /** Stable for a person and kind. Scheduling an existing identifier replaces that notification. */
  identifier: string;
  /** Equal for two notifications that were built from the same records. */
  fingerprint: string;
  /** The device's time zone when the notification was scheduled. */
  timeZone: string;
}

export interface ReminderNotification extends PendingReminder {
  title: string;
  body: string;
  target: ReminderTarget;
  trigger: ReminderTrigger;
}

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  listPending(): Promise<PendingReminder[]>;
  /** Returns the notification's id. */
  schedule(notification: ReminderNotification): Promise<string>;
  /** Also removes a delivered notification, since it shows a person's name. */
  cancel(identifier: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}
