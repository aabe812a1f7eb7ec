import { DOMAINS } from '@/constants/tests';
import { computeMean } from '@/lib/statistics';
import type { Domain, DomainScores, TestResultSummary } from '@/types/records';

export interface ScoredSession {
  domainScores: DomainScores;
}

export function createDomainScores(getScore: (domain: Domain) => number): DomainScores {
  return Object.fromEntries(DOMAINS.map((domain) => [domain, getScore(domain)])) as DomainScores;
}

/** The mean scaled score of each domain. Throws if a domain has no result; every package covers all five. */
export function computeDomainScores(results: readonly Pick<TestResultSummary, 'domain' | 'scaled'>[]): DomainScores {
  return createDomainScores((domain) => {
    const scaledScores = results.filter((result) => result.domain === domain).map((result) => result.scaled);
    if (scaledScores.length === 0) {
      throw new RangeError(`results must contain at least 1 result of domain "${domain}"`);
    }
    return computeMean(scaledScores);
  });
}

export function computeCompositeScore(domainScores: DomainScores): number {
  return computeMean(DOMAINS.map((domain) => domainScores[domain]));
}
