import { RISK_FORM_TEXT } from '@/constants/text/risk';
import { parseNumberField } from '@/lib/input/numbers';
import { combineFieldResults, getFormErrors, requireChoice, type FormResult } from '@/lib/input/parseResult';
import type { FamilyHistory, RiskInput } from '@/types/records';

import { EMPTY_BMI_FORM, parseBmiForm, type BmiFormValues } from './bmi';

/** Every input except the age, which comes from the birth year. */
export type RiskAnswers = Omit<RiskInput, 'age'>;

export interface RiskFormValues extends Omit<RiskAnswers, 'educationYears' | 'familyHistory'>, BmiFormValues {
  educationYears: string;
  familyHistory: FamilyHistory | null;
}

export const ACTIVITY_DAYS_RANGE = { min: 0, max: 7, step: 1 };
export const SLEEP_HOURS_RANGE = { min: 0, max: 24, step: 0.5 };
const EDUCATION_RULE = { min: 0, max: 30, isInteger: true, rangeText: RISK_FORM_TEXT.educationRange(0, 30) };

/** No initial value adds a point. Education and family history, which can add several, must be answered. */
const EMPTY_RISK_FORM: RiskFormValues = {
  ...EMPTY_BMI_FORM,
  educationYears: '',
  familyHistory: null,
  hypertension: false,
  diabetes: false,
  cholesterol: false,
  hearingLoss: false,
  smoker: false,
  depression: false,
  activityDays: 3,
  bmiCategory: 'normal',
  sleepHours: 7,
};

export function getRiskFormValues(previous?: RiskAnswers): RiskFormValues {
  if (previous === undefined) return EMPTY_RISK_FORM;
  const { educationYears, familyHistory } = previous;
  return {
    ...EMPTY_BMI_FORM,
    ...pickControlledAnswers(previous),
    educationYears: String(educationYears),
    familyHistory,
  };
}

/** A half-filled BMI calculator is an error too: the chosen category would otherwise ignore what was typed. */
export function parseRiskForm(values: RiskFormValues): FormResult<RiskAnswers> {
  const bmi = parseBmiForm(values);
  const background = combineFieldResults({
    educationYears: parseNumberField(values.educationYears, EDUCATION_RULE),
    familyHistory: requireChoice(values.familyHistory, RISK_FORM_TEXT.familyHistoryRequired),
  });
  if ('errors' in background || 'errors' in bmi) {
    return { errors: { ...getFormErrors(background), ...getFormErrors(bmi) } };
  }
  return { values: { ...pickControlledAnswers(values), ...background.values } };
}

/** The answers whose controls (switches, sliders, a preselected choice) cannot hold an invalid value. */
function pickControlledAnswers(source: Omit<RiskAnswers, 'educationYears' | 'familyHistory'>) {
  const { hypertension, diabetes, cholesterol, hearingLoss, smoker, depression } = source;
  const { activityDays, bmiCategory, sleepHours } = source;
  return {
    hypertension,
    diabetes,
    cholesterol,
    hearingLoss,
    smoker,
    depression,
    activityDays,
    bmiCategory,
    sleepHours,
  };
}
