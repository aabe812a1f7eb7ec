import { createDomainScores, type ScoredSession } from '@/lib/scoring/sessionScores';
import type { DomainScores } from '@/types/records';

/** A session with `score` in every domain that `overrides` leaves open. */
export function buildScoredSession(score: number, overrides: Partial<DomainScores> = {}): ScoredSession {
  return { domainScores: createDomainScores((domain) => overrides[domain] ?? score) };
}
