import type { TestKey } from '@/types/records';

import type { Exercise } from './defineExercise';
import { digitSpan } from './digitSpan';
import { emotionRecognition } from './emotionRecognition';
import { goNoGo } from './goNoGo';
import { orientation } from './orientation';
import { reactionTime } from './reactionTime';
import { sequentialPlanning } from './sequentialPlanning';
import { trailMakingA, trailMakingB } from './trailMaking';
import { wordRecallDelayed, wordRecallImmediate } from './wordRecall';

export const EXERCISES: Record<TestKey, Exercise> = {
  reaction_time: reactionTime,
  go_no_go: goNoGo,
  trail_making_a: trailMakingA,
  trail_making_b: trailMakingB,
  sequential_planning: sequentialPlanning,
  word_recall_immediate: wordRecallImmediate,
  word_recall_delayed: wordRecallDelayed,
  digit_span: digitSpan,
  orientation,
  emotion_recognition: emotionRecognition,
};
