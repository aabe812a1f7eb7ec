import { BASELINE_SESSION_COUNT } from '@/constants/tests';
import { computeMedian } from '@/lib/statistics';
import type { DomainScores } from '@/types/records';

import { computeCompositeScore, createDomainScores, type ScoredSession } from './sessionScores';

export interface Baseline {
  compositeScore: number;
  domainScores: DomainScores;
}

/** The medians of the first 3 of `sessions`, which are in completion order. Null if there are fewer than 3. */
export function computeBaseline(sessions: readonly ScoredSession[]): Baseline | null {
  if (sessions.length < BASELINE_SESSION_COUNT) return null;
  const sessionScores = sessions.slice(0, BASELINE_SESSION_COUNT).map((session) => session.domainScores);
  return {
    compositeScore: computeMedian(sessionScores.map(computeCompositeScore)),
    domainScores: createDomainScores((domain) => computeMedian(sessionScores.map((scores) => scores[domain]))),
  };
}
