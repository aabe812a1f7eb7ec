import type { DatabaseFile, StorageService } from '@/types/storage';

import { createDatabase } from './database';
import { createRepository } from './repository/createRepository';
import { salvageRecords } from './salvageRecords';

export function createStorageService(file: DatabaseFile): StorageService {
  const database = createDatabase(file);
  return {
    async openRepository() {
      await database.open();
      return createRepository(database);
    },
    salvageRecords: () => database.runWhileClosed(() => salvageRecords(file)),
    copyDatabaseFile: () => database.runWhileClosed(() => file.copyToCache()),
    deleteDatabaseFile: () => database.runWhileClosed(() => file.delete()),
  };
}
