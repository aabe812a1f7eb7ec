import { TEST_DOMAINS } from '@/constants/tests';
import type { Person, RiskProfile, Screening, ScreeningAnswer, TestResult } from '@/types/records';
import type { NewSession } from '@/types/repository';

import { buildTestScore } from './testScore';

export const DEFAULT_TIMESTAMP = '2027-01-10T09:00:00.000Z';

let idCount = 0;

/** A UUID-shaped id that differs on each call. Pass `personId` or `sessionId` to link a record to its parent. */
export function createRecordId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildPerson(overrides: Partial<Person> = {}): Person {
  return {
    id: createRecordId(),
    name: 'Margaret',
    birthYear: 1958,
    dominantHand: 'right',
    recallMode: 'grid',
    createdAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildNewSession(overrides: Partial<NewSession> = {}): NewSession {
  return {
    id: createRecordId(),
    personId: createRecordId(),
    package: 'quick',
    assisted: false,
    recallMode: 'grid',
    startedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

/** `domain` and the raw score follow `testKey` and `scaled` unless they are overridden. */
export function buildTestResult(overrides: Partial<TestResult> = {}): TestResult {
  const { testKey = 'reaction_time', scaled = 80 } = overrides;
  return {
    id: createRecordId(),
    sessionId: createRecordId(),
    testKey,
    domain: TEST_DOMAINS[testKey],
    ...buildTestScore(testKey, scaled),
    completedAt: DEFAULT_TIMESTAMP,
    trialsJson: '[]',
    ...overrides,
  };
}

/** `flaggedCount` follows `answers` unless it is overridden. */
export function buildScreening(overrides: Partial<Screening> = {}): Screening {
  const { answers = Array<ScreeningAnswer>(11).fill('no') } = overrides;
  return {
    id: createRecordId(),
    personId: createRecordId(),
    takenAt: DEFAULT_TIMESTAMP,
    respondent: 'self',
    answers,
    flaggedCount: answers.filter((answer) => answer === 'yes').length,
    ...overrides,
  };
}

/** A profile without risk factors. `points`, `index` and `factorsJson` are not recomputed from the overrides. */
export function buildRiskProfile(overrides: Partial<RiskProfile> = {}): RiskProfile {
  return {
    id: createRecordId(),
    personId: createRecordId(),
    savedAt: DEFAULT_TIMESTAMP,
    age: 44,
    educationYears: 14,
    familyHistory: 'none',
    hypertension: false,
    diabetes: false,
    cholesterol: false,
    hearingLoss: false,
    smoker: false,
    depression: false,
    activityDays: 3,
    bmiCategory: 'normal',
    sleepHours: 7.5,
    points: 0,
    index: 'low',
    factorsJson: '[]',
    ...overrides,
  };
}
