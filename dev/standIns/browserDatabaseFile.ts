import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from '@/types/storage';

import { createDownloadUri } from './browserFiles';

export function createBrowserDatabaseFile(fileName: string): DatabaseFile {
  return {
    open: () => openDatabaseAsync(fileName),
    delete: () => deleteDatabaseAsync(fileName),
    async copyToCache() {
      const database = await openDatabaseAsync(fileName);
      const bytes = await database.serializeAsync();
      await database.closeAsync();
      return createDownloadUri(new File([Uint8Array.from(bytes)], fileName));
    },
  };
}
