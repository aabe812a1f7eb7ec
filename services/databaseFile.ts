import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/types/storage';

import { prepareExportFile } from './files';

const DATABASE_NAME = 'fivefold.db';

export const databaseFile: DatabaseFile = {
  open: () => openDatabaseAsync(DATABASE_NAME),
  async copyToCache() {
    const copy = prepareExportFile(DATABASE_NAME);
    // expo-sqlite's default directory. Its own `defaultDatabaseDirectory` is a bare path, and File requires a URI.
    await new File(Paths.document, 'SQLite', DATABASE_NAME).copy(copy, { overwrite: true });
    return copy.uri;
  },
  delete: () => deleteDatabaseAsync(DATABASE_NAME),
};
