import type { BmiCategory } from '@/types/records';
import type { RiskFactorKey } from '@/types/risk';

interface RiskFactorText {
  label: string;
  isChangeable: boolean;
  /** One sentence of general advice. */
  advice: string;
}

const AGE_TEXT = { isChangeable: false, advice: 'Risk rises with age, but most older people do not develop dementia.' };
const RELATIVES_TEXT = { isChangeable: false, advice: 'Tell your doctor who was affected, and at what age it began.' };

export const RISK_FACTOR_TEXT: Record<RiskFactorKey, RiskFactorText> = {
  age_45_54: { label: 'Age 45–54', ...AGE_TEXT },
  age_55_64: { label: 'Age 55–64', ...AGE_TEXT },
  age_65_74: { label: 'Age 65–74', ...AGE_TEXT },
  age_75_plus: { label: 'Age 75 or over', ...AGE_TEXT },
  short_education: {
    label: 'Under 12 years of education',
    isChangeable: false,
    advice: 'School years are in the past, but learning something new is worthwhile at any age.',
  },
  one_relative: { label: 'One close relative with dementia', ...RELATIVES_TEXT },
  several_relatives: { label: 'Two or more close relatives with dementia', ...RELATIVES_TEXT },
  hypertension: {
    label: 'High blood pressure',
    isChangeable: true,
    advice: 'Have it measured regularly, and agree a target with your doctor.',
  },
  diabetes: {
    label: 'Diabetes',
    isChangeable: true,
    advice: 'Keep up your check-ups, and ask how to hold your blood sugar steady.',
  },
  cholesterol: {
    label: 'High cholesterol',
    isChangeable: true,
    advice: 'Ask your doctor whether diet or medicine could bring it down.',
  },
  hearing_loss: {
    label: 'Hearing loss',
    isChangeable: true,
    advice: 'Book a hearing test, and wear hearing aids if they are recommended.',
  },
  smoker: {
    label: 'Smoking',
    isChangeable: true,
    advice: 'Stopping helps at any age, and a pharmacist or doctor can make it easier.',
  },
  depression: {
    label: 'Depression',
    isChangeable: true,
    advice: 'It can be treated and can itself affect memory, so tell your doctor how you feel.',
  },
  low_activity: {
    label: 'Active under 2 days a week',
    isChangeable: true,
    advice: 'Start with a short walk, or any movement you enjoy, on a few days each week.',
  },
  obesity: {
    label: 'BMI of 30 or more',
    isChangeable: true,
    advice: 'Ask your doctor or nurse what weight would suit you, and how to reach it gradually.',
  },
  short_sleep: {
    label: 'Under 5 hours of sleep',
    isChangeable: true,
    advice: 'Keep regular hours, and tell your doctor if you often lie awake or snore heavily.',
  },
  long_sleep: {
    label: 'Over 9 hours of sleep',
    isChangeable: true,
    advice: 'Mention it to your doctor, especially if it is new or you still wake up tired.',
  },
};

export const BMI_CATEGORY_LABELS: Record<BmiCategory, string> = {
  under: 'Underweight',
  normal: 'Healthy weight',
  over: 'Overweight',
  obese: 'Obese',
};

export const RISK_TEXT = {
  title: 'Risk profile',
  emptyTitle: 'Know what you can change',
  emptyMessage:
    'A few questions on health, habits and family show which known risk factors apply. It takes about 2 minutes.',
  create: 'Fill in the profile',
  update: 'Update profile',

  indexCaption: (date: string) => `Risk Index, saved ${date}`,
  indexSummary: (index: string, points: string) => `Risk Index ${index}, ${points}`,
  range: (min: number, max: number) => `${min}–${max}`,
  openRange: (min: number) => `${min} or more`,
  overdueMessage: 'This profile is more than a year old. Update it to see where things stand now.',

  signedPoints: (points: number) => (points > 0 ? `+${points}` : String(points).replace('-', '−')),
  factors: 'What adds points',
  noFactorsTitle: 'Nothing adds points',
  noFactorsMessage: 'None of the risk factors that Fivefold counts applies at present.',

  changes: 'Since the previous profile',
  previousResult: (index: string, points: string) => `Was ${index}, ${points}`,
  noChanges: 'The same factors apply',
  samePoints: 'The same number of points',
  morePoints: (points: string) => `${points} more`,
  fewerPoints: (points: string) => `${points} fewer`,
  addedFactor: 'New',
  removedFactor: 'No longer applies',
  replacedFactor: (previousLabel: string) => `Was: ${previousLabel}`,

  changeable: 'You can act on this',
  unchangeable: 'Cannot be changed',
  countTitle: 'A count, not a probability',
  countMessage:
    'The index adds up known risk factors. It does not say how likely dementia is, and it has not been clinically validated.',
};

export const RISK_FORM_TEXT = {
  compute: 'Compute',
  age: (age: number) => `Age ${age}`,
  ageSource: 'Worked out from the birth year',
  education: 'Years of education',
  educationHint: 'School, college and university together.',
  educationRange: (min: number, max: number) => `a number of years from ${min} to ${max}`,
  familyHistory: 'Close relatives with dementia',
  familyHistoryHint: 'Count parents, brothers, sisters and children.',
  familyHistoryOptions: [
    { value: 'none', label: 'None' },
    { value: 'one', label: 'One' },
    { value: 'more', label: 'Two or more' },
  ],
  familyHistoryRequired: 'Choose None, One, or Two or more.',

  healthSection: 'Health',
  healthHint: 'Switch on any that apply now, even if they are being treated.',

  habitsSection: 'Habits',
  activity: 'Active days a week',
  activityHint: 'Days with about 30 minutes of brisk walking or other exercise.',
  activityUnit: 'day',
  sleep: 'Hours of sleep',
  sleepHint: 'On a typical night.',
  sleepUnit: 'hour',

  bmiCategory: 'BMI category',
  bmiHint: 'Body mass index (BMI) compares weight with height. Only a BMI of 30 or more adds a point.',
  bmiOptions: [
    { value: 'under', label: BMI_CATEGORY_LABELS.under, description: 'BMI under 18.5' },
    { value: 'normal', label: BMI_CATEGORY_LABELS.normal, description: 'BMI 18.5 to 24.9' },
    { value: 'over', label: BMI_CATEGORY_LABELS.over, description: 'BMI 25 to 29.9' },
    { value: 'obese', label: BMI_CATEGORY_LABELS.obese, description: 'BMI 30 or more' },
  ],
} as const;

export const BMI_CALCULATOR_TEXT = {
  open: 'Work out the BMI',
  close: 'Clear and close',
  title: 'BMI calculator',
  hint: 'Optional. Height and weight are not saved.',
  unitOptions: [
    { value: 'metric', label: 'Metric' },
    { value: 'imperial', label: 'Imperial' },
  ],
  height: 'Height',
  heightHint: 'In centimetres or metres: 175 or 1.75.',
  heightRange: (minCm: number, maxCm: number) =>
    `a height from ${minCm} to ${maxCm} cm, or from ${minCm / 100} to ${maxCm / 100} m`,
  kilograms: 'Weight',
  kilogramsHint: 'In kilograms.',
  kilogramsRange: (min: number, max: number) => `a weight from ${min} to ${max} kg`,
  feet: 'Feet',
  inches: 'Inches',
  stones: 'Stones',
  pounds: 'Pounds',
  stonesHint: 'Optional',
  unitRange: (min: number, max: number, unit: string) => `${min} to ${max} ${unit.toLowerCase()}`,
  result: (bmi: number, category: string) => `BMI ${bmi.toFixed(1)}: ${category}`,
} as const;
