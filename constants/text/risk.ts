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

export const RISK_TEXT = {
  changeable: 'You can act on this',
  unchangeable: 'Cannot be changed',
  countTitle: 'A count, not a probability',
  countMessage:
    'The index adds up known risk factors. It does not say how likely dementia is, and it has not been clinically validated.',
};
