import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import { createRandom, type Random } from '@/lib/random';
import { clampValue } from '@/lib/statistics';
import { buildPerson, buildRiskProfile, buildScreening } from '@/test/builders/records';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import type { DomainScores, Person, ScreeningAnswer, TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';

const TYPICAL_SCORES: DomainScores = { memory: 78, attention: 80, planning: 80, orientation: 100, emotions: 86 };
const MS_PER_DAY = 86_400_000;
const NOISE_POINTS = 7;
/** About 1 KB, the size of a real test's trials, so that the database and the export have a realistic size. */
const SAMPLE_TRIALS_JSON = JSON.stringify(
  Array.from({ length: 12 }, (_trial, index) => ({
    index,
    delayMs: 2400,
    onsetMs: 81234.5,
    responseMs: 81612.5,
    isSample: true,
  })),
);
/** For tests that count correct answers: the number of equal steps between 0 and 100. */
const SCORE_STEP_COUNTS: Partial<Record<TestKey, number>> = {
  go_no_go: 20,
  word_recall_immediate: 8,
  word_recall_delayed: 8,
  digit_span: 6,
  orientation: 5,
  emotion_recognition: 12,
};

export interface SampleHistory {
  sessionCount: number;
  intervalDays?: number;
  daysSinceLastSession?: number;
  /** Points added to a domain's typical score in the session at `sessionIndex`. */
  getOffsets?(sessionIndex: number): Partial<DomainScores>;
}

export function getDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
}

export async function createSamplePerson(repository: Repository, overrides: Partial<Person>): Promise<string> {
  const person = buildPerson(overrides);
  await repository.createPerson(person);
  return person.id;
}

export async function saveSampleHistory(repository: Repository, personId: string, history: SampleHistory) {
  const { sessionCount, intervalDays = 30.4, daysSinceLastSession = 28, getOffsets } = history;
  const random = createRandom(sessionCount);

  for (let sessionIndex = 0; sessionIndex < sessionCount; sessionIndex++) {
    const laterSessionCount = sessionCount - 1 - sessionIndex;
    await saveCompletedSession(repository, {
      personId,
      completedAt: getDaysAgo(daysSinceLastSession + laterSessionCount * intervalDays),
      package: laterSessionCount % 4 === 3 ? 'quick' : 'standard',
      trialsJson: SAMPLE_TRIALS_JSON,
      scaledScores: drawScaledScores(random, getOffsets?.(sessionIndex) ?? {}),
    });
  }
}

export async function saveSampleScreening(repository: Repository, personId: string, daysAgo: number, yesCount: number) {
  const answers = Array.from({ length: 11 }, (_answer, index): ScreeningAnswer => {
    if (index < yesCount) return 'yes';
    return index % 4 === 0 ? 'sometimes' : 'no';
  });
  const respondent = yesCount >= 3 ? 'observer' : 'self';
  await repository.saveScreening(buildScreening({ personId, takenAt: getDaysAgo(daysAgo), answers, respondent }));
}

export async function saveSampleRiskProfile(repository: Repository, personId: string, daysAgo: number) {
  await repository.saveRiskProfile(
    buildRiskProfile({
      personId,
      savedAt: getDaysAgo(daysAgo),
      age: 68,
      familyHistory: 'one',
      hypertension: true,
      activityDays: 1,
      points: 7,
      index: 'moderate',
    }),
  );
}

function drawScaledScores(random: Random, offsets: Partial<DomainScores>): Partial<Record<TestKey, number>> {
  return Object.fromEntries(
    PACKAGE_TESTS.standard.map((testKey) => {
      const domain = TEST_DOMAINS[testKey];
      const noise = random.nextInteger(-NOISE_POINTS, NOISE_POINTS);
      const score = clampValue(TYPICAL_SCORES[domain] + (offsets[domain] ?? 0) + noise, 0, 100);
      const stepCount = SCORE_STEP_COUNTS[testKey] ?? 100;
      return [testKey, (Math.round((score * stepCount) / 100) * 100) / stepCount];
    }),
  );
}
