import type {
  NotificationPermission,
  NotificationService,
  ReminderNotification,
  ReminderTarget,
} from '@/types/notifications';

export interface FakeNotifications extends NotificationService {
  /** Assign it to simulate a change in the system's settings. */
  permission: NotificationPermission;
  readonly scheduled: Map<string, ReminderNotification>;
  systemSettingsOpenCount: number;
  /** Without a subscriber, the tap is held until there is one, as after a cold start. */
  tapNotification(target: ReminderTarget): void;
}

/** `promptAnswer` is the user's answer to the system prompt. */
export function createFakeNotifications(promptAnswer: 'granted' | 'denied' = 'granted'): FakeNotifications {
  let tapListener: ((target: ReminderTarget) => void) | null = null;
  let launchTarget: ReminderTarget | null = null;

  const fake: FakeNotifications = {
    permission: 'undetermined',
    scheduled: new Map(),
    systemSettingsOpenCount: 0,
    getPermission: async () => fake.permission,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = promptAnswer;
      return fake.permission;
    },
    async openSystemSettings() {
      fake.systemSettingsOpenCount += 1;
    },
    listPending: async () => [...fake.scheduled.values()],
    async schedule(notification) {
      fake.scheduled.set(notification.identifier, notification);
      return notification.identifier;
    },
    async cancel(identifier) {
      fake.scheduled.delete(identifier);
    },
    cancelAll: async () => fake.scheduled.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTarget !== null) listener(launchTarget);
      launchTarget = null;
      return () => {
        tapListener = null;
      };
    },
    tapNotification(target) {
      if (tapListener === null) launchTarget = target;
      else tapListener(target);
    },
  };
  return fake;
}
