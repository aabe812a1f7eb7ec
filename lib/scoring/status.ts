import { BASELINE_SESSION_COUNT, DOMAINS } from '@/constants/tests';
import { computeMean } from '@/lib/statistics';
import type { Domain, SessionStatus } from '@/types/records';

import { computeBaseline } from './baseline';
import { computeCompositeScore, type ScoredSession } from './sessionScores';
import { isAtLeast, isAtMost } from './tolerance';

export const PREVIOUS_SESSION_COUNT = 2;
export const COMPOSITE_CHANGE_THRESHOLD = 8;
const DOMAIN_DROP_THRESHOLD = 15;

/** A `SessionComparison` from the repository satisfies this type. */
export interface StatusInput {
  session: ScoredSession;
  /** The person's first 3 sessions, which may include `session`. Fewer than 3 give `no_baseline`. */
  baselineSessions: readonly ScoredSession[];
  /** The 2 sessions completed immediately before `session`. */
  previousSessions: readonly ScoredSession[];
}

export interface StatusResult {
  status: SessionStatus;
  /** The composite minus the mean composite of the previous 2 sessions. Null for `no_baseline`. */
  compositeChange: number | null;
  /** The domains at least 15 points below their baseline, in display order. */
  droppedDomains: Domain[];
}

export function computeSessionStatus({ session, baselineSessions, previousSessions }: StatusInput): StatusResult {
  const baseline = computeBaseline(baselineSessions);
  if (!baseline) return { status: 'no_baseline', compositeChange: null, droppedDomains: [] };

  const previousMean = computeMean(previousSessions.map(({ domainScores }) => computeCompositeScore(domainScores)));
  const compositeChange = computeCompositeScore(session.domainScores) - previousMean;
  const droppedDomains = DOMAINS.filter((domain) =>
    isAtLeast(baseline.domainScores[domain] - session.domainScores[domain], DOMAIN_DROP_THRESHOLD),
  );
  return { status: classifyChange(compositeChange, droppedDomains), compositeChange, droppedDomains };
}

/** One entry for each of `sessions`, which are one person's completed sessions in completion order. */
export function computeSessionStatuses(sessions: readonly ScoredSession[]): StatusResult[] {
  return sessions.map((session, index) =>
    computeSessionStatus({
      session,
      baselineSessions: sessions.slice(0, Math.min(index + 1, BASELINE_SESSION_COUNT)),
      previousSessions: sessions.slice(Math.max(0, index - PREVIOUS_SESSION_COUNT), index),
    }),
  );
}

function classifyChange(compositeChange: number, droppedDomains: Domain[]): SessionStatus {
  if (droppedDomains.length > 0 || isAtMost(compositeChange, -COMPOSITE_CHANGE_THRESHOLD)) return 'attention';
  return isAtLeast(compositeChange, COMPOSITE_CHANGE_THRESHOLD) ? 'improving' : 'stable';
}
