import { PACKAGE_TESTS } from '@/constants/tests';
import { createStorageService } from '@/lib/db/storageService';
import { completeFinishedSessions } from '@/lib/session/completeFinishedSessions';
import type { RunnerOptions } from '@/lib/session/runnerTypes';
import { createSessionRunner, type SessionRunner } from '@/lib/session/sessionRunner';
import { createRecordId, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { buildTestScore } from '@/test/builders/testScore';
import type { TestResult } from '@/types/records';
import type { Repository } from '@/types/repository';
import type { Clock } from '@/types/services';
import type { DatabaseFile } from '@/types/storage';

// The registry imports React Native, which does not load under plain Node.
const EXERCISE_TRAITS = {
  ...Object.fromEntries(PACKAGE_TESTS.standard.map((testKey) => [testKey, { isTimed: true }])),
  word_recall_immediate: { isTimed: true, advancesWordList: true },
  word_recall_delayed: { isTimed: false, review: { sourceTestKey: 'word_recall_immediate' } },
} as RunnerOptions['exercises'];

/** One play of a scored round. `trialsJson` is unique, so it identifies the play that was stored. */
export type Attempt = Pick<TestResult, 'testKey' | 'scaled' | 'trialsJson'>;

export interface AdjustableClock extends Clock {
  addMilliseconds(offsetMs: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let epochMs = Date.parse(DEFAULT_TIMESTAMP);
  return {
    getEpochMs: () => epochMs,
    getUptimeMs: () => 0,
    getTimeZone: () => 'UTC',
    addMilliseconds(offsetMs) {
      epochMs += offsetMs;
    },
  };
}

/** What `useAppLaunch` does, in a new process: nothing in memory carries over from an earlier launch. */
export async function launchApp(file: DatabaseFile): Promise<Repository> {
  const repository = await createStorageService(file).openRepository();
  await completeFinishedSessions(repository, await repository.listPersons());
  return repository;
}

export interface RunningSession {
  sessionId: string;
  repository: Repository;
  runner: SessionRunner;
}

/** What `useSessionRunner` does when the Test Runner screen opens. */
export async function openRunner(repository: Repository, sessionId: string, clock: Clock): Promise<RunningSession> {
  const session = await repository.getSession(sessionId);
  if (!session) throw new Error(`session "${sessionId}" does not exist`);
  const runner = createSessionRunner({
    repository,
    session,
    savedResults: await repository.listTestResults(sessionId),
    exercises: EXERCISE_TRAITS,
    dominantHand: 'right',
    seasons: 'northern',
    clock,
    createId: createRecordId,
    createSeed: () => 1,
  });
  await runner.startSession();
  return { sessionId, repository, runner };
}

export function getStepKind({ runner }: RunningSession) {
  return runner.store.getState().step.kind;
}

/** Dismisses any overlay and advances from the current step to the current test's scored round. */
export async function enterScoredRound(running: RunningSession): Promise<void> {
  const { runner, repository, sessionId } = running;
  await runner.resumeSession();
  if (runner.store.getState().overlay?.kind === 'review_intro') {
    await repository.markSessionInterrupted(sessionId);
    runner.startReview();
    runner.completeReview();
  }
  runner.completeCountdown();
  if (getStepKind(running) === 'round') return;

  runner.startPractice();
  runner.completePractice({ isSuccessful: true, message: '' });
  await runner.startScoredRound();
  await runner.retrySave();
}

export function createAttempt({ runner }: RunningSession, scaled: number): Attempt {
  const testKey = runner.testKeys[runner.store.getState().testIndex];
  return { testKey, scaled, trialsJson: JSON.stringify([createRecordId()]) };
}

/** Reports the attempt twice, as a double tap on the last trial would, and retries once if the save fails. */
export async function submitAttempt({ runner }: RunningSession, attempt: Attempt): Promise<void> {
  const submitResult = () =>
    runner.completeScoredRound(buildTestScore(attempt.testKey, attempt.scaled), attempt.trialsJson);
  await Promise.all([submitResult(), submitResult()]);
  await runner.retrySave();
}

export function toAttempt({ testKey, scaled, trialsJson }: Attempt): Attempt {
  return { testKey, scaled, trialsJson };
}
