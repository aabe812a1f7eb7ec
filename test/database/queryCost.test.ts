import { computeSum } from '@/lib/statistics';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import type { Repository } from '@/types/repository';

import { openTestDatabase, PERSON_ID, seedHistory, type Statement } from './testDatabase';

type Query = (repository: Repository, latestSessionId: string) => Promise<unknown>;

const MONTHLY_QUERY = {
  personId: PERSON_ID,
  assisted: false,
  recallMode: 'grid',
  earliestCount: 3,
  latestCount: 3,
} as const;

const HOME_QUERIES: [name: string, query: Query, expectedIndex: string][] = [
  [
    'getLatestCompletedSession',
    (repository) => repository.getLatestCompletedSession(PERSON_ID),
    'sessions_by_order (person_id=? AND completion_order>?)',
  ],
  [
    'getSessionComparison',
    (repository, sessionId) => repository.getSessionComparison(sessionId),
    'sessions_by_order (person_id=? AND completion_order=?)',
  ],
  [
    'listMonthlySessions',
    (repository) => repository.listMonthlySessions(MONTHLY_QUERY),
    'sessions_by_month (person_id=? AND assisted=? AND recall_mode=? AND interrupted=? AND completion_month>?)',
  ],
  ['getOpenSession', (repository) => repository.getOpenSession(PERSON_ID), 'sessions_open (person_id=?)'],
  [
    'getLatestScreening',
    (repository) => repository.getLatestScreening(PERSON_ID),
    'screenings_by_person (person_id=?)',
  ],
  [
    'getLatestScreening by respondent',
    (repository) => repository.getLatestScreening(PERSON_ID, 'self'),
    'screenings_by_respondent (person_id=? AND respondent=?)',
  ],
  [
    'listLatestRiskProfiles',
    (repository) => repository.listLatestRiskProfiles(PERSON_ID, 2),
    'risk_profiles_by_person (person_id=?)',
  ],
];

const HISTORY_QUERIES: [name: string, query: Query][] = [
  ['listCompletedSessions', (repository) => repository.listCompletedSessions(PERSON_ID, null)],
  ['listAbandonedSessions', (repository) => repository.listAbandonedSessions(PERSON_ID, null)],
  ['listTestHistory', (repository) => repository.listTestHistory(PERSON_ID, 'orientation')],
  ['listTestResults', (repository, sessionId) => repository.listTestResults(sessionId)],
  ['listScreenings', (repository) => repository.listScreenings(PERSON_ID, null)],
];

const TABLE_SCAN_PATTERN =
  /SCAN (sessions|test_results|test_trials|domain_scores|screenings|risk_profiles)\b|AUTOMATIC/;

type History = Awaited<ReturnType<typeof createHistory>>;

async function createHistory(sessionCount: number, intervalDays: number) {
  const database = await openTestDatabase();
  const sessionIds = await seedHistory(database.repository, { sessionCount, intervalDays });
  const recordQuery = (query: Query) =>
    database.recordStatements(() => query(database.repository, sessionIds[sessionIds.length - 1]));
  return { ...database, sessionIds, recordQuery };
}

let shortHistory: History;
let longHistory: History;

beforeAll(async () => {
  shortHistory = await createHistory(12, 31);
  longHistory = await createHistory(240, 7);
});

function explainStatements(statements: Statement[]): string {
  return statements
    .flatMap(({ sql, parameters }) => longHistory.file.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map((step) => step.detail)
    .join('\n');
}

async function measureCost(history: History, query: Query) {
  const statements = await history.recordQuery(query);
  return { statementCount: statements.length, rowCount: computeSum(statements.map(({ rowCount }) => rowCount)) };
}

describe.each(HOME_QUERIES)('%s', (_name, query, expectedIndex) => {
  it('runs as many statements and returns as many rows for 240 sessions as for 12', async () => {
    expect(await measureCost(longHistory, query)).toEqual(await measureCost(shortHistory, query));
  });

  it('seeks its index', async () => {
    expect(explainStatements(await longHistory.recordQuery(query))).toContain(expectedIndex);
  });
});

describe.each([...HOME_QUERIES.map(([name, query]) => [name, query] as const), ...HISTORY_QUERIES])(
  '%s',
  (_name, query) => {
    it('scans no table', async () => {
      expect(explainStatements(await longHistory.recordQuery(query))).not.toMatch(TABLE_SCAN_PATTERN);
    });

    it('does not read the trials', async () => {
      const statements = await longHistory.recordQuery(query);

      expect(statements.map(({ sql }) => sql).join()).not.toContain('trials');
    });
  },
);

it('lists completed sessions in 1 statement with 1 row each', async () => {
  const cost = await measureCost(longHistory, (repository) => repository.listCompletedSessions(PERSON_ID, null));

  expect(cost).toEqual({ statementCount: 1, rowCount: 240 });
});

it('opens an up-to-date database in 2 statements, without an integrity check', async () => {
  const statements = await longHistory.recordStatements(longHistory.storage.openRepository);

  expect(statements).toHaveLength(2);
  expect(statements.map(({ sql }) => sql).join()).not.toMatch(/quick_check|integrity_check/);
});

describe('on a copy of each history', () => {
  async function recordOnCopy(history: History, task: (repository: Repository) => Promise<unknown>) {
    const copy = await openTestDatabase(history.file.readBytes());
    return copy.recordStatements(() => task(copy.repository));
  }

  const recordBaselineDeletion = (history: History) =>
    recordOnCopy(history, (repository) => repository.deleteSession(history.sessionIds[0]));

  it('saves a session with the same row counts for 240 sessions as for 12', async () => {
    const listRowCounts = async (history: History) => {
      const statements = await recordOnCopy(history, (repository) =>
        saveCompletedSession(repository, { personId: PERSON_ID }),
      );
      return statements.map(({ rowCount }) => rowCount);
    };

    expect(await listRowCounts(longHistory)).toEqual(await listRowCounts(shortHistory));
  });

  it('deletes a baseline session in 7 statements, whatever the number of sessions', async () => {
    expect(await recordBaselineDeletion(shortHistory)).toHaveLength(7);
    expect(await recordBaselineDeletion(longHistory)).toHaveLength(7);
  });

  it('writes only the changed statuses, by primary key, when a baseline session is deleted', async () => {
    const statements = await recordBaselineDeletion(longHistory);
    const statusUpdates = statements.filter(({ sql }) => sql.includes('SET status'));

    expect(statusUpdates[0].parameters).toEqual([`{"${longHistory.sessionIds[2]}":"no_baseline"}`]);
    expect(explainStatements(statusUpdates)).not.toMatch(TABLE_SCAN_PATTERN);
  });
});
