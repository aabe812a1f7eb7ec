import type { SqlConnection } from '@/types/storage';

import { CREATE_SCHEMA } from './migrations/001CreateSchema';
import { StorageError } from './storageError';
import { runTransaction } from './transaction';

/** The migration at index n upgrades `user_version` n to n + 1. Append only: a released migration never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_SCHEMA];

export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  // Selecting from the pragma also parses the schema, which detects a damaged header or schema and a truncated file.
  const [{ storedVersion }] = await connection.getAllAsync<{ storedVersion: number }>(
    'SELECT user_version AS storedVersion FROM pragma_user_version',
    [],
  );
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new StorageError(
      'newer_version',
      `user_version ${storedVersion} is above the supported schema version ${migrations.length}`,
    );
  }

  await assertIntegrity(connection);
  await runTransaction(connection, async () => {
    for (const migration of migrations.slice(storedVersion)) {
      await connection.execAsync(migration);
    }
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Reads the whole file, so it runs before a migration and not on every launch. */
async function assertIntegrity(connection: SqlConnection): Promise<void> {
  const [{ quick_check: report }] = await connection.getAllAsync<{ quick_check: string }>('PRAGMA quick_check(1)', []);
  if (report !== 'ok') throw new StorageError('corrupt', `PRAGMA quick_check reported: ${report}`);
}
