import { COMPLETED_SESSIONS } from '@/lib/db/recordSources';
import { selectRecords } from '@/lib/db/selectRecords';
import type { CompletedSession } from '@/types/records';
import type { MonthlySessionQuery } from '@/types/repository';
import type { SqlConnection } from '@/types/storage';

const MATCHING_SESSIONS = 'sessions WHERE person_id = ?1 AND assisted = ?2 AND recall_mode = ?3 AND interrupted = 0';

/**
 * A loose index scan of `sessions_by_month`: each recursive step seeks the adjacent month, so the cost depends on the
 * number of months requested. GROUP BY would visit every session of those months.
 */
const FIRST_SESSION_IDS = `
  WITH RECURSIVE
    earliest (month) AS (
      SELECT (SELECT MIN(completion_month) FROM ${MATCHING_SESSIONS})
      UNION ALL
      SELECT (SELECT MIN(completion_month) FROM ${MATCHING_SESSIONS} AND completion_month > month)
      FROM earliest WHERE month IS NOT NULL
      LIMIT ?4
    ),
    latest (month) AS (
      SELECT (SELECT MAX(completion_month) FROM ${MATCHING_SESSIONS})
      UNION ALL
      SELECT (SELECT MAX(completion_month) FROM ${MATCHING_SESSIONS} AND completion_month < month)
      FROM latest WHERE month IS NOT NULL
      LIMIT ?5
    )
  SELECT (SELECT id FROM ${MATCHING_SESSIONS} AND completion_month = month ORDER BY completion_order LIMIT 1)
  FROM (SELECT month FROM earliest UNION SELECT month FROM latest)`;

export function selectMonthlySessions(
  connection: SqlConnection,
  query: MonthlySessionQuery,
): Promise<CompletedSession[]> {
  return selectRecords(connection, COMPLETED_SESSIONS, `WHERE id IN (${FIRST_SESSION_IDS}) ORDER BY completion_order`, [
    query.personId,
    Number(query.assisted),
    query.recallMode,
    query.earliestCount,
    query.latestCount,
  ]);
}
