import { defineExercise } from '@/exercises/defineExercise';

import { DigitSpanIllustration } from './DigitSpanIllustration';
import { DigitSpanView } from './DigitSpanView';
import { getDigitSpanFeedback, scoreDigitSpan } from './scoring';
import { createDigitSpanStimuli } from './stimuli';
import { DIGIT_SPAN_TEXT } from './text';

export const digitSpan = defineExercise({
  getInstructionSteps: () => DIGIT_SPAN_TEXT.steps,
  Illustration: DigitSpanIllustration,
  isTimed: true,
  createStimuli: createDigitSpanStimuli,
  View: DigitSpanView,
  scoreTrials: scoreDigitSpan,
  getPracticeFeedback: getDigitSpanFeedback,
});
