import { PACKAGE_TESTS } from '@/constants/tests';
import { buildNewSession } from '@/test/builders/records';
import {
  FULL_ERROR_MESSAGE,
  interceptStatements,
  openTestDatabase,
  PERSON_ID,
  seedHistory,
  type StatementInterceptor,
} from '@/test/database/testDatabase';
import { createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import type { Repository } from '@/types/repository';
import type { DatabaseFile } from '@/types/storage';

import {
  type Attempt,
  createAdjustableClock,
  createAttempt,
  enterScoredRound,
  getStepKind,
  launchApp,
  openRunner,
  submitAttempt,
  toAttempt,
} from './headlessApp';

const SESSION = buildNewSession({ personId: PERSON_ID, package: 'standard' });
const WRITE_PATTERN = /^(BEGIN|INSERT|UPDATE|DELETE|COMMIT)/;

/** 1 to create the session; for each of 10 tests, 2 to pause and resume and 4 to save; 4 for the word list; 4 to complete. */
const WRITE_COUNT = 1 + 10 * (2 + 4) + 4 + 4;
const WRITE_INDICES = Array.from({ length: WRITE_COUNT }, (_, index) => index);

let seededBytes: Uint8Array;

beforeAll(async () => {
  const { repository, file } = await openTestDatabase();
  await seedHistory(repository, { sessionCount: 3 });
  seededBytes = file.readBytes();
});

/** Passes the write statement at `writeIndex` to `injectFault`, and runs every other statement. */
function interceptWrite(file: DatabaseFile, writeIndex: number, injectFault: StatementInterceptor): DatabaseFile {
  let writeCount = 0;
  return interceptStatements(file, (statement, execute) =>
    WRITE_PATTERN.test(statement.sql) && writeCount++ === writeIndex ? injectFault(statement, execute) : execute(),
  );
}

/** Plays the rest of the package, with a pause before each test. Appends each attempt that the runner accepted. */
async function playPackage(repository: Repository, acceptedAttempts: Attempt[]): Promise<void> {
  async function createMissingSession() {
    if (!(await repository.getSession(SESSION.id))) await repository.createSession(SESSION);
  }
  await createMissingSession().catch(createMissingSession);

  const running = await openRunner(repository, SESSION.id, createAdjustableClock());
  while (getStepKind(running) === 'instructions') {
    await running.runner.pauseSession();
    await enterScoredRound(running);
    const attempt = createAttempt(running, 50);
    await submitAttempt(running, attempt);
    acceptedAttempts.push(attempt);
  }
  expect(getStepKind(running)).toBe('completed');
}

async function listStoredAttempts(repository: Repository): Promise<Attempt[]> {
  const { testResults } = await repository.readSnapshot();
  return testResults.filter((result) => result.sessionId === SESSION.id).map(toAttempt);
}

async function expectCompletedSession(repository: Repository, expectedAttempts: Attempt[]): Promise<void> {
  expect(expectedAttempts.map(({ testKey }) => testKey)).toEqual(PACKAGE_TESTS.standard);
  expect(await listStoredAttempts(repository)).toEqual(expectedAttempts);
  expect(await repository.getLatestCompletedSession(PERSON_ID)).toMatchObject({
    id: SESSION.id,
    completionOrder: 4,
    compositeScore: 50,
    status: 'attention',
    wordListCursor: expect.any(Number),
  });
}

it(`plays a Standard package in ${WRITE_COUNT} write statements, so the cases below cover each`, async () => {
  const { repository, recordStatements } = await openTestDatabase(seededBytes);

  const statements = await recordStatements(() => playPackage(repository, []));

  expect(statements.filter(({ sql }) => !sql.startsWith('SELECT'))).toHaveLength(WRITE_COUNT);
});

describe.each([
  ['fails', false],
  ['takes effect but reports a failure', true],
])('a write that %s', (_description, isExecuted) => {
  it.each(WRITE_INDICES)('at index %d loses and duplicates no result after a retry', async (writeIndex) => {
    let hasFailed = false;
    const file = interceptWrite(createSqlJsDatabaseFile(seededBytes), writeIndex, async ({ sql }, execute) => {
      // SQLite opens no transaction when BEGIN reports a failure.
      if (isExecuted && !sql.startsWith('BEGIN')) await execute();
      hasFailed = true;
      throw new Error(FULL_ERROR_MESSAGE);
    });
    const attempts: Attempt[] = [];

    await playPackage(await launchApp(file), attempts);

    expect(hasFailed).toBe(true);
    await expectCompletedSession(await launchApp(file), attempts);
  });
});

describe('a process that is killed', () => {
  /** Resolves when the write has run. Its caller never resumes, so no error handler or ROLLBACK runs. */
  function playUntilKilled(file: DatabaseFile, writeIndex: number, acceptedAttempts: Attempt[]): Promise<void> {
    return new Promise((resolve, reject) => {
      const interceptedFile = interceptWrite(file, writeIndex, async (_statement, execute) => {
        await execute();
        resolve();
        return new Promise<never>(() => undefined);
      });
      launchApp(interceptedFile)
        .then((repository) => playPackage(repository, acceptedAttempts))
        .then(() => reject(new Error(`the package ended before writeIndex ${writeIndex}`)), reject);
    });
  }

  it.each(WRITE_INDICES)('after write %d keeps every finished test and resumes at the next', async (writeIndex) => {
    const file = createSqlJsDatabaseFile(seededBytes);
    const acceptedAttempts: Attempt[] = [];
    await playUntilKilled(file, writeIndex, acceptedAttempts);

    const repository = await launchApp(file);
    const attempts = await listStoredAttempts(repository);
    expect(attempts.slice(0, acceptedAttempts.length)).toEqual(acceptedAttempts);

    // With all 10 results stored, the launch alone must complete the session.
    if (attempts.length < PACKAGE_TESTS.standard.length) await playPackage(repository, attempts);
    await expectCompletedSession(repository, attempts);
  });
});
