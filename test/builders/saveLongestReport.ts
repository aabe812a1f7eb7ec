import { subMonths } from 'date-fns/subMonths';

import { CONTEXT_TAGS } from '@/constants/sessionContext';
import { PACKAGE_TESTS } from '@/constants/tests';
import { computeRiskScore } from '@/lib/scoring/risk';
import type { ScreeningAnswer, TestKey, TestResult } from '@/types/records';
import type { Repository } from '@/types/repository';

import { buildNewSession, buildRiskProfile, buildScreening, buildTestResult, DEFAULT_TIMESTAMP } from './records';
import { saveCompletedSession } from './saveCompletedSession';

const LONGEST_RAW_VALUES: Partial<Record<TestKey, Partial<TestResult>>> = {
  reaction_time: { rawValue: 3000 },
  trail_making_a: { rawValue: 150 },
  trail_making_b: { rawValue: 300 },
  sequential_planning: { rawValue: 100, durationMs: 1_000_000 },
  digit_span: { rawValue: 0 },
};

/** Stores the records that give the tallest report: both decline rules hold, and every optional row is present. */
export async function saveLongestReport(repository: Repository, personId: string, note: string): Promise<void> {
  for (let monthsAgo = 9; monthsAgo > 0; monthsAgo--) {
    const completedAt = subMonths(DEFAULT_TIMESTAMP, monthsAgo).toISOString();
    const scores = { score: monthsAgo > 3 ? 100 : 0, domainScores: { memory: 90 + monthsAgo } };
    await saveCompletedSession(repository, { personId, completedAt, assisted: true, ...scores });
  }
  for (let sessionIndex = 0; sessionIndex < 4; sessionIndex++) await saveLongestSession(repository, personId, note);

  for (const respondent of ['self', 'observer'] as const) {
    await repository.saveScreening(
      buildScreening({ personId, respondent, answers: Array<ScreeningAnswer>(11).fill('yes') }),
    );
  }
  const profile = buildRiskProfile({
    personId,
    age: 80,
    educationYears: 8,
    familyHistory: 'more',
    hypertension: true,
    diabetes: true,
    cholesterol: true,
    hearingLoss: true,
    smoker: true,
    depression: true,
    activityDays: 0,
    bmiCategory: 'obese',
    sleepHours: 4,
  });
  const { points, index } = computeRiskScore(profile);
  await repository.saveRiskProfile({ ...profile, points, index });
}

async function saveLongestSession(repository: Repository, personId: string, note: string) {
  const session = buildNewSession({ personId, package: 'standard', assisted: true });
  await repository.createSession(session);
  await repository.markSessionInterrupted(session.id);
  for (const testKey of PACKAGE_TESTS.standard) {
    await repository.saveTestResult(
      buildTestResult({ sessionId: session.id, testKey, scaled: 0, errors: 12, ...LONGEST_RAW_VALUES[testKey] }),
    );
  }
  await repository.completeSession(session.id);
  await repository.saveSessionContext(session.id, { contextTags: [...CONTEXT_TAGS], note });
}
