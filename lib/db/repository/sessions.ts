import type { Database } from '@/lib/db/database';
import { insertRow } from '@/lib/db/insertRow';
import { SESSIONS, TEST_RESULTS } from '@/lib/db/recordSources';
import { selectRecord, selectRecords } from '@/lib/db/selectRecords';
import type { TestResult } from '@/types/records';
import type { SessionRepository } from '@/types/repository';
import type { SqlConnection } from '@/types/storage';

import { completeSession } from './completeSession';
import { deleteSession } from './deleteSession';

/** Must match the WHERE clause of the partial index `sessions_open`, or the planner does not use that index. */
const IS_OPEN = "state IN ('in_progress', 'paused')";

export function createSessionRepository(database: Database): SessionRepository {
  return {
    createSession: (session) =>
      database.runTask((connection) =>
        insertRow(connection, 'sessions', {
          id: session.id,
          person_id: session.personId,
          package: session.package,
          assisted: session.assisted,
          recall_mode: session.recallMode,
          started_at: session.startedAt,
        }),
      ),

    getSession: (sessionId) =>
      database.runTask((connection) => selectRecord(connection, SESSIONS, 'WHERE id = ?', [sessionId])),

    getOpenSession: (personId) =>
      database.runTask((connection) =>
        selectRecord(connection, SESSIONS, `WHERE person_id = ? AND ${IS_OPEN}`, [personId]),
      ),

    setSessionState: (sessionId, state) =>
      database.runTask(async (connection) => {
        await connection.runAsync(`UPDATE sessions SET state = ? WHERE id = ? AND ${IS_OPEN}`, [state, sessionId]);
      }),

    markSessionInterrupted: (sessionId) =>
      database.runTask(async (connection) => {
        await connection.runAsync('UPDATE sessions SET interrupted = 1 WHERE id = ?', [sessionId]);
      }),

    advanceWordListCursor: (sessionId) =>
      database.runTransaction((connection) => advanceWordListCursor(connection, sessionId)),

    saveTestResult: (result) => database.runTransaction((connection) => saveTestResult(connection, result)),

    listTestResults: (sessionId) =>
      database.runTask((connection) =>
        selectRecords(connection, TEST_RESULTS, 'WHERE session_id = ? ORDER BY rowid', [sessionId]),
      ),

    completeSession: (sessionId) => database.runTransaction((connection) => completeSession(connection, sessionId)),

    saveSessionContext: (sessionId, { contextTags, note }) =>
      database.runTask(async (connection) => {
        await connection.runAsync('UPDATE sessions SET context_tags_json = ?, note = ? WHERE id = ?', [
          JSON.stringify(contextTags),
          note,
          sessionId,
        ]);
      }),

    deleteSession: (sessionId) => database.runTransaction((connection) => deleteSession(connection, sessionId)),
  };
}

async function advanceWordListCursor(connection: SqlConnection, sessionId: string): Promise<number> {
  const [person] = await connection.getAllAsync<{ id: string; wordListCursor: number }>(
    `SELECT id, word_list_cursor AS wordListCursor FROM persons
     WHERE id = (SELECT person_id FROM sessions WHERE id = ?)`,
    [sessionId],
  );
  if (!person) throw new Error(`session "${sessionId}" does not exist`);
  const { id: personId, wordListCursor } = person;
  await connection.runAsync('UPDATE sessions SET word_list_cursor = ? WHERE id = ?', [wordListCursor, sessionId]);
  await connection.runAsync('UPDATE persons SET word_list_cursor = ? WHERE id = ?', [wordListCursor + 1, personId]);
  return wordListCursor;
}

async function saveTestResult(connection: SqlConnection, result: TestResult): Promise<void> {
  const keyColumns = { session_id: result.sessionId, test_key: result.testKey };
  const conflictClause = 'ON CONFLICT (session_id, test_key) DO NOTHING';
  const summaryRow = {
    ...keyColumns,
    id: result.id,
    domain: result.domain,
    raw_value: result.rawValue,
    raw_unit: result.rawUnit,
    errors: result.errors,
    scaled: result.scaled,
    duration_ms: result.durationMs,
    completed_at: result.completedAt,
  };
  await insertRow(connection, 'test_results', summaryRow, conflictClause);
  await insertRow(connection, 'test_trials', { ...keyColumns, trials_json: result.trialsJson }, conflictClause);
}
