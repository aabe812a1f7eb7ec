import { createRandom } from '@/lib/random';
import type { RoundContext } from '@/types/exercise';

import { EMOTION_LABELS, EMOTION_TEXT } from './text';

type Emotion = keyof typeof EMOTION_LABELS;

export type FaceId = `${Emotion}-${1 | 2}`;

export interface FaceQuestion {
  faceId: FaceId | 'practice';
  options: readonly string[];
  acceptedAnswers: readonly string[];
}

const EMOTIONS = Object.keys(EMOTION_LABELS) as Emotion[];

/** The options keep one order, so that nobody has to search for them again on each trial. */
const SCORED_QUESTIONS: FaceQuestion[] = EMOTIONS.flatMap((emotion) =>
  ([1, 2] as const).map((variant) => ({
    faceId: `${emotion}-${variant}` as const,
    options: Object.values(EMOTION_LABELS),
    acceptedAnswers: [EMOTION_LABELS[emotion]],
  })),
);

export function createFaceQuestions({ round, seed }: Pick<RoundContext, 'round' | 'seed'>): FaceQuestion[] {
  const random = createRandom(seed);
  if (round === 'scored') return random.shuffleItems(SCORED_QUESTIONS);
  const { practiceAnswer, practiceDistractors } = EMOTION_TEXT;
  const options = random.shuffleItems([practiceAnswer, ...practiceDistractors]);
  return [{ faceId: 'practice', options, acceptedAnswers: [practiceAnswer] }];
}
