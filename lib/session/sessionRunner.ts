import { createStore } from 'zustand/vanilla';

import { getStorageErrorKind } from '@/lib/db/storageError';
import type { PracticeFeedback, Round } from '@/types/exercise';
import type { TestScore } from '@/types/records';
import type { LifecycleState } from '@/types/services';

import type { RunnerOptions, RunnerOverlay, RunnerState } from './runnerTypes';
import { createSessionProgress, type RetryableWrite } from './sessionProgress';

const BACKGROUND_LIMIT_MS = 2 * 60_000;

export type SessionRunner = ReturnType<typeof createSessionRunner>;

/**
 * The state machine of one package: instructions → practice → feedback → scored round → save, for each test, with
 * pauses and interruptions as overlays. An action that does not apply to the current state is ignored.
 */
export function createSessionRunner(options: RunnerOptions) {
  const { repository, exercises, session, clock } = options;
  const progress = createSessionProgress(options);
  const store = createStore<RunnerState>(() => ({ testIndex: 0, step: { kind: 'saving' }, overlay: null }));
  const { getState, setState } = store;
  let roundCount = 0;
  let failedWrite: RetryableWrite | null = null;
  let backgroundEpochMs: number | null = null;

  const getTestKey = () => progress.testKeys[getState().testIndex];
  const isInTimedRound = () => getState().step.kind === 'round' && exercises[getTestKey()].isTimed;

  /** `write` ends by setting the next step. If it rejects, it is kept, with its data, for `retrySave`. */
  async function runWrite(write: RetryableWrite) {
    failedWrite = null;
    setState({ step: { kind: 'saving' } });
    try {
      await write();
    } catch (error) {
      failedWrite = write;
      setState({ step: { kind: 'save_failed', errorKind: getStorageErrorKind(error) } });
    }
  }

  /** `paused` and `in_progress` resume alike, so a failed write loses nothing and does not interrupt the person. */
  async function storeOpenState(state: 'paused' | 'in_progress') {
    await repository.setSessionState(session.id, state).catch(() => undefined);
  }

  async function showNextTest() {
    const [nextTestKey] = progress.listPendingTests();
    if (nextTestKey !== undefined) {
      setState({ testIndex: progress.testKeys.indexOf(nextTestKey), step: { kind: 'instructions', isRestart: false } });
      return;
    }
    setState({ testIndex: progress.testKeys.length - 1 });
    await repository.completeSession(session.id);
    setState({ step: { kind: 'completed' }, overlay: null });
  }

  function showRound(round: Round) {
    setState({ step: { kind: 'round', roundId: ++roundCount, context: progress.createRoundContext(round) } });
  }

  function getResumeOverlay(): RunnerOverlay | null {
    if (progress.findTestToReview() !== undefined) return { kind: 'review_intro' };
    return isInTimedRound() ? { kind: 'countdown' } : null;
  }

  async function pauseSession() {
    const { step, overlay } = getState();
    if (step.kind === 'completed' || overlay?.kind === 'paused') return;
    setState({ overlay: { kind: 'paused' } });
    await storeOpenState('paused');
  }

  return {
    store,
    testKeys: progress.testKeys,
    pauseSession,

    /** Call once. Shows the first test without a result, or completes a session that has them all. */
    async startSession() {
      setState({ overlay: getResumeOverlay() });
      await runWrite(showNextTest);
      if (session.state === 'paused') await storeOpenState('in_progress');
    },

    startPractice() {
      const { kind } = getState().step;
      if (kind === 'instructions' || kind === 'feedback') showRound('practice');
    },

    completePractice(feedback: PracticeFeedback) {
      if (getState().step.kind === 'round') setState({ step: { kind: 'feedback', feedback } });
    },

    async startScoredRound() {
      if (getState().step.kind !== 'feedback') return;
      if (!exercises[getTestKey()].advancesWordList) return showRound('scored');
      await runWrite(async () => {
        await progress.advanceWordList();
        showRound('scored');
      });
    },

    async completeScoredRound(score: TestScore, trialsJson: string) {
      if (getState().step.kind !== 'round') return;
      const saveResult = progress.createResultWrite(getTestKey(), score, trialsJson);
      await runWrite(async () => {
        await saveResult();
        await showNextTest();
      });
    },

    async retrySave() {
      if (failedWrite !== null) await runWrite(failedWrite);
    },

    async resumeSession() {
      if (getState().overlay?.kind !== 'paused') return;
      setState({ overlay: getResumeOverlay() });
      await storeOpenState('in_progress');
    },

    completeCountdown() {
      if (getState().overlay?.kind === 'countdown') setState({ overlay: null });
    },

    /** Call after `markSessionInterrupted` has succeeded, so that no reviewed session is stored without the label. */
    startReview() {
      const testKey = progress.findTestToReview();
      if (getState().overlay?.kind !== 'review_intro') return;
      setState({
        overlay: testKey ? { kind: 'review', testKey, context: progress.createRoundContext('scored') } : null,
      });
    },

    completeReview() {
      if (getState().overlay?.kind !== 'review') return;
      progress.recordReview();
      setState({ overlay: getResumeOverlay() });
    },

    /** Measures absence on wall time, because the uptime clock stops while the phone sleeps. */
    async handleLifecycleChange(state: LifecycleState) {
      if (state === 'background') backgroundEpochMs ??= clock.getEpochMs();
      if (state !== 'active') return pauseSession();

      const absenceMs = Math.abs(clock.getEpochMs() - (backgroundEpochMs ?? clock.getEpochMs()));
      backgroundEpochMs = null;
      if (absenceMs > BACKGROUND_LIMIT_MS && isInTimedRound()) {
        setState({ step: { kind: 'instructions', isRestart: true } });
        await pauseSession();
      }
    },
  };
}
