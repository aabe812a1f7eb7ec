import { DEFAULT_SETTINGS } from '@/constants/settings';
import { StorageError } from '@/lib/db/storageError';
import type { AppSettings } from '@/types/records';
import type { Repository } from '@/types/repository';

import { IMPLEMENTATIONS, PERSON, seedPersons } from './implementations';

const REMINDER = { personId: PERSON.id, kind: 'monthly_test', enabled: true, dayOfMonth: 5, time: '09:00' } as const;

describe.each(IMPLEMENTATIONS)('%s repository: settings', (_name, createRepository) => {
  let repository: Repository;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
  });

  it('starts with the default settings', async () => {
    expect(await (await createRepository()).getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  it('round-trips every setting', async () => {
    const settings: AppSettings = {
      disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
      activePersonId: PERSON.id,
      textSize: 'large',
      appearance: 'dark',
      seasons: 'southern',
      lastExportAt: '2026-02-01T00:00:00.000Z',
    };

    await repository.updateSettings(settings);

    expect(await repository.getSettings()).toEqual(settings);
  });

  it('merges concurrent updates of different settings', async () => {
    await Promise.all([
      repository.updateSettings({ textSize: 'large' }),
      repository.updateSettings({ appearance: 'dark' }),
    ]);

    expect(await repository.getSettings()).toMatchObject({ textSize: 'large', appearance: 'dark' });
  });

  it('resets a setting to null', async () => {
    await repository.updateSettings({ seasons: 'none' });

    await repository.updateSettings({ seasons: null });

    expect((await repository.getSettings()).seasons).toBeNull();
  });

  it('rejects an unknown active person', async () => {
    await expect(repository.updateSettings({ activePersonId: 'unknown' })).rejects.toThrow(StorageError);
  });

  it('stores one reminder setting for each kind', async () => {
    await repository.saveReminderSetting(REMINDER);
    await repository.saveReminderSetting({ ...REMINDER, kind: 'annual_profile' });

    expect(await repository.listReminderSettings()).toEqual([
      { ...REMINDER, notificationId: null },
      { ...REMINDER, kind: 'annual_profile', notificationId: null },
    ]);
  });

  it('keeps the notification id when a reminder setting is updated', async () => {
    const updatedReminder = { ...REMINDER, enabled: false, dayOfMonth: 28, time: '23:59' };
    await repository.saveReminderSetting(REMINDER);
    await repository.setReminderNotificationId(PERSON.id, 'monthly_test', 'scheduled');

    await repository.saveReminderSetting(updatedReminder);

    expect(await repository.listReminderSettings()).toEqual([{ ...updatedReminder, notificationId: 'scheduled' }]);
  });

  it('ignores the notification id of a reminder that has no setting', async () => {
    await repository.saveReminderSetting(REMINDER);

    await repository.setReminderNotificationId(PERSON.id, 'annual_profile', 'scheduled');

    expect(await repository.listReminderSettings()).toEqual([{ ...REMINDER, notificationId: null }]);
  });

  it('rejects a reminder setting of an unknown person', async () => {
    await expect(repository.saveReminderSetting({ ...REMINDER, personId: 'unknown' })).rejects.toThrow(StorageError);
  });
});
