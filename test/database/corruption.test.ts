import { migrateDatabase, MIGRATIONS } from '@/lib/db/migrateDatabase';
import { createStorageService } from '@/lib/db/storageService';
import { CACHED_DATABASE_URI, createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import type { RecordSnapshot } from '@/types/repository';

import { openTestDatabase, PERSON_ID, seedHistory } from './testDatabase';

const PAGE_SIZE = 4096;
const TABLE_LEAF_PAGE_TYPE = 0x0d;

let intactBytes: Uint8Array;
let intactSnapshot: RecordSnapshot;
let rootPageIndexByTable: Record<string, number>;

beforeAll(async () => {
  const { repository, file } = await openTestDatabase();
  await seedHistory(repository, { sessionCount: 60, trialsJson: JSON.stringify('trial'.repeat(40)) });
  intactSnapshot = await repository.readSnapshot();
  intactBytes = file.readBytes();
  const tables = file.selectRows('SELECT name, rootpage - 1 AS pageIndex FROM sqlite_schema');
  rootPageIndexByTable = Object.fromEntries(tables.map(({ name, pageIndex }) => [name, pageIndex]));
});

function createStorage(bytes: Uint8Array) {
  const file = createSqlJsDatabaseFile(bytes);
  return { file, storage: createStorageService(file) };
}

function getPage(bytes: Uint8Array, pageIndex: number): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset + pageIndex * PAGE_SIZE, PAGE_SIZE);
}

function corruptPages(pageIndices: number[]): Uint8Array {
  const bytes = Uint8Array.from(intactBytes);
  for (const pageIndex of pageIndices) getPage(bytes, pageIndex).fill(0xff);
  return bytes;
}

/** The leaf pages of test_results in file order, each with the ids of the results that it holds. */
function listResultPages() {
  return Array.from({ length: intactBytes.length / PAGE_SIZE }, (_, pageIndex) => {
    const page = getPage(intactBytes, pageIndex);
    const results = intactSnapshot.testResults.filter(({ id, sessionId }) => page.includes(id + sessionId));
    return { pageIndex, isLeaf: page[0] === TABLE_LEAF_PAGE_TYPE, resultIds: results.map(({ id }) => id) };
  }).filter(({ isLeaf, resultIds }) => isLeaf && resultIds.length > 0);
}

describe.each([
  ['a file that is not a database', () => new TextEncoder().encode('not a database '.repeat(500))],
  ['a damaged first page', () => corruptPages([0])],
  ['a damaged schema', () => Uint8Array.from(intactBytes).fill(0xff, 100, PAGE_SIZE)],
  ['a truncated file', () => intactBytes.slice(0, 50 * PAGE_SIZE + 100)],
])('opening %s', (_description, createBytes) => {
  it('rejects as corrupt and leaves the file unchanged', async () => {
    const { storage, file } = createStorage(createBytes());

    await expect(storage.openRepository()).rejects.toMatchObject({ name: 'StorageError', kind: 'corrupt' });
    expect(Buffer.compare(file.readBytes(), createBytes())).toBe(0);
  });

  it('runs only the connection pragmas and the version query', async () => {
    const { storage, file, recordStatements } = await openTestDatabase();
    file.replaceBytes(createBytes());

    const statements = await recordStatements(() => expect(storage.openRepository()).rejects.toThrow());

    expect(statements.map(({ sql }) => sql.split(' ', 2).join(' '))).toEqual([
      'PRAGMA foreign_keys',
      'SELECT user_version',
    ]);
  });

  it('still allows a copy of the raw file', async () => {
    const { storage } = createStorage(createBytes());
    await expect(storage.openRepository()).rejects.toThrow();

    expect(await storage.copyDatabaseFile()).toBe(CACHED_DATABASE_URI);
  });

  it('starts with an empty database after the file is deleted', async () => {
    const { storage } = createStorage(createBytes());
    await expect(storage.openRepository()).rejects.toThrow();

    await storage.deleteDatabaseFile();

    expect(await (await storage.openRepository()).listPersons()).toEqual([]);
  });
});

describe('a damaged table page', () => {
  it.each(['sessions', 'domain_scores'])('in %s is reported by the query that reads it', async (table) => {
    const { repository } = await openTestDatabase(corruptPages([rootPageIndexByTable[table]]));

    await expect(repository.getLatestCompletedSession(PERSON_ID)).rejects.toMatchObject({ kind: 'corrupt' });
  });

  it('fails a write that reads it and leaves the file unchanged', async () => {
    const bytes = corruptPages([rootPageIndexByTable.test_results]);
    const { repository, file } = await openTestDatabase(bytes);

    await expect(repository.deletePerson(PERSON_ID)).rejects.toMatchObject({ kind: 'corrupt' });
    expect(Buffer.compare(file.readBytes(), bytes)).toBe(0);
  });

  it('fails a snapshot', async () => {
    const { repository } = await openTestDatabase(corruptPages([rootPageIndexByTable.test_trials]));

    await expect(repository.readSnapshot()).rejects.toMatchObject({ kind: 'corrupt' });
  });

  it('prevents a migration', async () => {
    const connection = await createSqlJsDatabaseFile(corruptPages([rootPageIndexByTable.test_trials])).open();

    await expect(migrateDatabase(connection, [...MIGRATIONS, 'CREATE TABLE added (id)'])).rejects.toThrow(
      /quick_check|malformed/,
    );
  });
});

describe('salvageRecords', () => {
  const salvageBytes = (bytes: Uint8Array) => createStorage(bytes).storage.salvageRecords();

  it('returns every record of an intact database as complete', async () => {
    expect(await salvageBytes(intactBytes)).toEqual({ snapshot: intactSnapshot, isComplete: true });
  });

  it('returns every record if only an index is damaged', async () => {
    const bytes = corruptPages([rootPageIndexByTable.sessions_by_order]);

    expect(await salvageBytes(bytes)).toEqual({ snapshot: intactSnapshot, isComplete: true });
  });

  it.each([
    ['the first page', [0]],
    ['the last page', [-1]],
    ['5 consecutive pages', [2, 3, 4, 5, 6]],
    ['alternate pages', [1, 3, 5]],
  ])('loses only the rows of %s of a table', async (_description, leafIndices) => {
    const resultPages = listResultPages();
    const damagedPages = leafIndices.flatMap((leafIndex) => resultPages.at(leafIndex) ?? []);
    const lostIds = damagedPages.flatMap((page) => page.resultIds);
    const testResults = intactSnapshot.testResults.filter(({ id }) => !lostIds.includes(id));

    const salvaged = await salvageBytes(corruptPages(damagedPages.map((page) => page.pageIndex)));

    expect(salvaged).toEqual({ snapshot: { ...intactSnapshot, testResults }, isComplete: false });
  });

  it('recovers the rows before the end of a truncated file', async () => {
    const resultPages = listResultPages();
    const expectedIds = resultPages.slice(0, 6).flatMap((page) => page.resultIds);

    const { snapshot, isComplete } = await salvageBytes(intactBytes.slice(0, resultPages[6].pageIndex * PAGE_SIZE));

    expect(snapshot.persons).toEqual(intactSnapshot.persons);
    expect(snapshot.testResults.map(({ id }) => id)).toEqual(expectedIds);
    expect(isComplete).toBe(false);
  });

  it('keeps the scores of results whose trials are lost', async () => {
    const { snapshot } = await salvageBytes(corruptPages([rootPageIndexByTable.test_trials]));

    expect(snapshot.testResults).toEqual(
      intactSnapshot.testResults.map((result) => ({ ...result, trialsJson: 'null' })),
    );
  });

  it('keeps sessions whose domain scores are lost', async () => {
    const { snapshot } = await salvageBytes(corruptPages([rootPageIndexByTable.domain_scores]));

    expect(snapshot.sessions).toEqual(
      intactSnapshot.sessions.map((session) => ({ ...session, domainScores: undefined })),
    );
  });

  it('returns an empty, incomplete snapshot for a file that is not a database', async () => {
    expect(await salvageBytes(corruptPages([0]))).toMatchObject({
      snapshot: { persons: [], sessions: [] },
      isComplete: false,
    });
  });

  it('leaves the file unchanged', async () => {
    const bytes = corruptPages([rootPageIndexByTable.sessions]);
    const { storage, file } = createStorage(bytes);

    await storage.salvageRecords();

    expect(Buffer.compare(file.readBytes(), bytes)).toBe(0);
  });

  it('leaves an open repository usable', async () => {
    const { storage, repository } = await openTestDatabase(intactBytes);

    await storage.salvageRecords();
    await repository.updateSettings({ textSize: 'large' });

    expect((await repository.getSettings()).textSize).toBe('large');
  });
});
