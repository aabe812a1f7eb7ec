import type { Repository } from '@/types/repository';

import { buildNewSession, buildRiskProfile, buildScreening, buildTestResult } from './records';
import { saveCompletedSession } from './saveCompletedSession';

/** Gives an existing person a completed and an open session, a screening, a risk profile and a reminder. */
export async function saveAllRecordTypes(repository: Repository, personId: string): Promise<void> {
  await saveCompletedSession(repository, { personId });
  const openSession = buildNewSession({ personId });
  await repository.createSession(openSession);
  await repository.saveTestResult(buildTestResult({ sessionId: openSession.id }));
  await repository.saveScreening(buildScreening({ personId }));
  await repository.saveRiskProfile(buildRiskProfile({ personId }));
  await repository.saveReminderSetting({ personId, kind: 'monthly_test', enabled: true, dayOfMonth: 1, time: '09:00' });
}
