import { filterByRange, type HistoryRange } from '@/lib/history/historyRange';
import { loadSustainedChangeSummary, type SustainedChangeSummary } from '@/lib/scoring/sustainedChangeSummary';
import type { CompletedSession, RiskProfile, Screening } from '@/types/records';
import type { Repository, SessionComparison } from '@/types/repository';

/** The number of columns that fit in the table of recent scores. */
const RECENT_SESSION_COUNT = 4;

export interface ReportData {
  nowEpochMs: number;
  range: HistoryRange;
  /** The sessions in `range`, in completion order. */
  sessions: readonly CompletedSession[];
  /** The last of `sessions`, with their results. */
  recentComparisons: readonly SessionComparison[];
  /** Independent of `range`, as are `screenings` and `riskProfile`. Null without a completed session. */
  sustainedChange: SustainedChangeSummary | null;
  /** The latest of each respondent that has one. */
  screenings: Screening[];
  riskProfile: RiskProfile | null;
}

/** Loads the whole history; `restrictToRange` narrows it without another read. */
export async function loadReportData(
  repository: Repository,
  personId: string,
  nowEpochMs: number,
): Promise<ReportData> {
  const [sessions, selfScreening, observerScreening, [riskProfile = null]] = await Promise.all([
    repository.listCompletedSessions(personId, null),
    repository.getLatestScreening(personId, 'self'),
    repository.getLatestScreening(personId, 'observer'),
    repository.listLatestRiskProfiles(personId, 1),
  ]);
  const latestSession = sessions.at(-1);
  const comparisons = await Promise.all(
    sessions.slice(-RECENT_SESSION_COUNT).map(({ id }) => repository.getSessionComparison(id)),
  );

  return {
    nowEpochMs,
    range: 'all',
    sessions,
    recentComparisons: comparisons.filter((comparison) => comparison !== null),
    sustainedChange: latestSession ? await loadSustainedChangeSummary(repository, latestSession) : null,
    screenings: [selfScreening, observerScreening].filter((screening) => screening !== null),
    riskProfile,
  };
}

export function restrictToRange(data: ReportData, range: HistoryRange): ReportData {
  const { sessions, recentComparisons, nowEpochMs } = data;
  return {
    ...data,
    range,
    sessions: filterByRange(sessions, (session) => session.completedAt, range, nowEpochMs),
    recentComparisons: filterByRange(recentComparisons, ({ session }) => session.completedAt, range, nowEpochMs),
  };
}

export function hasReportContent({ sessions, screenings, riskProfile }: ReportData): boolean {
  return sessions.length > 0 || screenings.length > 0 || riskProfile !== null;
}

/** True if the person has completed sessions but none in the range. `sustainedChange` is null only without any. */
export function hasOnlyEarlierSessions({ sessions, sustainedChange }: ReportData): boolean {
  return sessions.length === 0 && sustainedChange !== null;
}
