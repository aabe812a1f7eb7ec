import { useState, type ComponentType } from 'react';

import type { ExerciseTraits } from '@/lib/session/runnerTypes';
import type { PracticeFeedback, RoundContext } from '@/types/exercise';
import type { TestKey, TestScore } from '@/types/records';

export interface ExerciseViewProps<Stimuli, Trial> {
  stimuli: Stimuli;
  context: RoundContext;
  /**
   * While true, the runner hides the view and blocks its input. The view stays mounted, stops its timers and keeps its
   * state; a stimulus that was on screen is replaced when this returns to false.
   */
  isPaused: boolean;
  /** Call once, when the round ends. Trials must be JSON-serialisable. */
  onComplete(trials: Trial[]): void;
}

export interface ReviewViewProps {
  context: RoundContext;
  isPaused: boolean;
  onComplete(): void;
}

/** What the runner needs to know about an exercise, apart from its rounds. */
interface ExerciseDescription extends ExerciseTraits {
  /** At most 3 short steps. They are also the text of "Read aloud". */
  getInstructionSteps(context: Pick<RoundContext, 'recallMode'>): string[];
  /** The drawing on the instruction card. It fills its parent. */
  Illustration: ComponentType;
  /** `View` shows the stimuli of `sourceTestKey` again. */
  review?: { sourceTestKey: TestKey; View: ComponentType<ReviewViewProps> };
}

interface ExerciseDefinition<Stimuli, Trial> extends ExerciseDescription {
  createStimuli(context: RoundContext): Stimuli;
  View: ComponentType<ExerciseViewProps<Stimuli, Trial>>;
  scoreTrials(trials: Trial[]): TestScore;
  getPracticeFeedback(trials: Trial[]): PracticeFeedback;
}

interface RoundViewProps {
  context: RoundContext;
  isPaused: boolean;
  onPracticeComplete(feedback: PracticeFeedback): void;
  onScoredComplete(score: TestScore, trialsJson: string): void;
}

export interface Exercise extends ExerciseDescription {
  RoundView: ComponentType<RoundViewProps>;
}

/** Binds an exercise's stimuli, view and scoring, so that the runner does not depend on their types. */
export function defineExercise<Stimuli, Trial>(definition: ExerciseDefinition<Stimuli, Trial>): Exercise {
  const { createStimuli, View, scoreTrials, getPracticeFeedback, ...description } = definition;

  function RoundView({ context, isPaused, onPracticeComplete, onScoredComplete }: RoundViewProps) {
    const [stimuli] = useState(() => createStimuli(context));

    function handleComplete(trials: Trial[]) {
      if (context.round === 'practice') {
        onPracticeComplete(getPracticeFeedback(trials));
      } else {
        onScoredComplete(scoreTrials(trials), JSON.stringify(trials));
      }
    }

    return <View stimuli={stimuli} context={context} isPaused={isPaused} onComplete={handleComplete} />;
  }

  return { ...description, RoundView };
}
