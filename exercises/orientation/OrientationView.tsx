import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { ChoiceQuestion } from '@/exercises/choices/ChoiceQuestion';
import type { ChoiceTrial } from '@/exercises/choices/scoring';
import { useChoiceRound } from '@/exercises/choices/useChoiceRound';
import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { getLocalTime } from '@/lib/localTime';

import { getAcceptedAnswers } from './answers';
import { MIN_PICTURE_HEIGHT, QuestionPicture } from './QuestionPicture';
import { getOptions, type Question, type QuestionKind } from './stimuli';
import { ORIENTATION_TEXT } from './text';

export interface OrientationTrial extends ChoiceTrial {
  kind: QuestionKind;
  answerEpochMs: number;
  timeZone: string;
}

export function OrientationView(props: ExerciseViewProps<Question[], OrientationTrial>) {
  const { stimuli: questions, context, isPaused, onComplete } = props;
  const { clock } = useServices();
  const { questionIndex, selection, selectOption, confirmSelection } = useChoiceRound({
    questionCount: questions.length,
    isPaused,
    onComplete,
  });
  // A pause can last days, so the numeric options follow the date at the latest resume.
  const [resume, setResume] = useState({ isPaused, epochMs: context.startEpochMs });
  if (resume.isPaused !== isPaused) setResume({ isPaused, epochMs: clock.getEpochMs() });

  const { kind } = questions[questionIndex];
  const options = getOptions(questions[questionIndex], getLocalTime(resume.epochMs, context.timeZone));

  function handleConfirm() {
    const answerEpochMs = clock.getEpochMs();
    const acceptedAnswers = getAcceptedAnswers(kind, answerEpochMs, context);
    confirmSelection((answer) => ({
      ...answer,
      kind,
      options,
      acceptedAnswers,
      answerEpochMs,
      timeZone: context.timeZone,
    }));
  }

  return (
    <ChoiceQuestion
      dominantHand={context.dominantHand}
      questionIndex={questionIndex}
      questionCount={questions.length}
      title={ORIENTATION_TEXT.questions[kind]}
      picture={{
        preferredAspectRatio: 0,
        minHeight: MIN_PICTURE_HEIGHT,
        render: ({ height }) => <QuestionPicture kind={kind} height={height} />,
      }}
      options={options}
      selection={selection}
      onSelect={selectOption}
      onConfirm={handleConfirm}
    />
  );
}
