import { COMPLETED_SESSIONS, SESSIONS } from '@/lib/db/recordSources';
import { selectRecord, selectRecords } from '@/lib/db/selectRecords';
import { computeSessionStatuses } from '@/lib/scoring/status';
import type { SessionStatus } from '@/types/records';
import type { SqlConnection } from '@/types/storage';

/** Must run inside a transaction. The number of statements does not depend on the number of sessions. */
export async function deleteSession(connection: SqlConnection, sessionId: string): Promise<void> {
  const session = await selectRecord(connection, SESSIONS, 'WHERE id = ?', [sessionId]);
  if (!session) return;
  await connection.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
  if (session.state !== 'completed') return;

  await connection.runAsync(
    'UPDATE sessions SET completion_order = completion_order - 1 WHERE person_id = ? AND completion_order > ?',
    [session.personId, session.completionOrder],
  );
  await updateChangedStatuses(connection, session.personId);
}

async function updateChangedStatuses(connection: SqlConnection, personId: string): Promise<void> {
  const sessions = await selectRecords(
    connection,
    COMPLETED_SESSIONS,
    'WHERE person_id = ? AND completion_order IS NOT NULL ORDER BY completion_order',
    [personId],
  );
  const changedStatusById: Record<string, SessionStatus> = {};
  computeSessionStatuses(sessions).forEach(({ status }, index) => {
    if (status !== sessions[index].status) changedStatusById[sessions[index].id] = status;
  });
  await connection.runAsync(
    'UPDATE sessions SET status = changed.value FROM json_each(?) AS changed WHERE sessions.id = changed.key',
    [JSON.stringify(changedStatusById)],
  );
}
