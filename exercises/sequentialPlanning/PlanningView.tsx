import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InputGuard } from '@/components/InputGuard';
import type { ExerciseViewProps } from '@/exercises/defineExercise';

import { PuzzleView } from './PuzzleView';
import type { PlanningTrial } from './reducer';
import type { Puzzle } from './stimuli';
import { PLANNING_TEXT } from './text';

export function PlanningView({
  stimuli: puzzles,
  context,
  isPaused,
  onComplete,
}: ExerciseViewProps<Puzzle[], PlanningTrial>) {
  const [trials, setTrials] = useState<PlanningTrial[]>([]);
  const puzzleIndex = trials.length;
  const progress =
    context.round === 'practice'
      ? PLANNING_TEXT.practiceProgress
      : PLANNING_TEXT.formatProgress(puzzleIndex + 1, puzzles.length);

  function handleFinish(trial: PlanningTrial) {
    const finishedTrials = [...trials, trial];
    if (finishedTrials.length === puzzles.length) {
      onComplete(finishedTrials);
    } else {
      setTrials(finishedTrials);
    }
  }

  return (
    <InputGuard resetKey={puzzleIndex} style={styles.round}>
      <View>
        <AppText role="heading" variant="heading" isFixedSize>
          {PLANNING_TEXT.title}
        </AppText>
        <AppText color="textSecondary" isFixedSize>
          {PLANNING_TEXT.formatSubtitle(progress)}
        </AppText>
      </View>
      <PuzzleView
        key={puzzleIndex}
        puzzle={puzzles[puzzleIndex]}
        dominantHand={context.dominantHand}
        isPaused={isPaused}
        onFinish={handleFinish}
      />
    </InputGuard>
  );
}

const styles = StyleSheet.create({
  round: { flex: 1, gap: 10 },
});
