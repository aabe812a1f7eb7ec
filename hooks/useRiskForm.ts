import { useEffect } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useServices } from '@/contexts/ServicesContext';
import { computeAge } from '@/lib/persons/age';
import { EMPTY_BMI_FORM, getBmiCategory, parseBmiForm } from '@/lib/risk/bmi';
import { getRiskFormValues, parseRiskForm, type RiskAnswers, type RiskFormValues } from '@/lib/risk/riskForm';
import { createRiskProfile } from '@/lib/risk/riskProfile';
import type { Person } from '@/types/records';

import { useGuardedSave } from './useGuardedSave';
import { useParsedForm } from './useParsedForm';

export type RiskFormControl = Control<RiskFormValues, unknown, RiskAnswers>;

const BMI_FIELD_NAMES = Object.keys(EMPTY_BMI_FORM) as (keyof typeof EMPTY_BMI_FORM)[];

export function useRiskForm(person: Person, previousAnswers: RiskAnswers | undefined, onSaved: () => void) {
  const { clock, createId } = useServices();
  const { control, formState, handleSubmit, resetField, setValue } = useParsedForm<RiskFormValues, RiskAnswers>(
    getRiskFormValues(previousAnswers),
    parseRiskForm,
  );
  const saveForm = useGuardedSave(formState.isDirty);
  const bmiResult = useWatch({ control, compute: parseBmiForm });
  const bmi = 'values' in bmiResult ? bmiResult.values : null;

  useEffect(() => {
    if (bmi !== null) setValue('bmiCategory', getBmiCategory(bmi), { shouldDirty: true });
  }, [bmi, setValue]);

  function saveProfile(answers: RiskAnswers) {
    const profile = createRiskProfile(createId(), person, answers, clock.getEpochMs());
    return saveForm((repository) => repository.saveRiskProfile(profile), onSaved);
  }

  return {
    control,
    age: computeAge(person.birthYear, clock.getEpochMs()),
    /** The calculator's result, which also selects its category. */
    bmi,
    clearCalculator: () => BMI_FIELD_NAMES.forEach((name) => resetField(name)),
    submitForm: handleSubmit(saveProfile),
  };
}
