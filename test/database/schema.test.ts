import { readFileSync } from 'node:fs';
import path from 'node:path';

import { migrateDatabase, MIGRATIONS } from '@/lib/db/migrateDatabase';
import { createStorageService } from '@/lib/db/storageService';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { createSqlJsDatabaseFile, type SqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';

import version1Snapshot from './fixtures/version1.json';
import { openTestDatabase, PERSON_ID, seedHistory } from './testDatabase';

const VERSION_1_DUMP = readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8');

async function createDatabaseBytes(sql: string): Promise<Uint8Array> {
  const file = createSqlJsDatabaseFile();
  await (await file.open()).execAsync(sql);
  return file.readBytes();
}

function selectSchema(file: SqlJsDatabaseFile) {
  return file.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

function selectVersion(file: SqlJsDatabaseFile) {
  return file.selectRows('PRAGMA user_version')[0].user_version;
}

describe('the version 1 fixture', () => {
  const openFixture = async () => openTestDatabase(await createDatabaseBytes(VERSION_1_DUMP));

  it('opens with every record intact', async () => {
    const { repository } = await openFixture();

    expect(await repository.readSnapshot()).toEqual(version1Snapshot);
  });

  it('has the same schema as a new database once it is opened', async () => {
    expect(selectSchema((await openFixture()).file)).toEqual(selectSchema((await openTestDatabase()).file));
  });

  it('continues its history with a new session', async () => {
    const { repository } = await openFixture();

    const sessionId = await saveCompletedSession(repository, { personId: 'margaret', score: 50 });

    expect(await repository.getSession(sessionId)).toMatchObject({ completionOrder: 4, status: 'attention' });
  });
});

describe('migrateDatabase', () => {
  const ADD_COLUMN = 'ALTER TABLE persons ADD COLUMN nickname TEXT';

  it('applies only the pending migrations, in order', async () => {
    const { file } = await openTestDatabase(await createDatabaseBytes(VERSION_1_DUMP));

    await migrateDatabase(await file.open(), [...MIGRATIONS, ADD_COLUMN, "UPDATE persons SET nickname = 'set'"]);

    expect(file.selectRows('SELECT DISTINCT nickname FROM persons')).toEqual([{ nickname: 'set' }]);
    expect(selectVersion(file)).toBe(MIGRATIONS.length + 2);
  });

  it('rolls back every pending migration if one fails', async () => {
    const { file } = await openTestDatabase();
    const schema = selectSchema(file);

    await expect(migrateDatabase(await file.open(), [...MIGRATIONS, ADD_COLUMN, 'INVALID'])).rejects.toThrow('syntax');

    expect(selectSchema(file)).toEqual(schema);
    expect(selectVersion(file)).toBe(MIGRATIONS.length);
  });

  it('rejects a newer schema version and leaves the file unchanged', async () => {
    const bytes = await createDatabaseBytes(`${VERSION_1_DUMP} PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    const file = createSqlJsDatabaseFile(bytes);

    await expect(createStorageService(file).openRepository()).rejects.toMatchObject({ kind: 'newer_version' });
    expect(Buffer.compare(file.readBytes(), bytes)).toBe(0);
  });

  it('creates the schema on a retry after a first launch with full storage', async () => {
    const file = createSqlJsDatabaseFile();
    const storage = createStorageService(file);
    file.setStorageFull(true);
    await expect(storage.openRepository()).rejects.toMatchObject({ kind: 'full' });
    file.setStorageFull(false);

    await storage.openRepository();

    expect(selectVersion(file)).toBe(MIGRATIONS.length);
  });
});

describe('the schema', () => {
  let file: SqlJsDatabaseFile;

  beforeEach(async () => {
    const database = await openTestDatabase();
    await seedHistory(database.repository, { sessionCount: 0 });
    await saveAllRecordTypes(database.repository, PERSON_ID);
    file = database.file;
  });

  it.each([
    "persons SET name = ''",
    "sessions SET state = 'unknown' WHERE state = 'in_progress'",
    "sessions SET state = 'completed' WHERE state = 'in_progress'",
    "sessions SET status = NULL WHERE state = 'completed'",
    'test_results SET errors = -1',
    'domain_scores SET score = 101',
    `screenings SET answers_json = '["yes"]'`,
    'risk_profiles SET education_years = 31',
    'risk_profiles SET sleep_hours = 24.5',
    'reminder_settings SET day_of_month = 29',
    "reminder_settings SET time = '24:00'",
  ])('rejects UPDATE %s', (assignment) => {
    expect(() => file.selectRows(`UPDATE ${assignment}`)).toThrow('CHECK constraint failed');
  });

  it('accepts the key of a new exercise', () => {
    const insertedRows = file.selectRows(
      `INSERT INTO test_results
       SELECT 'new', id, 'new_exercise', 'memory', 1, 'count', 0, 50, NULL, started_at FROM sessions LIMIT 1
       RETURNING test_key`,
    );

    expect(insertedRows).toEqual([{ test_key: 'new_exercise' }]);
  });
});
