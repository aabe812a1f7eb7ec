import { defineExercise } from '@/exercises/defineExercise';

import { DelayedRecallIllustration, ImmediateRecallIllustration } from './RecallIllustrations';
import { DelayedRecallView, ImmediateRecallView, ReviewView } from './RecallViews';
import { getDelayedFeedback, getImmediateFeedback, scoreRecall } from './scoring';
import { createRecallStimuli } from './stimuli';
import { RECALL_TEXT } from './text';

export const wordRecallImmediate = defineExercise({
  getInstructionSteps: ({ recallMode }) => RECALL_TEXT.getImmediateSteps(recallMode),
  Illustration: ImmediateRecallIllustration,
  isTimed: true,
  advancesWordList: true,
  createStimuli: (context) => createRecallStimuli('immediate', context),
  View: ImmediateRecallView,
  scoreTrials: scoreRecall,
  getPracticeFeedback: getImmediateFeedback,
});

export const wordRecallDelayed = defineExercise({
  getInstructionSteps: ({ recallMode }) => RECALL_TEXT.getDelayedSteps(recallMode),
  Illustration: DelayedRecallIllustration,
  isTimed: false,
  review: { sourceTestKey: 'word_recall_immediate', View: ReviewView },
  createStimuli: (context) => createRecallStimuli('delayed', context),
  View: DelayedRecallView,
  scoreTrials: scoreRecall,
  getPracticeFeedback: getDelayedFeedback,
});
