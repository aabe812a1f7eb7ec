import type { SalvagedRecords } from '@/types/storage';

export interface SalvageSummary {
  isComplete: boolean;
  completedSessionCount: number;
  screeningCount: number;
  riskProfileCount: number;
}

/** Returns null if no record about a person was read. */
export function summarizeSalvage({ snapshot, isComplete }: SalvagedRecords): SalvageSummary | null {
  const { persons, sessions, testResults, screenings, riskProfiles } = snapshot;
  if ([persons, sessions, testResults, screenings, riskProfiles].every(({ length }) => length === 0)) return null;
  return {
    isComplete,
    completedSessionCount: sessions.filter(({ state }) => state === 'completed').length,
    screeningCount: screenings.length,
    riskProfileCount: riskProfiles.length,
  };
}
