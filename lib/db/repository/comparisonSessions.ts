import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { COMPLETED_SESSIONS } from '@/lib/db/recordSources';
import { selectRecords } from '@/lib/db/selectRecords';
import { PREVIOUS_SESSION_COUNT } from '@/lib/scoring/status';
import type { CompletedSession } from '@/types/records';
import type { SqlConnection } from '@/types/storage';

/** The person's baseline sessions, the session at `completionOrder` and the 2 before it: at most 6 rows. */
export function selectComparisonSessions(
  connection: SqlConnection,
  personId: string,
  completionOrder: number,
): Promise<CompletedSession[]> {
  const orders = [
    ...Array.from({ length: BASELINE_SESSION_COUNT }, (_, index) => index + 1),
    ...Array.from({ length: PREVIOUS_SESSION_COUNT + 1 }, (_, offset) => completionOrder - offset),
  ];
  return selectRecords(
    connection,
    COMPLETED_SESSIONS,
    'WHERE person_id = ? AND completion_order IN (SELECT value FROM json_each(?)) ORDER BY completion_order',
    [personId, JSON.stringify(orders)],
  );
}

/** Picks from `sessions` those that the status of the session at `completionOrder` is derived from. */
export function pickReferenceSessions<Item extends { completionOrder: number }>(
  sessions: Item[],
  completionOrder: number,
): { baselineSessions: Item[]; previousSessions: Item[] } {
  const pickRange = (firstOrder: number, lastOrder: number) =>
    sessions.filter((session) => session.completionOrder >= firstOrder && session.completionOrder <= lastOrder);
  return {
    baselineSessions: completionOrder < BASELINE_SESSION_COUNT ? [] : pickRange(1, BASELINE_SESSION_COUNT),
    previousSessions: pickRange(completionOrder - PREVIOUS_SESSION_COUNT, completionOrder - 1),
  };
}
