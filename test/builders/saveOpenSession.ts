import { PACKAGE_TESTS } from '@/constants/tests';
import type { TestKey } from '@/types/records';
import type { NewSession, Repository } from '@/types/repository';

import { buildNewSession, buildTestResult } from './records';

export interface OpenSessionOptions extends Partial<NewSession> {
  personId: string;
  /** The first test without a result. */
  nextTestKey: TestKey;
}

/** Stores an open session whose earlier tests were completed at `startedAt`, and returns its id. */
export async function saveOpenSession(repository: Repository, options: OpenSessionOptions): Promise<string> {
  const { nextTestKey, ...overrides } = options;
  const session = buildNewSession({ package: 'standard', ...overrides });
  const testKeys = PACKAGE_TESTS[session.package];
  if (!testKeys.includes(nextTestKey)) {
    throw new RangeError(`nextTestKey must be one of ${testKeys.join(', ')}; received "${nextTestKey}"`);
  }

  await repository.createSession(session);
  for (const testKey of testKeys.slice(0, testKeys.indexOf(nextTestKey))) {
    if (testKey === 'word_recall_immediate') await repository.advanceWordListCursor(session.id);
    await repository.saveTestResult(
      buildTestResult({ sessionId: session.id, testKey, completedAt: session.startedAt }),
    );
  }
  return session.id;
}
