import type { CompletedSession, IsoDateTime, Screening, Session } from '@/types/records';

export type HistoryEntry = { id: string; date: IsoDateTime } & (
  | { kind: 'completed'; session: CompletedSession }
  | { kind: 'abandoned'; session: Session }
  | { kind: 'screening'; screening: Screening }
);

/** Each list is oldest first, as the repository returns it. */
export interface HistoryRecords {
  sessions: readonly CompletedSession[];
  abandonedSessions: readonly Session[];
  screenings: readonly Screening[];
}

/** Newest first. The lists are merged, not sorted, so sessions keep their completion order if the clock was set back. */
export function buildHistoryEntries({ sessions, abandonedSessions, screenings }: HistoryRecords): HistoryEntry[] {
  const entryLists: HistoryEntry[][] = [
    sessions.map((session) => ({ kind: 'completed', id: session.id, date: session.completedAt, session })),
    abandonedSessions.map((session) => ({ kind: 'abandoned', id: session.id, date: session.startedAt, session })),
    screenings.map((screening) => ({ kind: 'screening', id: screening.id, date: screening.takenAt, screening })),
  ];
  return entryLists.reduce(mergeByDate).reverse();
}

function mergeByDate(first: HistoryEntry[], second: HistoryEntry[]): HistoryEntry[] {
  const merged: HistoryEntry[] = [];
  let firstIndex = first.length - 1;
  let secondIndex = second.length - 1;
  while (firstIndex >= 0 || secondIndex >= 0) {
    const isFirstNewer = secondIndex < 0 || (firstIndex >= 0 && first[firstIndex].date >= second[secondIndex].date);
    merged.push(isFirstNewer ? first[firstIndex--] : second[secondIndex--]);
  }
  return merged.reverse();
}
