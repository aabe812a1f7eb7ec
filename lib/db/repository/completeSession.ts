import { format } from 'date-fns/format';

import { DOMAINS, PACKAGE_TESTS } from '@/constants/tests';
import { SESSIONS, TEST_RESULTS } from '@/lib/db/recordSources';
import { selectRecord, selectRecords } from '@/lib/db/selectRecords';
import { computeCompositeScore, computeDomainScores } from '@/lib/scoring/sessionScores';
import { computeSessionStatus } from '@/lib/scoring/status';
import type { SqlConnection } from '@/types/storage';

import { pickReferenceSessions, selectComparisonSessions } from './comparisonSessions';

/** Must run inside a transaction. */
export async function completeSession(connection: SqlConnection, sessionId: string): Promise<void> {
  const session = await selectRecord(connection, SESSIONS, 'WHERE id = ?', [sessionId]);
  if (!session) throw new Error(`session "${sessionId}" does not exist`);
  if (session.state === 'abandoned') throw new Error(`session "${sessionId}" is abandoned`);
  if (session.state === 'completed') return;

  const results = await selectRecords(connection, TEST_RESULTS, 'WHERE session_id = ? ORDER BY rowid', [sessionId]);
  const missingKey = PACKAGE_TESTS[session.package].find((key) => !results.some((result) => result.testKey === key));
  if (missingKey) throw new Error(`session "${sessionId}" has no result for test "${missingKey}"`);

  const { completedAt } = results[results.length - 1];
  const domainScores = computeDomainScores(results);
  const completionOrder = await selectNextCompletionOrder(connection, session.personId);
  const earlierSessions = await selectComparisonSessions(connection, session.personId, completionOrder);
  const scoredSession = { domainScores, completionOrder };
  const { status } = computeSessionStatus({
    session: scoredSession,
    ...pickReferenceSessions([...earlierSessions, scoredSession], completionOrder),
  });

  await connection.runAsync(
    `INSERT INTO domain_scores (session_id, domain, score) VALUES ${DOMAINS.map(() => '(?, ?, ?)').join(', ')}`,
    DOMAINS.flatMap((domain) => [sessionId, domain, domainScores[domain]]),
  );
  await connection.runAsync(
    `UPDATE sessions SET state = 'completed', completed_at = ?, completion_month = ?, completion_order = ?,
       composite_score = ?, status = ?
     WHERE id = ?`,
    [
      completedAt,
      format(completedAt, 'yyyy-MM'),
      completionOrder,
      computeCompositeScore(domainScores),
      status,
      sessionId,
    ],
  );
}

async function selectNextCompletionOrder(connection: SqlConnection, personId: string): Promise<number> {
  const [{ lastOrder }] = await connection.getAllAsync<{ lastOrder: number | null }>(
    'SELECT MAX(completion_order) AS lastOrder FROM sessions WHERE person_id = ?',
    [personId],
  );
  return (lastOrder ?? 0) + 1;
}
