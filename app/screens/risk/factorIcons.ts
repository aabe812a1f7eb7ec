import type { RiskFactorKey } from '@/types/risk';

/** FontAwesome 6 solid glyph names. */
export const FACTOR_ICONS: Record<RiskFactorKey, string> = {
  age_45_54: 'cake-candles',
  age_55_64: 'cake-candles',
  age_65_74: 'cake-candles',
  age_75_plus: 'cake-candles',
  short_education: 'graduation-cap',
  one_relative: 'people-roof',
  several_relatives: 'people-roof',
  hypertension: 'heart-pulse',
  diabetes: 'droplet',
  cholesterol: 'vial',
  hearing_loss: 'ear-listen',
  smoker: 'smoking',
  depression: 'cloud-rain',
  low_activity: 'person-walking',
  obesity: 'weight-scale',
  short_sleep: 'bed',
  long_sleep: 'bed',
};
