import { computeBaseline, type Baseline } from '@/lib/scoring/baseline';
import { loadSustainedChangeSummary, type SustainedChangeSummary } from '@/lib/scoring/sustainedChangeSummary';
import type { CompletedSession } from '@/types/records';
import type { Repository } from '@/types/repository';

import { buildHistoryEntries, type HistoryEntry } from './historyEntries';

export interface PersonHistory {
  nowEpochMs: number;
  /** In completion order. */
  sessions: CompletedSession[];
  entries: HistoryEntry[];
  baseline: Baseline | null;
  /** Null without a completed session. */
  sustainedChange: SustainedChangeSummary | null;
}

/** Loads every range at once, so that a change of range needs no query and cannot affect the baseline. */
export async function loadPersonHistory(
  repository: Repository,
  personId: string,
  nowEpochMs: number,
): Promise<PersonHistory> {
  const [sessions, abandonedSessions, screenings] = await Promise.all([
    repository.listCompletedSessions(personId, null),
    repository.listAbandonedSessions(personId, null),
    repository.listScreenings(personId, null),
  ]);
  const latestSession = sessions.at(-1);

  return {
    nowEpochMs,
    sessions,
    entries: buildHistoryEntries({ sessions, abandonedSessions, screenings }),
    baseline: computeBaseline(sessions),
    sustainedChange: latestSession ? await loadSustainedChangeSummary(repository, latestSession) : null,
  };
}
