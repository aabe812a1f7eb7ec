import { DEFAULT_SETTINGS } from '@/constants/settings';
import { collectSnapshot } from '@/lib/db/collectSnapshot';
import type { Database } from '@/lib/db/database';
import { selectRecords } from '@/lib/db/selectRecords';
import { StorageError } from '@/lib/db/storageError';
import type { Repository } from '@/types/repository';

import { createHistoryRepository } from './history';
import { createPersonRepository } from './persons';
import { createRiskProfileRepository } from './riskProfiles';
import { createScreeningRepository } from './screenings';
import { createSessionRepository } from './sessions';
import { createSettingsRepository, writeSettings } from './settings';

export function createRepository(database: Database): Repository {
  return {
    ...createPersonRepository(database),
    ...createSessionRepository(database),
    ...createHistoryRepository(database),
    ...createScreeningRepository(database),
    ...createRiskProfileRepository(database),
    ...createSettingsRepository(database),

    readSnapshot: () =>
      database.runTask(async (connection) => {
        const { snapshot, isComplete } = await collectSnapshot((source) =>
          selectRecords(connection, source, 'ORDER BY rowid'),
        );
        if (!isComplete) throw new StorageError('corrupt', 'a settings, domain score or trials row is missing');
        return snapshot;
      }),

    deleteAllRecords: () =>
      database.runErasure(async (connection) => {
        await connection.runAsync('DELETE FROM persons', []);
        await writeSettings(connection, DEFAULT_SETTINGS);
      }),
  };
}
