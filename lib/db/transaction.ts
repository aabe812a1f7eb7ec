import type { SqlConnection } from '@/types/storage';

/**
 * Replaces expo-sqlite's wrappers: `withExclusiveTransactionAsync` uses a second connection without foreign keys, and
 * `withTransactionAsync` reports a failed ROLLBACK instead of the error that caused it.
 */
export async function runTransaction<Result>(connection: SqlConnection, task: () => Promise<Result>): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already, in which case ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
