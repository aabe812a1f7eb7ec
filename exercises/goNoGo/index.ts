import { defineExercise } from '@/exercises/defineExercise';

import { GoNoGoIllustration } from './GoNoGoIllustration';
import { GoNoGoView } from './GoNoGoView';
import { getGoNoGoFeedback, scoreGoNoGo } from './scoring';
import { createGoNoGoStimuli } from './stimuli';
import { GO_NO_GO_TEXT } from './text';

export const goNoGo = defineExercise({
  getInstructionSteps: () => GO_NO_GO_TEXT.steps,
  Illustration: GoNoGoIllustration,
  isTimed: true,
  createStimuli: createGoNoGoStimuli,
  View: GoNoGoView,
  scoreTrials: scoreGoNoGo,
  getPracticeFeedback: getGoNoGoFeedback,
});
