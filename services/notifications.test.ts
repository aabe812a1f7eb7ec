import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { ReminderNotification } from '@/types/notifications';

import { createNotificationService } from './notifications';

// The real module cannot load under the Android preset, which has no ExpoNotificationChannelManager.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date', MONTHLY: 'monthly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(Notifications);
const NOTIFICATION: ReminderNotification = {
  identifier: 'monthly_test-p1',
  title: 'Title',
  body: 'Body',
  target: { personId: 'p1', kind: 'monthly_test' },
  trigger: { type: 'monthly', day: 15, hour: 9, minute: 30 },
  fingerprint: 'abc',
  timeZone: 'Europe/London',
};
const DATA = { personId: 'p1', kind: 'monthly_test', fingerprint: 'abc', timeZone: 'Europe/London' };

function buildPermission(status: string, canAskAgain: boolean, granted = status === 'granted') {
  return { status, canAskAgain, granted } as Notifications.NotificationPermissionsStatus;
}

function buildRequest(data: Record<string, unknown>) {
  return { identifier: 'monthly_test-p1', content: { data } } as Notifications.NotificationRequest;
}

/** Like the native modules, keeps the response until it is cleared. */
function storeResponse(data: Record<string, unknown>) {
  const response = { notification: { request: buildRequest(data) } } as Notifications.NotificationResponse;
  expo.getLastNotificationResponse.mockReturnValue(response);
  expo.clearLastNotificationResponse.mockImplementation(() => expo.getLastNotificationResponse.mockReturnValue(null));
  return response;
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('permission', () => {
  it.each([
    ['granted', 'granted', buildPermission('granted', true)],
    ['iOS before its prompt', 'undetermined', buildPermission('undetermined', true)],
    ['Android 13 before its prompt', 'undetermined', buildPermission('denied', true)],
    ['a final refusal', 'denied', buildPermission('denied', false)],
    ['Android with notifications switched off', 'denied', buildPermission('denied', true, true)],
  ])('reports %s as %s', async (_description, expected, response) => {
    expo.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotificationService().getPermission()).toBe(expected);
  });

  it('is denied on Android while the channel is blocked', async () => {
    expo.getPermissionsAsync.mockResolvedValue(buildPermission('granted', true));
    const channel = { importance: Notifications.AndroidImportance.NONE } as Notifications.NotificationChannel;
    expo.setNotificationChannelAsync.mockResolvedValue(channel);

    expect(await createNotificationService().getPermission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
  });

  it('creates the channel, on Android only, before it asks for alerts and sound', async () => {
    let channelCallsAtPrompt;
    expo.getPermissionsAsync.mockResolvedValue(buildPermission('denied', true));
    expo.requestPermissionsAsync.mockImplementation(async () => {
      channelCallsAtPrompt = [...expo.setNotificationChannelAsync.mock.calls];
      return buildPermission('granted', true);
    });

    expect(await createNotificationService().requestPermission()).toBe('granted');
    expect(expo.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true, allowSound: true } });
    expect(channelCallsAtPrompt).toEqual(
      Platform.OS === 'android' ? [['reminders', { name: 'Reminders', importance: 5 }]] : [],
    );
  });

  it('does not ask after a final refusal', async () => {
    expo.getPermissionsAsync.mockResolvedValue(buildPermission('denied', false));

    expect(await createNotificationService().requestPermission()).toBe('denied');
    expect(expo.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('opens the system settings of the app', async () => {
    await createNotificationService().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('passes a typed monthly trigger with its channel', async () => {
    await createNotificationService().schedule(NOTIFICATION);

    expect(expo.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'monthly_test-p1',
      content: { title: 'Title', body: 'Body', sound: true, data: DATA },
      trigger: { type: 'monthly', day: 15, hour: 9, minute: 30, channelId: 'reminders' },
    });
  });

  it('passes a typed date trigger in epoch milliseconds', async () => {
    await createNotificationService().schedule({ ...NOTIFICATION, trigger: { type: 'date', epochMs: 1.8e12 } });

    expect(expo.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
      type: 'date',
      date: 1.8e12,
      channelId: 'reminders',
    });
  });

  it('reads the fingerprint and time zone of a pending notification', async () => {
    expo.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest(DATA)]);

    expect(await createNotificationService().listPending()).toEqual([
      { identifier: 'monthly_test-p1', fingerprint: 'abc', timeZone: 'Europe/London' },
    ]);
  });

  it('cancels the pending and the delivered notification', async () => {
    await createNotificationService().cancel('monthly_test-p1');

    expect(expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('monthly_test-p1');
    expect(expo.dismissNotificationAsync).toHaveBeenCalledWith('monthly_test-p1');
  });

  it('cancels all pending and delivered notifications', async () => {
    await createNotificationService().cancelAll();

    expect(expo.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(expo.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('lists a reminder silently while the app is open', async () => {
    createNotificationService();
    const [handler] = expo.setNotificationHandler.mock.calls[0];

    expect(await handler?.handleNotification({ date: 0, request: buildRequest(DATA) })).toEqual({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();

  function emitResponse(response: Notifications.NotificationResponse) {
    expo.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  }

  it('reports a tap while the app runs', () => {
    createNotificationService().subscribeToTaps(listener);

    emitResponse(storeResponse(DATA));

    expect(listener.mock.calls).toEqual([[{ personId: 'p1', kind: 'monthly_test' }]]);
  });

  it('reports the launching tap', () => {
    storeResponse(DATA);

    createNotificationService().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the launching tap once when it is also emitted', () => {
    const response = storeResponse(DATA);
    createNotificationService().subscribeToTaps(listener);

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a notification that is not a reminder', () => {
    storeResponse({ personId: 'p1', kind: 'other' });

    createNotificationService().subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its listener on unsubscribe', () => {
    const remove = jest.fn();
    expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    createNotificationService().subscribeToTaps(listener)();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
