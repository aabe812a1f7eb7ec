import { useReducer } from 'react';

import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { FixationCross } from '@/exercises/timing/FixationCross';
import { ResponseArea } from '@/exercises/timing/ResponseArea';
import { StageMessage } from '@/exercises/timing/StageMessage';
import { useTimedPhases } from '@/exercises/timing/useTimedPhases';

import { createGoNoGoState, getPhaseDurationMs, reduceGoNoGo, type GoNoGoTrial } from './reducer';
import { SignalShape } from './SignalShape';
import type { GoNoGoStimuli } from './stimuli';
import { GO_NO_GO_TEXT } from './text';

export function GoNoGoView({ stimuli, context, isPaused, onComplete }: ExerciseViewProps<GoNoGoStimuli, GoNoGoTrial>) {
  const [state, dispatch] = useReducer(reduceGoNoGo, stimuli, createGoNoGoState);
  const { phase, trials } = state;

  useTimedPhases({
    phase,
    durationMs: getPhaseDurationMs(state),
    isPaused,
    dispatch,
    onFinish: () => onComplete(trials),
  });

  return (
    <ResponseArea
      prompt={GO_NO_GO_TEXT.prompt}
      trialName={GO_NO_GO_TEXT.trialName}
      trialNumber={Math.min(trials.length + 1, stimuli.signals.length)}
      trialCount={stimuli.signals.length}
      dominantHand={context.dominantHand}
      dispatch={dispatch}
    >
      {phase === 'lead_in' && <StageMessage title={GO_NO_GO_TEXT.leadIn} />}
      {phase === 'gap' && <FixationCross />}
      {phase === 'stimulus' && <SignalShape signal={state.stimuli.signals[trials.length]} />}
    </ResponseArea>
  );
}
