import { screen } from '@testing-library/react-native';

import { StorageError } from '@/lib/db/storageError';
import { buildPerson, buildRiskProfile } from '@/test/builders/records';
import { pressButton, pressControl, typeText } from '@/test/support/actions';
import { backgroundApp, createOnboardedDevice, renderApp } from '@/test/support/renderApp';
import type { ReminderKind } from '@/types/records';

const WARNING_TEXT = 'Notifications off — enable in system settings';

let device: Awaited<ReturnType<typeof createOnboardedDevice>>;
let notifications: typeof device.services.notifications;

beforeEach(async () => {
  device = await createOnboardedDevice({ id: 'margaret' });
  notifications = device.services.notifications;
});

async function openReminders() {
  await renderApp(device.services);
  await pressButton('Settings');
  await pressButton(/^Reminders/);
}

async function storeReminder(personId: string, kind: ReminderKind) {
  notifications.permission = 'granted';
  await device.repository.saveReminderSetting({ personId, kind, enabled: true, dayOfMonth: 1, time: '09:00' });
}

function storeProfile(savedAt: string) {
  return device.repository.saveRiskProfile(buildRiskProfile({ personId: 'margaret', savedAt }));
}

it('says in Settings that the annual reminder needs a profile', async () => {
  await storeReminder('margaret', 'monthly_test');
  await storeReminder('margaret', 'annual_profile');
  await renderApp(device.services);

  await pressButton('Settings');

  expect(screen.getByText('Monthly for Margaret. The yearly one needs a risk profile.')).toBeOnTheScreen();
});

describe('the Reminders screen', () => {
  it('schedules the monthly reminder on the chosen day and time, and shows the next date', async () => {
    await openReminders();

    await pressControl('switch', 'Monthly test');
    await pressButton(/^Day/);
    await pressControl('radio', '21st');
    await typeText('Time of the monthly reminder', '18:30');

    const expectedTrigger = { type: 'monthly', day: 21, hour: 18, minute: 30 };
    expect(notifications.scheduled.get('monthly_test-margaret')?.trigger).toEqual(expectedTrigger);
    expect(screen.getByText('21 January 2027 at 18:30')).toBeOnTheScreen();
  });

  it('shows the annual reminder 365 days after the profile', async () => {
    await storeProfile('2026-06-01T15:00:00.000Z');
    await openReminders();

    await pressControl('switch', 'Yearly risk profile');

    expect(screen.getByText('1 June 2027 at 09:00')).toBeOnTheScreen();
  });

  it('schedules no annual reminder without a profile, and says why', async () => {
    await openReminders();

    await pressControl('switch', 'Yearly risk profile');

    expect(notifications.scheduled.size).toBe(0);
    expect(screen.getByText('No risk profile yet')).toBeOnTheScreen();
  });

  it('shows a scheduling failure, and schedules on a retry', async () => {
    const schedule = jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('refused'));
    await openReminders();
    await pressControl('switch', 'Monthly test');
    await pressButton('Close');
    expect(screen.getByText('This reminder is not set')).toBeOnTheScreen();

    schedule.mockRestore();
    await pressButton('Try again');

    expect(screen.getByText('1 February 2027 at 09:00')).toBeOnTheScreen();
  });

  it('turns the switch back when the change cannot be saved', async () => {
    jest.spyOn(device.repository, 'saveReminderSetting').mockRejectedValue(new StorageError('full', 'full'));
    await openReminders();

    await pressControl('switch', 'Monthly test');
    await pressButton('Cancel');

    expect(screen.getByRole('switch', { name: 'Monthly test' })).not.toBeChecked();
  });
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    notifications.permission = 'denied';
    await openReminders();
    await pressControl('switch', 'Monthly test');
  });

  it('acceptance check 8: shows the warning and stores no notification id', async () => {
    expect(screen.getByRole('switch', { name: 'Monthly test' })).toHaveTextContent(WARNING_TEXT, { exact: false });
    expect(await device.repository.listReminderSettings()).toMatchObject([{ enabled: true, notificationId: null }]);
    expect(notifications.scheduled.size).toBe(0);
  });

  it('opens the system settings', async () => {
    await pressButton('Open system settings');

    expect(notifications.systemSettingsOpenCount).toBe(1);
  });

  it('schedules the reminder at the next foreground after it is granted', async () => {
    notifications.permission = 'granted';

    await backgroundApp(device.services, 10_000);

    expect(await device.repository.listReminderSettings()).toMatchObject([{ notificationId: 'monthly_test-margaret' }]);
    expect(screen.queryByText(WARNING_TEXT)).toBeNull();
  });
});

describe('the schedule', () => {
  it('keeps the annual reminder at 09:00 after a change of time zone', async () => {
    await storeProfile('2026-06-01T15:00:00.000Z');
    await storeReminder('margaret', 'annual_profile');
    await renderApp(device.services);

    device.services.clock.getTimeZone.mockReturnValue('America/New_York');
    await backgroundApp(device.services, 10_000);

    const expectedTrigger = { type: 'date', epochMs: Date.parse('2027-06-01T09:00:00-04:00') };
    expect(notifications.scheduled.get('annual_profile-margaret')?.trigger).toEqual(expectedTrigger);
  });

  it('reports a failure on Home', async () => {
    await storeReminder('margaret', 'monthly_test');
    jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('refused'));

    await renderApp(device.services);

    expect(screen.getByRole('heading', { name: 'Reminders could not be updated' })).toBeOnTheScreen();
  });

  it('schedules nothing for an overdue annual reminder, and shows it on Home', async () => {
    await storeProfile('2025-12-01T15:00:00.000Z');
    await storeReminder('margaret', 'annual_profile');

    await renderApp(device.services);

    expect(notifications.scheduled.size).toBe(0);
    expect(screen.getByText('Time to refresh the risk profile')).toBeOnTheScreen();
  });

  it('cancels only the reminders of a deleted person', async () => {
    await device.repository.createPerson(buildPerson({ id: 'joseph', name: 'Joseph' }));
    await storeReminder('margaret', 'monthly_test');
    await storeReminder('joseph', 'monthly_test');
    await renderApp(device.services);
    expect(notifications.scheduled.size).toBe(2);

    await pressButton(/switch person/);
    await pressButton(/^Delete Joseph/);
    await typeText(/to confirm/, 'Joseph');
    await pressButton('Delete person');

    expect([...notifications.scheduled.keys()]).toEqual(['monthly_test-margaret']);
  });
});
