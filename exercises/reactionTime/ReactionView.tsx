import { useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { FixationCross } from '@/exercises/timing/FixationCross';
import { ResponseArea, STIMULUS_SIZE } from '@/exercises/timing/ResponseArea';
import { StageMessage } from '@/exercises/timing/StageMessage';
import { useTimedPhases } from '@/exercises/timing/useTimedPhases';

import {
  createReactionState,
  getIntervalOutcome,
  getPhaseDurationMs,
  getTrialNumber,
  reduceReaction,
  type ReactionTrial,
} from './reducer';
import type { ReactionStimuli } from './stimuli';
import { REACTION_TEXT } from './text';

export function ReactionView(props: ExerciseViewProps<ReactionStimuli, ReactionTrial>) {
  const { stimuli, context, isPaused, onComplete } = props;
  const { colors } = useTheme();
  const [state, dispatch] = useReducer(reduceReaction, stimuli, createReactionState);
  const { phase, trials } = state;
  const outcome = getIntervalOutcome(state);

  useTimedPhases({
    phase,
    durationMs: getPhaseDurationMs(state),
    isPaused,
    dispatch,
    onFinish: () => onComplete(trials),
  });

  return (
    <ResponseArea
      prompt={REACTION_TEXT.prompt}
      trialName={REACTION_TEXT.circle}
      trialNumber={getTrialNumber(state)}
      trialCount={stimuli.trialCount}
      dominantHand={context.dominantHand}
      dispatch={dispatch}
    >
      {phase === 'waiting' && <FixationCross />}
      {phase === 'stimulus' && (
        <View
          accessible
          role="img"
          aria-label={REACTION_TEXT.circle}
          style={[styles.circle, { backgroundColor: colors.primary }]}
        />
      )}
      {outcome !== null && outcome !== 'response' && <StageMessage {...REACTION_TEXT.notices[outcome]} />}
    </ResponseArea>
  );
}

const styles = StyleSheet.create({
  circle: { width: STIMULUS_SIZE, height: STIMULUS_SIZE, borderRadius: STIMULUS_SIZE / 2 },
});
