import { useReducer } from 'react';

import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { useTimedPhases } from '@/exercises/timing/useTimedPhases';

import { DigitPresentation } from './DigitPresentation';
import { DigitRecall } from './DigitRecall';
import { createDigitSpanState, getPhaseDurationMs, reduceDigitSpan, type DigitSpanTrial } from './reducer';
import type { DigitSpanStimuli } from './stimuli';

export function DigitSpanView(props: ExerciseViewProps<DigitSpanStimuli, DigitSpanTrial>) {
  const { stimuli, context, isPaused, onComplete } = props;
  const [state, dispatch] = useReducer(reduceDigitSpan, stimuli, createDigitSpanState);
  const { phase, sequence, digitIndex, response, trials } = state;

  useTimedPhases({
    phase,
    durationMs: getPhaseDurationMs(state),
    isPaused,
    dispatch,
    onFinish: () => onComplete(trials),
  });

  if (phase !== 'recall' && phase !== 'finished') {
    return <DigitPresentation phase={phase} sequence={sequence} digitIndex={digitIndex} />;
  }
  return (
    <DigitRecall
      length={sequence.length}
      response={response}
      dominantHand={context.dominantHand}
      isPaused={isPaused}
      onEnter={(digit) => dispatch({ type: 'digit_entered', digit })}
      onDelete={() => dispatch({ type: 'digit_deleted' })}
      onConfirm={(responseMs) => dispatch({ type: 'confirmed', responseMs })}
    />
  );
}
