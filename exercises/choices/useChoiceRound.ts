import { useEffect, useEffectEvent, useReducer } from 'react';

import { useStopwatch } from '@/exercises/timing/useStopwatch';
import { computeSum } from '@/lib/statistics';

import { reduceChoices, type ChoiceAnswer } from './reducer';

interface ChoiceRoundOptions<Trial> {
  questionCount: number;
  isPaused: boolean;
  onComplete(trials: Trial[]): void;
}

/** A sequence of single-choice questions, each selected and then confirmed. */
export function useChoiceRound<Trial extends ChoiceAnswer>(options: ChoiceRoundOptions<Trial>) {
  const [{ trials, selection }, dispatch] = useReducer(reduceChoices<Trial>, { trials: [], selection: null });
  const getElapsedMs = useStopwatch(!options.isPaused);
  const isComplete = trials.length >= options.questionCount;
  const reportCompletion = useEffectEvent(() => options.onComplete(trials));

  useEffect(() => {
    if (isComplete) reportCompletion();
  }, [isComplete]);

  return {
    questionIndex: Math.min(trials.length, options.questionCount - 1),
    selection,
    selectOption: (option: string) => dispatch({ type: 'select', option }),
    confirmSelection(createTrial: (answer: ChoiceAnswer) => Trial) {
      if (selection === null) return;
      const responseTimeMs = Math.round(getElapsedMs() - computeSum(trials.map((trial) => trial.responseTimeMs)));
      dispatch({ type: 'confirm', trial: createTrial({ response: selection, responseTimeMs }) });
    },
  };
}
