import { formatRecentDate } from '@/lib/format/recentDate';
import { isProfileOverdue } from '@/lib/reminders/annualReminder';
import type { RiskProfile } from '@/types/records';
import type { RiskProfileRepository } from '@/types/repository';

export interface RiskSummary {
  profile: RiskProfile;
  previousProfile: RiskProfile | null;
  dateText: string;
  isOverdue: boolean;
}

/** Null if the person has no profile. */
export async function loadRiskSummary(
  repository: RiskProfileRepository,
  personId: string,
  nowEpochMs: number,
): Promise<RiskSummary | null> {
  const [profile, previousProfile = null] = await repository.listLatestRiskProfiles(personId, 2);
  if (profile === undefined) return null;
  return {
    profile,
    previousProfile,
    dateText: formatRecentDate(profile.savedAt, nowEpochMs),
    isOverdue: isProfileOverdue(profile.savedAt, nowEpochMs),
  };
}
