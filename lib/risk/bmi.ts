import { BMI_CALCULATOR_TEXT } from '@/constants/text/risk';
import { isBlank, parseNumber, parseNumberField, type NumberRule } from '@/lib/input/numbers';
import { combineFieldResults, type FieldResult, type FormResult } from '@/lib/input/parseResult';
import type { BmiCategory } from '@/types/records';

/** The calculator's fields, as typed. Only those of the chosen `units` are read. */
export interface BmiFormValues {
  units: 'metric' | 'imperial';
  height: string;
  kilograms: string;
  feet: string;
  inches: string;
  stones: string;
  pounds: string;
}

export const EMPTY_BMI_FORM: BmiFormValues = {
  units: 'metric',
  height: '',
  kilograms: '',
  feet: '',
  inches: '',
  stones: '',
  pounds: '',
};

const METRES_PER_INCH = 0.0254;
const KILOGRAMS_PER_POUND = 0.45359237;
const INCHES_PER_FOOT = 12;
const POUNDS_PER_STONE = 14;

const CENTIMETRES_RULE = { min: 100, max: 250, rangeText: BMI_CALCULATOR_TEXT.heightRange(100, 250) };
const METRES_RULE = { ...CENTIMETRES_RULE, min: CENTIMETRES_RULE.min / 100, max: CENTIMETRES_RULE.max / 100 };
const KILOGRAMS_RULE = { min: 25, max: 350, rangeText: BMI_CALCULATOR_TEXT.kilogramsRange(25, 350) };
const FEET_RULE = { ...createUnitRule(3, 8, BMI_CALCULATOR_TEXT.feet), isInteger: true };
const INCHES_RULE = { ...createUnitRule(0, 11.9, BMI_CALCULATOR_TEXT.inches), blankValue: 0 };
const STONES_RULE = { ...createUnitRule(4, 55, BMI_CALCULATOR_TEXT.stones), isInteger: true, blankValue: 0 };
const POUNDS_RULE = createUnitRule(55, 770, BMI_CALCULATOR_TEXT.pounds);
const REMAINING_POUNDS_RULE = { ...createUnitRule(0, 13.9, BMI_CALCULATOR_TEXT.pounds), blankValue: 0 };

/** The BMI, or null while every field of the chosen units is blank: the calculator is optional. */
export function parseBmiForm(values: BmiFormValues): FormResult<number | null> {
  return values.units === 'metric' ? parseMetricFields(values) : parseImperialFields(values);
}

/** Rounded to one decimal, so that the category always agrees with the value shown. */
export function computeBmi(kilograms: number, metres: number): number {
  return Math.round((kilograms / metres ** 2) * 10) / 10;
}

export function getBmiCategory(bmi: number): BmiCategory {
  if (bmi >= 30) return 'obese';
  if (bmi >= 25) return 'over';
  return bmi >= 18.5 ? 'normal' : 'under';
}

function parseMetricFields({ height, kilograms }: BmiFormValues): FormResult<number | null> {
  if ([height, kilograms].every(isBlank)) return { values: null };
  const result = combineFieldResults({
    height: parseHeightInMetres(height),
    kilograms: parseNumberField(kilograms, KILOGRAMS_RULE),
  });
  return 'errors' in result ? result : { values: computeBmi(result.values.kilograms, result.values.height) };
}

/** The ranges of metres and centimetres do not overlap, so the value decides the unit. */
function parseHeightInMetres(text: string): FieldResult<number> {
  const isInMetres = (parseNumber(text) ?? 0) <= METRES_RULE.max;
  if (isInMetres) return parseNumberField(text, METRES_RULE);
  const centimetres = parseNumberField(text, CENTIMETRES_RULE);
  return 'error' in centimetres ? centimetres : { value: centimetres.value / 100 };
}

function parseImperialFields({ feet, inches, stones, pounds }: BmiFormValues): FormResult<number | null> {
  if ([feet, inches, stones, pounds].every(isBlank)) return { values: null };
  const result = combineFieldResults({
    feet: parseNumberField(feet, FEET_RULE),
    inches: parseNumberField(inches, INCHES_RULE),
    stones: parseNumberField(stones, STONES_RULE),
    pounds: parseNumberField(pounds, isBlank(stones) ? POUNDS_RULE : REMAINING_POUNDS_RULE),
  });
  if ('errors' in result) return result;

  const totalInches = result.values.feet * INCHES_PER_FOOT + result.values.inches;
  const totalPounds = result.values.stones * POUNDS_PER_STONE + result.values.pounds;
  return { values: computeBmi(totalPounds * KILOGRAMS_PER_POUND, totalInches * METRES_PER_INCH) };
}

function createUnitRule(min: number, max: number, unit: string): NumberRule {
  return { min, max, rangeText: BMI_CALCULATOR_TEXT.unitRange(min, max, unit) };
}
