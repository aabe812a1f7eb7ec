import { getChoiceFeedback, scoreChoices } from '@/exercises/choices/scoring';
import { defineExercise } from '@/exercises/defineExercise';

import { OrientationIllustration } from './OrientationIllustration';
import { OrientationView } from './OrientationView';
import { createQuestions } from './stimuli';
import { ORIENTATION_TEXT } from './text';

export const orientation = defineExercise({
  getInstructionSteps: () => ORIENTATION_TEXT.steps,
  Illustration: OrientationIllustration,
  isTimed: false,
  createStimuli: createQuestions,
  View: OrientationView,
  scoreTrials: scoreChoices,
  getPracticeFeedback: (trials) => getChoiceFeedback(trials, ORIENTATION_TEXT),
});
