import { PACKAGE_TESTS } from '@/constants/tests';
import { StorageError } from '@/lib/db/storageError';
import { buildPerson, createRecordId, DEFAULT_TIMESTAMP } from '@/test/builders/records';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { buildTestScore } from '@/test/builders/testScore';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import type { TestKey } from '@/types/records';
import type { LifecycleState } from '@/types/services';

import { completeFinishedSessions } from './completeFinishedSessions';
import type { ExerciseTraits } from './runnerTypes';
import { createSessionRunner } from './sessionRunner';

const MINUTE_MS = 60_000;
const SCORE = buildTestScore('reaction_time', 80);
const EXERCISE_TRAITS = {
  ...Object.fromEntries(PACKAGE_TESTS.standard.map((testKey) => [testKey, { isTimed: true }])),
  word_recall_immediate: { isTimed: true, advancesWordList: true },
  orientation: { isTimed: false },
  word_recall_delayed: { isTimed: false, review: { sourceTestKey: 'word_recall_immediate' } },
} as Record<TestKey, ExerciseTraits>;

/** Starts a runner on a Standard session whose tests before `nextTestKey` were saved `savedAgoMs` earlier. */
async function startRunner(nextTestKey: TestKey, savedAgoMs = 0) {
  const repository = createInMemoryRepository();
  const person = buildPerson();
  await repository.createPerson(person);
  const sessionId = await saveOpenSession(repository, { personId: person.id, nextTestKey });
  let epochMs = Date.parse(DEFAULT_TIMESTAMP) + savedAgoMs;
  let seedCount = 0;
  const runner = createSessionRunner({
    repository,
    exercises: EXERCISE_TRAITS,
    session: (await repository.getSession(sessionId))!,
    savedResults: await repository.listTestResults(sessionId),
    dominantHand: 'right',
    seasons: 'northern',
    clock: { getEpochMs: () => epochMs, getUptimeMs: () => 0, getTimeZone: () => 'Europe/London' },
    createId: createRecordId,
    createSeed: () => ++seedCount,
  });
  await runner.startSession();

  return {
    runner,
    repository,
    person,
    sessionId,
    getState: runner.store.getState,
    async enterScoredRound() {
      runner.startPractice();
      runner.completePractice({ isSuccessful: true, message: 'Well done.' });
      await runner.startScoredRound();
    },
    async leaveApp(durationMs: number, state: LifecycleState = 'background') {
      await runner.handleLifecycleChange(state);
      epochMs += durationMs;
      await runner.handleLifecycleChange('active');
    },
  };
}

describe('progress', () => {
  it('starts at the first test without a result', async () => {
    const { getState } = await startRunner('trail_making_b');

    expect(getState()).toEqual({ testIndex: 3, step: { kind: 'instructions', isRestart: false }, overlay: null });
  });

  it('does not start the scored round before a practice round', async () => {
    const { runner, getState } = await startRunner('reaction_time');

    await runner.startScoredRound();

    expect(getState().step.kind).toBe('instructions');
  });

  it('stores one result when a round reports completion twice', async () => {
    const { runner, repository, sessionId, enterScoredRound } = await startRunner('reaction_time');
    await enterScoredRound();

    await Promise.all([runner.completeScoredRound(SCORE, '[]'), runner.completeScoredRound(SCORE, '[]')]);

    expect(await repository.listTestResults(sessionId)).toHaveLength(1);
  });

  it('completes the session after its last test', async () => {
    const { runner, repository, sessionId, enterScoredRound } = await startRunner('word_recall_delayed');
    await enterScoredRound();

    await runner.completeScoredRound(SCORE, '[]');

    expect(await repository.getSession(sessionId)).toMatchObject({ state: 'completed' });
  });
});

describe('background', () => {
  it('keeps a timed round after exactly 2 minutes', async () => {
    const { getState, enterScoredRound, leaveApp } = await startRunner('reaction_time');
    await enterScoredRound();

    await leaveApp(2 * MINUTE_MS);

    expect(getState()).toMatchObject({ step: { kind: 'round' }, overlay: { kind: 'paused' } });
  });

  it('restarts a timed round after more than 2 minutes', async () => {
    const { getState, enterScoredRound, leaveApp } = await startRunner('reaction_time');
    await enterScoredRound();

    await leaveApp(2 * MINUTE_MS + 1);

    expect(getState().step).toEqual({ kind: 'instructions', isRestart: true });
  });

  it('keeps a timed round under the notification shade for any time', async () => {
    const { getState, enterScoredRound, leaveApp } = await startRunner('reaction_time');
    await enterScoredRound();

    await leaveApp(10 * MINUTE_MS, 'inactive');

    expect(getState()).toMatchObject({ step: { kind: 'round' }, overlay: { kind: 'paused' } });
  });

  it('keeps an untimed round after more than 2 minutes', async () => {
    const { getState, enterScoredRound, leaveApp } = await startRunner('orientation');
    await enterScoredRound();

    await leaveApp(10 * MINUTE_MS);

    expect(getState().step.kind).toBe('round');
  });

  it('stores the session as paused', async () => {
    const { repository, sessionId, leaveApp } = await startRunner('reaction_time');

    await leaveApp(3 * MINUTE_MS);

    expect(await repository.getSession(sessionId)).toMatchObject({ state: 'paused' });
  });

  it('gives a restarted study phase the next word list', async () => {
    const { runner, getState, enterScoredRound, leaveApp } = await startRunner('word_recall_immediate');
    await enterScoredRound();
    await leaveApp(3 * MINUTE_MS);
    await runner.resumeSession();

    await enterScoredRound();

    expect(getState().step).toMatchObject({ context: { wordListCursor: 1 } });
  });
});

describe('resume', () => {
  it.each([
    ['reaction_time', { kind: 'countdown' }],
    ['orientation', null],
  ] as const)('covers a round of %s with %j', async (testKey, expectedOverlay) => {
    const { runner, getState, enterScoredRound } = await startRunner(testKey);
    await enterScoredRound();
    await runner.pauseSession();

    await runner.resumeSession();

    expect(getState().overlay).toEqual(expectedOverlay);
  });

  it.each([
    ['orientation', 30 * MINUTE_MS, null],
    ['orientation', 30 * MINUTE_MS + 1, { kind: 'review_intro' }],
    ['word_recall_immediate', 60 * MINUTE_MS, null],
  ] as const)('at %s, %d ms after the last result, shows %j', async (testKey, savedAgoMs, expectedOverlay) => {
    const { getState } = await startRunner(testKey, savedAgoMs);

    expect(getState().overlay).toEqual(expectedOverlay);
  });

  it('does not repeat the review at the next pause', async () => {
    const { runner, getState } = await startRunner('orientation', 60 * MINUTE_MS);
    runner.startReview();
    runner.completeReview();
    await runner.pauseSession();

    await runner.resumeSession();

    expect(getState().overlay).toBeNull();
  });
});

describe('launch', () => {
  it('completes a session whose results were all saved', async () => {
    const { runner, repository, person, sessionId, enterScoredRound } = await startRunner('word_recall_delayed');
    jest.spyOn(repository, 'completeSession').mockRejectedValueOnce(new StorageError('full', 'disk is full'));
    await enterScoredRound();
    await runner.completeScoredRound(SCORE, '[]');

    await completeFinishedSessions(repository, [person]);

    expect(await repository.getSession(sessionId)).toMatchObject({ state: 'completed' });
  });

  it('leaves a session with a pending test open', async () => {
    const { repository, person, sessionId } = await startRunner('word_recall_delayed');

    await completeFinishedSessions(repository, [person]);

    expect(await repository.getSession(sessionId)).toMatchObject({ state: 'in_progress' });
  });
});
