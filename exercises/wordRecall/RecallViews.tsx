import { useState } from 'react';

import type { ReviewViewProps } from '@/exercises/defineExercise';

import { ResponseView, type RecallViewProps } from './ResponseView';
import type { WordExposure } from './scoring';
import { getWordList } from './stimuli';
import { StudyView } from './StudyView';
import { RECALL_TEXT } from './text';

export function ImmediateRecallView(props: RecallViewProps) {
  const [exposures, setExposures] = useState<WordExposure[] | null>(null);

  return exposures === null ? (
    <StudyView
      title={RECALL_TEXT.studyTitle}
      words={props.stimuli.targets}
      isPaused={props.isPaused}
      onComplete={setExposures}
    />
  ) : (
    <ResponseView {...props} question={RECALL_TEXT.immediateQuestion} exposures={exposures} />
  );
}

export function DelayedRecallView(props: RecallViewProps) {
  const { context, stimuli } = props;
  const question =
    context.round === 'practice'
      ? RECALL_TEXT.formatControlsQuestion(context.recallMode, stimuli.targets[0])
      : RECALL_TEXT.delayedQuestion;

  return <ResponseView {...props} question={question} exposures={[]} />;
}

export function ReviewView({ context, isPaused, onComplete }: ReviewViewProps) {
  return (
    <StudyView
      title={RECALL_TEXT.reviewTitle}
      words={getWordList(context.wordListCursor).targets}
      isPaused={isPaused}
      onComplete={() => onComplete()}
    />
  );
}
