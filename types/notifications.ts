import type { ReminderKind } from './records';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderTarget {
  personId: string;
  kind: ReminderKind;
}

export type ReminderTrigger =
  { type: 'monthly'; day: number; hour: number; minute: number } | { type: 'date'; epochMs: number };

export interface ReminderNotification {
  /** Stable for a person and kind. Scheduling an existing identifier replaces that notification. */
  identifier: string;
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
  listScheduledIdentifiers(): Promise<string[]>;
  /** Returns the notification's id. */
  schedule(notification: ReminderNotification): Promise<string>;
  cancel(identifier: string): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}
