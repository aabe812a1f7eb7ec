import type { Database } from '@/lib/db/database';
import { COMPLETED_SESSIONS, SESSIONS, TEST_RESULTS } from '@/lib/db/recordSources';
import { type RecordSource, selectRecord, selectRecords } from '@/lib/db/selectRecords';
import type { CompletedSession } from '@/types/records';
import type { HistoryRepository, SessionComparison, SessionWithResults, TestHistoryEntry } from '@/types/repository';
import type { SqlConnection } from '@/types/storage';

import { pickReferenceSessions, selectComparisonSessions } from './comparisonSessions';
import { selectMonthlySessions } from './monthlySessions';

const TEST_HISTORY: RecordSource<TestHistoryEntry> = {
  table: 'sessions JOIN test_results ON session_id = sessions.id',
  columns: `${TEST_RESULTS.columns}, package, recall_mode AS recallMode, sessions.completed_at AS sessionCompletedAt,
    completion_order AS completionOrder`,
  parseRow({ package: packageKey, recallMode, sessionCompletedAt, completionOrder, ...resultRow }) {
    const result = TEST_RESULTS.parseRow(resultRow);
    const session = {
      id: result.sessionId,
      package: packageKey,
      recallMode,
      completedAt: sessionCompletedAt,
      completionOrder,
    };
    return { result, session } as TestHistoryEntry;
  },
};

export function createHistoryRepository(database: Database): HistoryRepository {
  return {
    getLatestCompletedSession: (personId) =>
      database.runTask((connection) =>
        selectRecord(
          connection,
          COMPLETED_SESSIONS,
          'WHERE person_id = ? AND completion_order IS NOT NULL ORDER BY completion_order DESC',
          [personId],
        ),
      ),

    getSessionComparison: (sessionId) => database.runTask((connection) => selectComparison(connection, sessionId)),

    listCompletedSessions: (personId, since) =>
      database.runTask((connection) =>
        selectRecords(
          connection,
          COMPLETED_SESSIONS,
          `WHERE person_id = ?1 AND completion_order IS NOT NULL AND (?2 IS NULL OR completed_at >= ?2)
           ORDER BY completion_order`,
          [personId, since],
        ),
      ),

    // `completion_order IS NULL` lets the index skip the completed sessions.
    listAbandonedSessions: (personId, since) =>
      database.runTask((connection) =>
        selectRecords(
          connection,
          SESSIONS,
          `WHERE person_id = ?1 AND completion_order IS NULL AND state = 'abandoned' AND (?2 IS NULL OR started_at >= ?2)
           ORDER BY started_at, rowid`,
          [personId, since],
        ),
      ),

    listTestHistory: (personId, testKey) =>
      database.runTask((connection) =>
        selectRecords(
          connection,
          TEST_HISTORY,
          'WHERE person_id = ? AND completion_order IS NOT NULL AND test_key = ? ORDER BY completion_order',
          [personId, testKey],
        ),
      ),

    listMonthlySessions: (query) =>
      database.runTask(async (connection) => attachResults(connection, await selectMonthlySessions(connection, query))),
  };
}

async function selectComparison(connection: SqlConnection, sessionId: string): Promise<SessionComparison | null> {
  const storedSession = await selectRecord(connection, SESSIONS, 'WHERE id = ?', [sessionId]);
  if (!storedSession || storedSession.completionOrder === null) return null;

  const { personId, completionOrder } = storedSession;
  const sessions = await attachResults(
    connection,
    await selectComparisonSessions(connection, personId, completionOrder),
  );
  const [session] = sessions.filter(({ id }) => id === sessionId);
  return { session, ...pickReferenceSessions(sessions, completionOrder) };
}

async function attachResults(connection: SqlConnection, sessions: CompletedSession[]): Promise<SessionWithResults[]> {
  const results = await selectRecords(
    connection,
    TEST_RESULTS,
    'WHERE session_id IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    [JSON.stringify(sessions.map((session) => session.id))],
  );
  return sessions.map((session) => ({
    ...session,
    results: results.filter((result) => result.sessionId === session.id),
  }));
}
