import { defineExercise } from '@/exercises/defineExercise';

import { ReactionIllustration } from './ReactionIllustration';
import { ReactionView } from './ReactionView';
import { getReactionFeedback, scoreReactionTime } from './scoring';
import { createReactionStimuli } from './stimuli';
import { REACTION_TEXT } from './text';

export const reactionTime = defineExercise({
  getInstructionSteps: () => REACTION_TEXT.steps,
  Illustration: ReactionIllustration,
  isTimed: true,
  createStimuli: createReactionStimuli,
  View: ReactionView,
  scoreTrials: scoreReactionTime,
  getPracticeFeedback: getReactionFeedback,
});
