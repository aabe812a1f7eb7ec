import type { Round } from '@/types/exercise';
import type { TestKey } from '@/types/records';

import { pressButton, waitForInput } from './actions';
import { playDigitSpan } from './players/digitSpan';
import { playEmotionRecognition } from './players/emotionRecognition';
import { playGoNoGo } from './players/goNoGo';
import { playOrientation } from './players/orientation';
import { playReactionTime } from './players/reactionTime';
import { playSequentialPlanning } from './players/sequentialPlanning';
import { playTrailMakingA, playTrailMakingB } from './players/trailMaking';
import { playWordRecallDelayed, playWordRecallImmediate } from './players/wordRecall';

const PLAYERS: Record<TestKey, (round: Round) => Promise<void>> = {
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

/** From the instruction card, plays the practice round and starts the scored one. */
export async function enterScoredRound(testKey: TestKey): Promise<void> {
  await pressButton('Try a practice round');
  await PLAYERS[testKey]('practice');
  await waitForInput();
  await pressButton('Start the test');
}

/** From the instruction card, plays both rounds. */
export async function playTest(testKey: TestKey): Promise<void> {
  await enterScoredRound(testKey);
  await PLAYERS[testKey]('scored');
  await waitForInput();
}
