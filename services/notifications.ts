import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { NOTIFICATION_TEXT } from '@/constants/text/reminders';
import type {
  NotificationPermission,
  NotificationService,
  ReminderTarget,
  ReminderTrigger,
} from '@/types/notifications';

const CHANNEL_ID = 'reminders';

export function createNotificationService(): NotificationService {
  // While the app is open, a reminder goes silently to the notification list: a banner could spoil a timed test.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      const permission = await getPermission();
      if (permission !== 'undetermined') return permission;
      const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === 'granted' ? 'granted' : 'denied';
    },
    openSystemSettings: () => Linking.openSettings(),
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content: { data } }) => ({
        identifier,
        fingerprint: String(data?.fingerprint),
        timeZone: String(data?.timeZone),
      }));
    },
    schedule: ({ identifier, title, body, target, trigger, fingerprint, timeZone }) =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { ...target, fingerprint, timeZone } },
        trigger: toTriggerInput(trigger),
      }),
    async cancel(identifier) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
      await Notifications.dismissNotificationAsync(identifier);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
}

/** Also creates the Android channel, which must exist before the prompt and before scheduling. */
async function getPermission(): Promise<NotificationPermission> {
  if (Platform.OS === 'android') {
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: NOTIFICATION_TEXT.channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    // An existing channel keeps the importance that the user gave it.
    if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  }
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13+ reports `denied` before its first prompt, and with `granted` true if notifications are switched off.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function toTriggerInput(trigger: ReminderTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, MONTHLY } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'date'
    ? { type: DATE, date: trigger.epochMs, channelId: CHANNEL_ID }
    : { ...trigger, type: MONTHLY, channelId: CHANNEL_ID };
}

function subscribeToTaps(listener: (target: ReminderTarget) => void): () => void {
  // Both platforms store a response before they emit it, and a launching tap can arrive both ways.
  function consumeLastResponse() {
    const { personId, kind } = Notifications.getLastNotificationResponse()?.notification.request.content.data ?? {};
    Notifications.clearLastNotificationResponse();
    if (typeof personId === 'string' && (kind === 'monthly_test' || kind === 'annual_profile')) {
      listener({ personId, kind });
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}
