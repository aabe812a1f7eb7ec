import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import type { DomainScores, IsoDateTime, PackageKey, RecallMode, TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';

import { buildNewSession, buildTestResult, DEFAULT_TIMESTAMP } from './records';

const SESSION_DURATION_MS = 4 * 60_000;

export interface CompletedSessionOptions {
  personId: string;
  completedAt?: IsoDateTime;
  package?: PackageKey;
  /** The scaled score of every test that `domainScores` and `scaledScores` leave open. Default: 80. */
  score?: number;
  /** The scaled score of every test of a domain. */
  domainScores?: Partial<DomainScores>;
  /** The scaled score of one test. Takes precedence over `domainScores`. */
  scaledScores?: Partial<Record<TestKey, number>>;
  assisted?: boolean;
  recallMode?: RecallMode;
  trialsJson?: string;
}

/** Stores a session through the same repository calls as the runner, and returns its id. */
export async function saveCompletedSession(repository: Repository, options: CompletedSessionOptions): Promise<string> {
  const { personId, completedAt = DEFAULT_TIMESTAMP, score = 80, domainScores, scaledScores } = options;
  const { package: packageKey = 'quick', assisted = false, recallMode = 'grid', trialsJson = '[]' } = options;
  const startedAt = new Date(Date.parse(completedAt) - SESSION_DURATION_MS).toISOString();
  const session = buildNewSession({ personId, package: packageKey, assisted, recallMode, startedAt });

  await repository.createSession(session);
  for (const testKey of PACKAGE_TESTS[packageKey]) {
    const scaled = scaledScores?.[testKey] ?? domainScores?.[TEST_DOMAINS[testKey]] ?? score;
    await repository.saveTestResult(
      buildTestResult({ sessionId: session.id, testKey, scaled, completedAt, trialsJson }),
    );
  }
  await repository.completeSession(session.id);
  return session.id;
}
