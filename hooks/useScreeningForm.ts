import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { SCREENING_QUESTIONS } from '@/constants/text/screening';
import { useServices } from '@/contexts/ServicesContext';
import { toIsoDateTime } from '@/lib/format/dates';
import {
  EMPTY_SCREENING_FORM,
  parseScreeningForm,
  type ScreeningDetails,
  type ScreeningFormValues,
} from '@/lib/screening/screeningForm';

import { useGuardedSave } from './useGuardedSave';
import { useParsedForm } from './useParsedForm';

export type ScreeningFormControl = Control<ScreeningFormValues, unknown, ScreeningDetails>;

const INTRODUCTION_INDEX = -1;

export function useScreeningForm(personId: string, onSaved: (screeningId: string) => void) {
  const { clock, createId } = useServices();
  const { control, handleSubmit, trigger } = useParsedForm<ScreeningFormValues, ScreeningDetails>(
    EMPTY_SCREENING_FORM,
    parseScreeningForm,
  );
  const [respondent, answers] = useWatch({ control, name: ['respondent', 'answers'] });
  const [questionIndex, setQuestionIndex] = useState(INTRODUCTION_INDEX);
  const isIntroduction = questionIndex === INTRODUCTION_INDEX;
  const isLastQuestion = questionIndex === SCREENING_QUESTIONS.length - 1;
  const hasAnswers = answers.some((answer) => answer !== null);
  const saveForm = useGuardedSave(hasAnswers, isIntroduction ? undefined : () => setQuestionIndex(questionIndex - 1));

  function saveScreening(details: ScreeningDetails) {
    const screening = { ...details, id: createId(), personId, takenAt: toIsoDateTime(clock.getEpochMs()) };
    return saveForm(
      (repository) => repository.saveScreening(screening),
      () => onSaved(screening.id),
    );
  }

  /** Validates the current step, then shows the next one or saves the screening. */
  async function goForward() {
    if (isLastQuestion) return handleSubmit(saveScreening)();
    const isValid = await trigger(isIntroduction ? 'respondent' : `answers.${questionIndex}`, { shouldFocus: true });
    if (isValid) setQuestionIndex(questionIndex + 1);
  }

  return {
    control,
    /** Null on the introduction. */
    question:
      isIntroduction || respondent === null ? null : { index: questionIndex, respondent, isLast: isLastQuestion },
    goForward,
  };
}
