import type { Database } from '@/lib/db/database';
import { insertRow } from '@/lib/db/insertRow';
import { APP_SETTINGS, REMINDER_SETTINGS } from '@/lib/db/recordSources';
import { selectRecord, selectRecords } from '@/lib/db/selectRecords';
import { StorageError } from '@/lib/db/storageError';
import type { AppSettings } from '@/types/records';
import type { SettingsRepository } from '@/types/repository';
import type { SqlConnection } from '@/types/storage';

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    getSettings: () => database.runTask(selectSettings),

    updateSettings: (changes) =>
      database.runTask(async (connection) =>
        writeSettings(connection, { ...(await selectSettings(connection)), ...changes }),
      ),

    listReminderSettings: () =>
      database.runTask((connection) => selectRecords(connection, REMINDER_SETTINGS, 'ORDER BY rowid')),

    saveReminderSetting: ({ personId, kind, enabled, dayOfMonth, time }) =>
      database.runTask((connection) =>
        insertRow(
          connection,
          'reminder_settings',
          { person_id: personId, kind, enabled, day_of_month: dayOfMonth, time },
          `ON CONFLICT (person_id, kind) DO UPDATE
           SET enabled = excluded.enabled, day_of_month = excluded.day_of_month, time = excluded.time`,
        ),
      ),

    setReminderNotificationId: (personId, kind, notificationId) =>
      database.runTask(async (connection) => {
        await connection.runAsync('UPDATE reminder_settings SET notification_id = ? WHERE person_id = ? AND kind = ?', [
          notificationId,
          personId,
          kind,
        ]);
      }),
  };
}

export async function writeSettings(connection: SqlConnection, settings: AppSettings): Promise<void> {
  await connection.runAsync(
    `UPDATE app_settings SET disclaimer_accepted_at = ?, active_person_id = ?, text_size = ?, appearance = ?,
       seasons = ?, last_export_at = ?`,
    [
      settings.disclaimerAcceptedAt,
      settings.activePersonId,
      settings.textSize,
      settings.appearance,
      settings.seasons,
      settings.lastExportAt,
    ],
  );
}

async function selectSettings(connection: SqlConnection): Promise<AppSettings> {
  const settings = await selectRecord(connection, APP_SETTINGS, 'WHERE id = 1');
  if (!settings) throw new StorageError('corrupt', 'table app_settings has no row');
  return settings;
}
