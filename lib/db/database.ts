import type { DatabaseFile, SqlConnection } from '@/types/storage';

import { migrateDatabase } from './migrateDatabase';
import { toStorageError } from './storageError';
import { runTransaction } from './transaction';

const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA cell_size_check = ON';

type SqlTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** One connection behind one queue. Tasks run in call order, never overlap, and reject with a `StorageError`. */
export interface Database {
  /** For reads, and for writes of a single statement, which SQLite makes atomic. */
  runTask<Result>(task: SqlTask<Result>): Promise<Result>;
  runTransaction<Result>(task: SqlTask<Result>): Promise<Result>;
  /** Like `runTransaction`, and then rebuilds the file so that no fragment of a deleted row remains in it. */
  runErasure(task: SqlTask<void>): Promise<void>;
  /** Closes the connection before `task`. The next SQL task opens a new one. */
  runWhileClosed<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Replaces the current connection, if any, with a new one on the migrated file. */
  open(): Promise<void>;
}

export function createDatabase(file: DatabaseFile): Database {
  let currentConnection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task).catch((error: unknown) => Promise.reject(toStorageError(error)));
    queueTail = result.catch(() => undefined);
    return result;
  }

  function runTask<Result>(task: SqlTask<Result>): Promise<Result> {
    return enqueueTask(async () => {
      currentConnection ??= await openConnection(file);
      return task(currentConnection);
    });
  }

  function runWhileClosed<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      const connection = currentConnection;
      currentConnection = null;
      await connection?.closeAsync();
      return task();
    });
  }

  return {
    runTask,
    runTransaction: (task) => runTask((connection) => runTransaction(connection, () => task(connection))),
    runErasure: (task) =>
      runTask(async (connection) => {
        await runTransaction(connection, () => task(connection));
        // secure_delete misses the stale copies that b-tree balancing leaves in a page. VACUUM needs free storage,
        // and its failure must not report the committed deletion as failed.
        await connection.execAsync('VACUUM').catch(() => undefined);
      }),
    runWhileClosed,
    open: () =>
      runWhileClosed(async () => {
        currentConnection = await openConnection(file);
      }),
  };
}

async function openConnection(file: DatabaseFile): Promise<SqlConnection> {
  const connection = await file.open();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    // The caller needs the kind of the original error, even if closing fails too.
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}
