import type { Page } from '@playwright/test';

import type { Round } from '@/types/exercise';
import type { TestKey } from '@/types/records';

import { pressButton } from './fixtures';
import { playDigitSpan } from './players/digitSpan';
import { playEmotionRecognition } from './players/emotionRecognition';
import { playGoNoGo } from './players/goNoGo';
import { playOrientation } from './players/orientation';
import { playReactionTime } from './players/reactionTime';
import { playSequentialPlanning } from './players/sequentialPlanning';
import { playTrailMakingA, playTrailMakingB } from './players/trailMaking';
import { playWordRecallDelayed, playWordRecallImmediate } from './players/wordRecall';

const PLAYERS: Record<TestKey, (page: Page, round: Round) => Promise<void>> = {
  digit_span: playDigitSpan,
  emotion_recognition: playEmotionRecognition,
  go_no_go: playGoNoGo,
  orientation: playOrientation,
  reaction_time: playReactionTime,
  sequential_planning: playSequentialPlanning,
  trail_making_a: playTrailMakingA,
  trail_making_b: playTrailMakingB,
  word_recall_delayed: playWordRecallDelayed,
  word_recall_immediate: playWordRecallImmediate,
};

/** From the instruction card, plays the practice round and starts the scored one. Requires `page.clock.install()`. */
export async function enterScoredRound(page: Page, testKey: TestKey): Promise<void> {
  await pressButton(page, 'Try a practice round');
  await PLAYERS[testKey](page, 'practice');
  await pressButton(page, 'Start the test');
}

/** From the instruction card, plays both rounds. */
export async function playTest(page: Page, testKey: TestKey): Promise<void> {
  await enterScoredRound(page, testKey);
  await PLAYERS[testKey](page, 'scored');
}
