import type { SustainedChange } from '@/lib/scoring/sustainedChange';
import { loadSustainedChangeSummary } from '@/lib/scoring/sustainedChangeSummary';
import type { RiskProfile, Screening, Session } from '@/types/records';
import type { Repository, SessionComparison } from '@/types/repository';

export interface HomeSummary {
  nowEpochMs: number;
  /** The latest completed session. */
  comparison: SessionComparison | null;
  sustainedChange: SustainedChange | null;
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
  const [comparison, changeSummary] = await Promise.all([
    latestSession && repository.getSessionComparison(latestSession.id),
    latestSession && loadSustainedChangeSummary(repository, latestSession),
  ]);
  const sustainedChange = changeSummary?.kind === 'change' ? changeSummary.change : null;
  return { nowEpochMs, comparison, sustainedChange, openSession, screening, riskProfile };
}
