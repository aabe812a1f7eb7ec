import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import { toIsoDateTime } from '@/lib/format/dates';
import type { Round, RoundContext } from '@/types/exercise';
import type { TestKey, TestScore } from '@/types/records';

import type { RunnerOptions } from './runnerTypes';

const REVIEW_THRESHOLD_MS = 30 * 60_000;

/** A step's writes. Running it again after a failure repeats only idempotent writes. */
export type RetryableWrite = () => Promise<void>;

/** The stored side of a running session: which tests have results, and the writes that add to them. */
export function createSessionProgress(options: RunnerOptions) {
  const { repository, exercises, session, savedResults, clock, createId, createSeed, dominantHand, seasons } = options;
  const testKeys = PACKAGE_TESTS[session.package];
  const completionTimes = new Map(savedResults.map((result) => [result.testKey, Date.parse(result.completedAt)]));
  let wordListCursor = session.wordListCursor ?? 0;
  let lastReviewEpochMs: number | null = null;

  function listPendingTests(): TestKey[] {
    return testKeys.filter((testKey) => !completionTimes.has(testKey));
  }

  function isReviewDue(testKey: TestKey): boolean {
    const { review } = exercises[testKey];
    const sourceEpochMs = review && completionTimes.get(review.sourceTestKey);
    if (sourceEpochMs === undefined) return false;
    // The absolute value also covers a clock that was set back, when the real delay is unknown.
    return Math.abs(clock.getEpochMs() - (lastReviewEpochMs ?? sourceEpochMs)) > REVIEW_THRESHOLD_MS;
  }

  return {
    testKeys,
    listPendingTests,

    /** The pending test whose stimuli must be shown again before the session continues. */
    findTestToReview: () => listPendingTests().find(isReviewDue),

    recordReview() {
      lastReviewEpochMs = clock.getEpochMs();
    },

    async advanceWordList() {
      wordListCursor = await repository.advanceWordListCursor(session.id);
    },

    createRoundContext(round: Round): RoundContext {
      return {
        round,
        seed: createSeed(),
        dominantHand,
        recallMode: session.recallMode,
        wordListCursor,
        seasons,
        startEpochMs: clock.getEpochMs(),
        timeZone: clock.getTimeZone(),
      };
    },

    /** Fixes the result's id and time now, so that every retry writes the same row. */
    createResultWrite(testKey: TestKey, score: TestScore, trialsJson: string): RetryableWrite {
      const completedEpochMs = clock.getEpochMs();
      const result = {
        ...score,
        id: createId(),
        sessionId: session.id,
        testKey,
        domain: TEST_DOMAINS[testKey],
        completedAt: toIsoDateTime(completedEpochMs),
        trialsJson,
      };
      return async () => {
        await repository.saveTestResult(result);
        completionTimes.set(testKey, completedEpochMs);
      };
    },
  };
}
