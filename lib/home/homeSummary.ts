import type { RiskProfile, Screening, Session } from '@/types/records';
import type { Repository, SessionComparison } from '@/types/repository';

export interface HomeSummary {
  nowEpochMs: number;
  /** The latest completed session. */
  comparison: SessionComparison | null;
  openSession: Session | null;
  screening: Screening | null;
  riskProfile: RiskProfile | null;
}

/** Reads a bounded number of rows, whatever the length of the person's history. */
export async function loadHomeSummary(
  repository: Repository,
  personId: string,
  nowEpochMs: number,
): Promise<HomeSummary> {
  const [latestSession, openSession, screening, [riskProfile = null]] = await Promise.all([
    repository.getLatestCompletedSession(personId),
    repository.getOpenSession(personId),
    repository.getLatestScreening(personId),
    repository.listLatestRiskProfiles(personId, 1),
  ]);
  const comparison = latestSession && (await repository.getSessionComparison(latestSession.id));
  return { nowEpochMs, comparison, openSession, screening, riskProfile };
}
