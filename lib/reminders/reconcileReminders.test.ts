import { buildPerson, buildRiskProfile, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { createFakeNotifications } from '@/test/fakes/fakeNotifications';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { ReminderSetting } from '@/types/records';

import { reconcileReminders, type ReminderDependencies } from './reconcileReminders';
import { loadReminderOverview } from './reminderOverview';

let notifications: ReturnType<typeof createFakeNotifications>;
let dependencies: ReminderDependencies;

beforeEach(async () => {
  notifications = createFakeNotifications();
  notifications.permission = 'granted';
  const clock = { getEpochMs: () => Date.parse(DEFAULT_TIMESTAMP), getUptimeMs: () => 0, getTimeZone: () => 'UTC' };
  dependencies = { repository: createInMemoryRepository(), notifications, clock };
  await addPersonWithReminder('p1');
});

function saveReminder(personId: string, overrides: Partial<ReminderSetting> = {}) {
  const setting = { personId, kind: 'monthly_test', enabled: true, dayOfMonth: 15, time: '09:00' } as const;
  return dependencies.repository.saveReminderSetting({ ...setting, ...overrides });
}

async function addPersonWithReminder(id: string, overrides?: Partial<ReminderSetting>) {
  await dependencies.repository.createPerson(buildPerson({ id }));
  await saveReminder(id, overrides);
}

async function listStoredIds() {
  return (await dependencies.repository.listReminderSettings()).map(({ notificationId }) => notificationId);
}

it('stores the id of a scheduled reminder', async () => {
  await reconcileReminders(dependencies);

  expect(await listStoredIds()).toEqual(['monthly_test-p1']);
});

it('leaves the same schedule and writes nothing on a second run', async () => {
  await reconcileReminders(dependencies);
  const firstSchedule = [...notifications.scheduled.values()];
  const writeId = jest.spyOn(dependencies.repository, 'setReminderNotificationId');

  await reconcileReminders(dependencies);

  expect([...notifications.scheduled.values()]).toEqual(firstSchedule);
  expect(writeId).not.toHaveBeenCalled();
});

it.each([
  ['the reminder is turned off', () => saveReminder('p1', { enabled: false })],
  ['the permission is withdrawn', () => (notifications.permission = 'denied')],
])('cancels the notification and clears its id when %s', async (_description, applyChange) => {
  await reconcileReminders(dependencies);
  await applyChange();

  await reconcileReminders(dependencies);

  expect(notifications.scheduled.size).toBe(0);
  expect(await listStoredIds()).toEqual([null]);
});

it('uses the new name after a rename', async () => {
  await reconcileReminders(dependencies);
  await dependencies.repository.updatePerson(buildPerson({ id: 'p1', name: 'Peggy' }));

  await reconcileReminders(dependencies);

  expect(notifications.scheduled.get('monthly_test-p1')?.title).toBe('Monthly reminder for Peggy');
});

it('tells two persons with one name apart by birth year', async () => {
  await dependencies.repository.createPerson(buildPerson({ name: 'Margaret', birthYear: 1931 }));

  await reconcileReminders(dependencies);

  expect(notifications.scheduled.get('monthly_test-p1')?.title).toMatch(/Margaret.*1958/);
});

it('counts the annual reminder from the latest profile', async () => {
  await saveReminder('p1', { kind: 'annual_profile' });
  await dependencies.repository.saveRiskProfile(buildRiskProfile({ personId: 'p1', savedAt: '2026-05-01T12:00:00Z' }));
  await dependencies.repository.saveRiskProfile(buildRiskProfile({ personId: 'p1', savedAt: '2026-09-01T12:00:00Z' }));

  await reconcileReminders(dependencies);

  expect(notifications.scheduled.get('annual_profile-p1')?.trigger).toEqual({
    type: 'date',
    epochMs: Date.parse('2027-09-01T09:00:00Z'),
  });
});

it('does not reschedule a reminder that is due', async () => {
  await reconcileReminders(dependencies);
  dependencies.clock.getEpochMs = () => Date.parse('2027-01-15T09:10:00Z');
  const schedule = jest.spyOn(notifications, 'schedule');

  await reconcileReminders(dependencies);

  expect(schedule).not.toHaveBeenCalled();
  expect(await listStoredIds()).toEqual(['monthly_test-p1']);
});

it('reports a refused reminder and still schedules the others', async () => {
  await addPersonWithReminder('p2');
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));

  const { failedIdentifiers } = await reconcileReminders(dependencies);

  expect(failedIdentifiers).toEqual(['monthly_test-p1']);
  expect(await listStoredIds()).toEqual([null, 'monthly_test-p2']);
});

it('reports a refused cancellation', async () => {
  await reconcileReminders(dependencies);
  await saveReminder('p1', { enabled: false });
  jest.spyOn(notifications, 'cancel').mockRejectedValueOnce(new Error('refused'));

  expect((await reconcileReminders(dependencies)).failedIdentifiers).toEqual(['monthly_test-p1']);
});

it('cancels nothing when the database cannot be read', async () => {
  await reconcileReminders(dependencies);
  jest.spyOn(dependencies.repository, 'listPersons').mockRejectedValueOnce(new Error('read failed'));

  await expect(reconcileReminders(dependencies)).rejects.toThrow('read failed');
  expect(notifications.scheduled.size).toBe(1);
});

it('runs again after a rejected run', async () => {
  jest.spyOn(notifications, 'listPending').mockRejectedValueOnce(new Error('list failed'));

  await Promise.allSettled([reconcileReminders(dependencies), reconcileReminders(dependencies)]);

  expect(notifications.scheduled.size).toBe(1);
});

it('ends with the latest settings when a slow run overlaps a change', async () => {
  const { schedule } = notifications;
  let secondRun: Promise<unknown> | undefined;
  jest.spyOn(notifications, 'schedule').mockImplementationOnce(async (notification) => {
    await saveReminder('p1', { enabled: false });
    secondRun = reconcileReminders(dependencies);
    await new Promise(setImmediate);
    return schedule(notification);
  });

  await reconcileReminders(dependencies);
  await secondRun;

  expect(notifications.scheduled.size).toBe(0);
});

describe('with 65 reminders', () => {
  beforeEach(async () => {
    for (let index = 0; index < 64; index++) await addPersonWithReminder(`other${index}`, { dayOfMonth: 12 });
  });

  it('schedules the 64 that are due first', async () => {
    await reconcileReminders(dependencies);

    expect(notifications.scheduled.size).toBe(64);
    expect(notifications.scheduled.has('monthly_test-p1')).toBe(false);
  });

  it('reports the last one as over the limit', async () => {
    expect((await loadReminderOverview(dependencies, 'p1')).monthly.status).toEqual({ type: 'over_limit' });
  });
});

it('shows the permission as denied for an enabled reminder while the system would ask again', async () => {
  notifications.permission = 'undetermined';

  expect((await loadReminderOverview(dependencies, 'p1')).permission).toBe('denied');
});
