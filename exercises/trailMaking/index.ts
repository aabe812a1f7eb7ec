import { createElement } from 'react';

import { defineExercise } from '@/exercises/defineExercise';

import { getTrailFeedback, scoreTrail } from './scoring';
import { createTrailStimuli, type TrailPart } from './stimuli';
import { TRAIL_TEXT } from './text';
import { TrailIllustration } from './TrailIllustration';
import { TrailView } from './TrailView';

function defineTrailMaking(part: TrailPart) {
  return defineExercise({
    getInstructionSteps: () => TRAIL_TEXT.steps[part],
    Illustration: () => createElement(TrailIllustration, { part }),
    isTimed: true,
    createStimuli: (context) => createTrailStimuli(part, context),
    View: TrailView,
    scoreTrials: scoreTrail,
    getPracticeFeedback: getTrailFeedback,
  });
}

export const trailMakingA = defineTrailMaking('a');
export const trailMakingB = defineTrailMaking('b');
