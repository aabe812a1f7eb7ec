export type RiskFactorKey =
  | 'age_45_54'
  | 'age_55_64'
  | 'age_65_74'
  | 'age_75_plus'
  | 'short_education'
  | 'one_relative'
  | 'several_relatives'
  | 'hypertension'
  | 'diabetes'
  | 'cholesterol'
  | 'hearing_loss'
  | 'smoker'
  | 'depression'
  | 'low_activity'
  | 'obesity'
  | 'short_sleep'
  | 'long_sleep';

export interface RiskFactor {
  key: RiskFactorKey;
  points: number;
}
