import { useEffect, useEffectEvent, useReducer } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { InputGuard } from '@/components/InputGuard';
import type { ConfirmKey } from '@/exercises/choices/ConfirmRow';
import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { useStopwatch } from '@/exercises/timing/useStopwatch';

import { FinishPrompt } from './FinishPrompt';
import { GridResponse } from './GridResponse';
import { createRecallState, reduceRecall } from './reducer';
import type { RecallTrial, WordExposure } from './scoring';
import type { RecallStimuli } from './stimuli';
import { RECALL_TEXT } from './text';
import { TypedResponse } from './TypedResponse';

export type RecallViewProps = ExerciseViewProps<RecallStimuli, RecallTrial>;

interface ResponseViewProps extends RecallViewProps {
  question: string;
  exposures: WordExposure[];
}

/** Collects the recalled words, from the grid or typed. */
export function ResponseView({ question, exposures, stimuli, context, isPaused, onComplete }: ResponseViewProps) {
  const [state, dispatch] = useReducer(reduceRecall, stimuli.targets.length, createRecallState);
  const getElapsedMs = useStopwatch(!isPaused);
  const reportTrial = useEffectEvent(() => {
    const responseTimeMs = Math.round(getElapsedMs());
    onComplete([{ ...stimuli, exposures, mode: context.recallMode, responses: state.responses, responseTimeMs }]);
  });

  useEffect(() => {
    if (state.isFinished) reportTrial();
  }, [state.isFinished]);

  const confirmKey: ConfirmKey = {
    variant: 'secondary',
    label: RECALL_TEXT.done,
    dominantHand: context.dominantHand,
    onPress: () => dispatch({ type: 'submit' }),
  };

  return (
    <InputGuard resetKey={state.step} style={styles.response}>
      {state.step === 'confirming' ? (
        <FinishPrompt state={state} dispatch={dispatch} />
      ) : (
        <>
          <AppText role="heading" variant="heading">
            {question}
          </AppText>
          {context.recallMode === 'grid' ? (
            <GridResponse options={stimuli.options} state={state} dispatch={dispatch} confirmKey={confirmKey} />
          ) : (
            <TypedResponse state={state} dispatch={dispatch} confirmKey={confirmKey} isPaused={isPaused} />
          )}
        </>
      )}
    </InputGuard>
  );
}

const styles = StyleSheet.create({
  response: { flex: 1 },
});
