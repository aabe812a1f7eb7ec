import type { CompletedSession } from '@/types/records';
import type { HistoryRepository, SessionWithResults } from '@/types/repository';

import { computeSharedDomainScores } from './sharedScores';
import {
  detectSustainedChange,
  MAX_REFERENCE_SAMPLE_COUNT,
  MIN_SAMPLE_COUNT,
  SLOPE_WINDOW_MONTHS,
  type SustainedChange,
} from './sustainedChange';

export type SustainedChangeSummary =
  | { kind: 'change'; change: SustainedChange }
  | { kind: 'no_clear_change' }
  | { kind: 'too_few_samples'; missingSampleCount: number };

/** Reads at most 37 sessions: the level rule's reference, and the slope rule's windows at the last two samples. */
export async function loadSustainedChangeSummary(
  repository: Pick<HistoryRepository, 'listMonthlySessions'>,
  { personId, assisted, recallMode }: CompletedSession,
): Promise<SustainedChangeSummary> {
  const monthlySessions = await repository.listMonthlySessions({
    personId,
    assisted,
    recallMode,
    earliestCount: MAX_REFERENCE_SAMPLE_COUNT,
    latestCount: SLOPE_WINDOW_MONTHS + 1,
  });
  return summarizeSustainedChange(monthlySessions);
}

export function summarizeSustainedChange(monthlySessions: readonly SessionWithResults[]): SustainedChangeSummary {
  const missingSampleCount = MIN_SAMPLE_COUNT - monthlySessions.length;
  if (missingSampleCount > 0) return { kind: 'too_few_samples', missingSampleCount };

  // Completion order differs from chronological order if the device clock was set back.
  const samples = monthlySessions
    .map(({ completedAt, results }) => ({ completedAt, domainScores: computeSharedDomainScores(results) }))
    .sort((first, second) => Date.parse(first.completedAt) - Date.parse(second.completedAt));
  const change = detectSustainedChange(samples);
  return change ? { kind: 'change', change } : { kind: 'no_clear_change' };
}
