import { getChoiceFeedback, scoreChoices } from '@/exercises/choices/scoring';
import { defineExercise } from '@/exercises/defineExercise';

import { EmotionIllustration } from './EmotionIllustration';
import { EmotionView } from './EmotionView';
import { createFaceQuestions } from './stimuli';
import { EMOTION_TEXT } from './text';

export const emotionRecognition = defineExercise({
  getInstructionSteps: () => EMOTION_TEXT.steps,
  Illustration: EmotionIllustration,
  isTimed: false,
  createStimuli: createFaceQuestions,
  View: EmotionView,
  scoreTrials: scoreChoices,
  getPracticeFeedback: (trials) => getChoiceFeedback(trials, EMOTION_TEXT),
});
