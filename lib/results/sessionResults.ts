import type { Session, TestResultSummary } from '@/types/records';
import type { Repository, SessionComparison } from '@/types/repository';

export type SessionResults =
  | { kind: 'completed'; comparison: SessionComparison }
  | { kind: 'abandoned'; session: Session; results: TestResultSummary[] }
  | { kind: 'missing' };

/** Reads a bounded number of rows, whatever the length of the person's history. */
export async function loadSessionResults(repository: Repository, sessionId: string): Promise<SessionResults> {
  const comparison = await repository.getSessionComparison(sessionId);
  if (comparison) return { kind: 'completed', comparison };

  const session = await repository.getSession(sessionId);
  if (session?.state !== 'abandoned') return { kind: 'missing' };
  return { kind: 'abandoned', session, results: await repository.listTestResults(sessionId) };
}
