import { useAssets } from 'expo-asset';

import { ChoiceQuestion } from '@/exercises/choices/ChoiceQuestion';
import type { ChoiceAnswer } from '@/exercises/choices/reducer';
import { useChoiceRound } from '@/exercises/choices/useChoiceRound';
import type { ExerciseViewProps } from '@/exercises/defineExercise';
import { clampValue } from '@/lib/statistics';

import { FACE_IMAGES } from './faceImages';
import { FacePicture } from './FacePicture';
import type { FaceQuestion } from './stimuli';
import { EMOTION_TEXT } from './text';

const PREFERRED_FACE_WIDTH_FRACTION = 0.85;
const MIN_FACE_SIZE = 120;

export function EmotionView(props: ExerciseViewProps<FaceQuestion[], FaceQuestion & ChoiceAnswer>) {
  const { stimuli: questions, context, isPaused, onComplete } = props;
  // Preloads every face, already during practice.
  useAssets(Object.values(FACE_IMAGES));
  const { questionIndex, selection, selectOption, confirmSelection } = useChoiceRound({
    questionCount: questions.length,
    isPaused,
    onComplete,
  });
  const question = questions[questionIndex];

  return (
    <ChoiceQuestion
      dominantHand={context.dominantHand}
      questionIndex={questionIndex}
      questionCount={questions.length}
      title={EMOTION_TEXT.question}
      picture={{
        preferredAspectRatio: PREFERRED_FACE_WIDTH_FRACTION,
        render: ({ width, height }) => (
          <FacePicture
            faceId={question.faceId}
            label={EMOTION_TEXT.formatFaceLabel(questionIndex + 1)}
            size={clampValue(height, MIN_FACE_SIZE, width)}
          />
        ),
      }}
      options={question.options}
      selection={selection}
      onSelect={selectOption}
      onConfirm={() => confirmSelection((answer) => ({ ...question, ...answer }))}
    />
  );
}
