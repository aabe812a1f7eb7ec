import { PACKAGE_TESTS } from '@/constants/tests';
import type { DomainScores, TestResultSummary } from '@/types/records';

import { computeDomainScores } from './sessionScores';

const SHARED_TESTS = PACKAGE_TESTS.quick.filter((testKey) => PACKAGE_TESTS.standard.includes(testKey));

/** Domain scores from the tests that both packages contain, which makes Quick and Standard sessions comparable. */
export function computeSharedDomainScores(
  results: readonly Pick<TestResultSummary, 'testKey' | 'domain' | 'scaled'>[],
): DomainScores {
  return computeDomainScores(results.filter((result) => SHARED_TESTS.includes(result.testKey)));
}
