import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFile, SqlConnection, SqlValue } from '@/types/storage';

export const CACHED_DATABASE_URI = 'file:///cache/fivefold.db';

const DEFAULT_MAX_PAGE_COUNT = 0xfffffffe;

export interface SqlJsDatabaseFile extends DatabaseFile {
  /** The committed bytes. Empty if the file does not exist. Throws during a transaction. */
  readBytes(): Uint8Array;
  /** Closes the open connection, if any, and replaces the file. */
  replaceBytes(bytes: Uint8Array): void;
  /** While true, a write that needs a new page fails with SQLite's own "database or disk is full". */
  setStorageFull(isFull: boolean): void;
  /** Runs `sql` on the open connection, bypassing the repository. */
  selectRows<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]): Row[];
}

/** Real SQLite on a file in memory. Opening it again ends the previous connection, as a killed process would. */
export function createSqlJsDatabaseFile(initialBytes: Uint8Array = new Uint8Array()): SqlJsDatabaseFile {
  let closedBytes = initialBytes;
  let openDatabase: Database | null = null;
  let isStorageFull = false;

  function readBytes() {
    return openDatabase && isReadable(openDatabase) ? openDatabase.export() : closedBytes.slice();
  }

  function closeDatabase() {
    if (!openDatabase) return;
    rollBackTransaction(openDatabase);
    closedBytes = readBytes();
    openDatabase.close();
    openDatabase = null;
  }

  function replaceBytes(bytes: Uint8Array) {
    closeDatabase();
    closedBytes = bytes;
  }

  function applyPageLimit() {
    // SQLite raises a limit below the current page count to that count.
    openDatabase?.exec(`PRAGMA max_page_count = ${isStorageFull ? 1 : DEFAULT_MAX_PAGE_COUNT}`);
  }

  function createConnection(database: Database): SqlConnection {
    return {
      execAsync: async (sql) => void database.exec(sql),
      runAsync: async (sql, parameters) => selectRows(database, sql, parameters),
      getAllAsync: async (sql, parameters) => selectRows(database, sql, parameters),
      async closeAsync() {
        if (database === openDatabase) closeDatabase();
      },
    };
  }

  return {
    async open() {
      const sqlJs = await initSqlJs();
      closeDatabase();
      openDatabase = new sqlJs.Database(closedBytes);
      if (isStorageFull) applyPageLimit();
      return createConnection(openDatabase);
    },
    async copyToCache() {
      assertClosed(openDatabase);
      return CACHED_DATABASE_URI;
    },
    async delete() {
      assertClosed(openDatabase);
      replaceBytes(new Uint8Array());
    },
    readBytes,
    replaceBytes,
    setStorageFull(isFull) {
      isStorageFull = isFull;
      applyPageLimit();
    },
    selectRows(sql, parameters = []) {
      if (!openDatabase) throw new Error('selectRows requires an open connection');
      return selectRows(openDatabase, sql, parameters);
    },
  };
}

function assertClosed(database: Database | null) {
  if (database) throw new Error('the connection must be closed before the file is copied or deleted');
}

function selectRows<Row>(database: Database, sql: string, parameters: SqlValue[]): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

function rollBackTransaction(database: Database) {
  // SAVEPOINT opens a transaction unless one is open already, so the ROLLBACK is valid in both cases.
  database.exec('SAVEPOINT closing; ROLLBACK');
}

/** sql.js exports through SQLite, which can neither export nor write to a file without a readable header and schema. */
function isReadable(database: Database): boolean {
  try {
    database.exec('SELECT 1 FROM sqlite_schema LIMIT 1');
    return true;
  } catch {
    return false;
  }
}
