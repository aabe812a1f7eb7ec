import { createStorageService } from '@/lib/db/storageService';
import { buildPerson } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import type { Repository } from '@/types/repository';
import type { DatabaseFile, SqlValue } from '@/types/storage';

export const PERSON_ID = 'margaret';
export const FULL_ERROR_MESSAGE = 'database or disk is full';

const DAY_MS = 24 * 60 * 60 * 1000;

export interface Statement {
  sql: string;
  parameters: SqlValue[];
}

/** Called in place of each statement. `execute` runs the statement on the real connection. */
export type StatementInterceptor = <Result>(statement: Statement, execute: () => Promise<Result>) => Promise<Result>;

export function interceptStatements(file: DatabaseFile, intercept: StatementInterceptor): DatabaseFile {
  return {
    ...file,
    async open() {
      const connection = await file.open();
      return {
        execAsync: (sql) => intercept({ sql, parameters: [] }, () => connection.execAsync(sql)),
        runAsync: (sql, parameters) => intercept({ sql, parameters }, () => connection.runAsync(sql, parameters)),
        getAllAsync: (sql, parameters) => intercept({ sql, parameters }, () => connection.getAllAsync(sql, parameters)),
        closeAsync: connection.closeAsync,
      };
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

/** Opens the real storage service on sql.js, with `bytes` as its file. */
export async function openTestDatabase(bytes?: Uint8Array) {
  const file = createSqlJsDatabaseFile(bytes);
  let statements: (Statement & { rowCount: number })[] = [];
  let failureIndex: number | null = null;
  const storage = createStorageService(
    interceptStatements(file, async (statement, execute) => {
      const entry = { ...statement, rowCount: 0 };
      if (statements.push(entry) - 1 === failureIndex) throw new Error(FULL_ERROR_MESSAGE);
      const result = await execute();
      if (Array.isArray(result)) entry.rowCount = result.length;
      return result;
    }),
  );

  return {
    file,
    storage,
    repository: await storage.openRepository(),
    /** Returns the statements that `task` runs, each with the number of rows that it returned. */
    async recordStatements(task: () => Promise<unknown>) {
      statements = [];
      await task();
      return [...statements];
    },
    /** Makes one statement fail: the next one for `index` 0. */
    failStatement(index: number) {
      statements = [];
      failureIndex = index;
    },
  };
}

/** Creates the person `PERSON_ID` with one completed session every `intervalDays`, and returns the session ids. */
export async function seedHistory(
  repository: Repository,
  options: { sessionCount: number; intervalDays?: number; trialsJson?: string },
): Promise<string[]> {
  const { sessionCount, intervalDays = 31, trialsJson } = options;
  await repository.createPerson(buildPerson({ id: PERSON_ID }));
  const sessionIds = [];
  for (let index = 0; index < sessionCount; index++) {
    const completedAt = new Date(Date.UTC(2020, 0, 1) + index * intervalDays * DAY_MS).toISOString();
    sessionIds.push(await saveCompletedSession(repository, { personId: PERSON_ID, completedAt, trialsJson }));
  }
  return sessionIds;
}
