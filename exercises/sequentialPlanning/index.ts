import { defineExercise } from '@/exercises/defineExercise';

import { PlanningIllustration } from './PlanningIllustration';
import { PlanningView } from './PlanningView';
import { getPlanningFeedback, scorePlanning } from './scoring';
import { createPuzzles } from './stimuli';
import { PLANNING_TEXT } from './text';

export const sequentialPlanning = defineExercise({
  getInstructionSteps: () => PLANNING_TEXT.steps,
  Illustration: PlanningIllustration,
  isTimed: true,
  createStimuli: createPuzzles,
  View: PlanningView,
  scoreTrials: scorePlanning,
  getPracticeFeedback: getPlanningFeedback,
});
