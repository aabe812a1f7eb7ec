import { PACKAGE_TESTS } from '@/constants/tests';
import { getStorageErrorKind } from '@/lib/db/storageError';
import type { Person } from '@/types/records';
import type { Repository } from '@/types/repository';

/** Completes each open session that has all of its results: the process ended between the last two writes. */
export async function completeFinishedSessions(repository: Repository, persons: readonly Person[]): Promise<void> {
  for (const person of persons) {
    const session = await repository.getOpenSession(person.id);
    if (session === null) continue;
    const results = await repository.listTestResults(session.id);
    if (results.length < PACKAGE_TESTS[session.package].length) continue;
    try {
      await repository.completeSession(session.id);
    } catch (error) {
      // Full storage must not block the launch. The session stays open, and resuming it retries the write.
      if (getStorageErrorKind(error) !== 'full') throw error;
    }
  }
}
