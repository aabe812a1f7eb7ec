import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import { parseNumberField } from '@/lib/input/numbers';
import type { FieldResult } from '@/lib/input/parseResult';

const MIN_AGE = 18;
const MAX_AGE = 110;
const MIN_INTENDED_AGE = 45;

/** The current local year minus `birthYear`. */
export function computeAge(birthYear: number, nowEpochMs: number): number {
  return new Date(nowEpochMs).getFullYear() - birthYear;
}

export function parseBirthYear(text: string, nowEpochMs: number): FieldResult<number> {
  const currentYear = new Date(nowEpochMs).getFullYear();
  const min = currentYear - MAX_AGE;
  const max = currentYear - MIN_AGE;
  const rangeText = PERSON_FORM_TEXT.birthYearRange(min, max, MIN_AGE, MAX_AGE);
  return parseNumberField(text, { min, max, isInteger: true, rangeText });
}

/** False while `birthYearText` is invalid. */
export function isBelowIntendedAge(birthYearText: string, nowEpochMs: number): boolean {
  const birthYear = parseBirthYear(birthYearText, nowEpochMs);
  return 'value' in birthYear && computeAge(birthYear.value, nowEpochMs) < MIN_INTENDED_AGE;
}
