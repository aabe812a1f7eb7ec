import { PACKAGE_TESTS } from '@/constants/tests';
import { buildNewSession, buildPerson, buildTestResult } from '@/test/builders/records';
import type { Repository } from '@/types/repository';

import { openTestDatabase, PERSON_ID, seedHistory } from './testDatabase';

const OPEN_SESSION = buildNewSession({ personId: PERSON_ID });
const LARGE_RESULT = buildTestResult({
  sessionId: OPEN_SESSION.id,
  testKey: 'digit_span',
  trialsJson: JSON.stringify('x'.repeat(20_000)),
});

let seededBytes: Uint8Array;
let completedSessionIds: string[];

beforeAll(async () => {
  const { repository, file } = await openTestDatabase();
  completedSessionIds = await seedHistory(repository, { sessionCount: 4 });
  await repository.createSession(OPEN_SESSION);
  for (const testKey of PACKAGE_TESTS.quick) {
    await repository.saveTestResult(buildTestResult({ sessionId: OPEN_SESSION.id, testKey }));
  }
  seededBytes = file.readBytes();
});

describe.each<[string, (repository: Repository) => Promise<unknown>]>([
  ['createPerson', (repository) => repository.createPerson(buildPerson())],
  ['deletePerson', (repository) => repository.deletePerson(PERSON_ID)],
  ['advanceWordListCursor', (repository) => repository.advanceWordListCursor(OPEN_SESSION.id)],
  ['saveTestResult', (repository) => repository.saveTestResult(LARGE_RESULT)],
  ['completeSession', (repository) => repository.completeSession(OPEN_SESSION.id)],
  ['deleteSession', (repository) => repository.deleteSession(completedSessionIds[0])],
  ['deleteAllRecords', (repository) => repository.deleteAllRecords()],
])('%s', (_name, write) => {
  /** Omits the VACUUM that follows the commit of an erasure. */
  async function listStatements(): Promise<string[]> {
    const database = await openTestDatabase(seededBytes);
    const statements = await database.recordStatements(() => write(database.repository));
    return statements.map(({ sql }) => sql).filter((sql) => sql !== 'VACUUM');
  }

  it('is one transaction', async () => {
    const statements = await listStatements();

    expect(statements.indexOf('BEGIN IMMEDIATE')).toBe(0);
    expect(statements.indexOf('COMMIT')).toBe(statements.length - 1);
  });

  it('changes nothing, whichever of its statements fails', async () => {
    const database = await openTestDatabase(seededBytes);
    const snapshot = await database.repository.readSnapshot();

    for (const statementIndex of (await listStatements()).keys()) {
      database.failStatement(statementIndex);

      await expect(write(database.repository)).rejects.toMatchObject({ kind: 'full' });
      expect(await database.repository.readSnapshot()).toEqual(snapshot);
    }
  });
});

describe('a database at its max_page_count', () => {
  async function openFullDatabase() {
    const database = await openTestDatabase(seededBytes);
    database.file.setStorageFull(true);
    return database;
  }

  it('reports a write as full, not as a failed rollback', async () => {
    const { repository } = await openFullDatabase();

    await expect(repository.saveTestResult(LARGE_RESULT)).rejects.toMatchObject({ name: 'StorageError', kind: 'full' });
  });

  it('leaves the file unchanged after a failed write', async () => {
    const { repository, file } = await openFullDatabase();

    await expect(repository.saveTestResult(LARGE_RESULT)).rejects.toThrow();

    expect(Buffer.compare(file.readBytes(), seededBytes)).toBe(0);
  });

  it('stores the result once on a retry after space is freed', async () => {
    const { repository, file } = await openFullDatabase();
    await expect(repository.saveTestResult(LARGE_RESULT)).rejects.toThrow();
    file.setStorageFull(false);

    await repository.saveTestResult(LARGE_RESULT);

    const { testResults } = await repository.readSnapshot();
    expect(testResults.filter((result) => result.testKey === 'digit_span')).toEqual([LARGE_RESULT]);
  });

  it('can be reopened and read', async () => {
    const { storage } = await openFullDatabase();

    const repository = await storage.openRepository();

    expect(await repository.listCompletedSessions(PERSON_ID, null)).toHaveLength(4);
  });

  it('lets a person be deleted', async () => {
    const { repository } = await openFullDatabase();

    await repository.deletePerson(PERSON_ID);

    expect(await repository.listPersons()).toEqual([]);
  });
});
