import { FORM_TEXT } from '@/constants/text/forms';

import type { FieldResult } from './parseResult';

export interface NumberRule {
  min: number;
  max: number;
  isInteger?: boolean;
  /** Completes the sentence "Enter …" in every error message. */
  rangeText: string;
  /** Makes the field optional. */
  blankValue?: number;
}

const DIGIT = /\p{Nd}/u;
/** Comma, full-width comma and full stop, ideographic full stop, Arabic decimal separator and Arabic comma. */
const DECIMAL_SEPARATORS = /[,\uFF0C\uFF0E\u3002\u066B\u060C]/g;
/** Right-to-left keyboards and pasted text carry invisible direction marks. */
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const DECIMAL_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

export function isBlank(text: string): boolean {
  return normalizeNumberText(text) === '';
}

/** Accepts the digits of any script, a decimal point or comma, and outer spaces. Returns null for other text. */
export function parseNumber(text: string): number | null {
  const normalizedText = normalizeNumberText(text);
  // Adding 0 turns -0 into 0.
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) + 0 : null;
}

export function parseNumberField(text: string, rule: NumberRule): FieldResult<number> {
  const rangeError = { error: FORM_TEXT.numberRequired(rule.rangeText) };
  if (isBlank(text)) return rule.blankValue === undefined ? rangeError : { value: rule.blankValue };

  const value = parseNumber(text);
  if (value === null) return { error: FORM_TEXT.notANumber(rule.rangeText) };
  if (value < rule.min || value > rule.max) return rangeError;
  if (rule.isInteger && !Number.isInteger(value)) return { error: FORM_TEXT.notAWholeNumber(rule.rangeText) };
  return { value };
}

function normalizeNumberText(text: string): string {
  const characters = [...text.replace(FORMAT_CHARACTERS, '').trim().replace(DECIMAL_SEPARATORS, '.')];
  return characters.map((character) => (DIGIT.test(character) ? getDigitValue(character) : character)).join('');
}

/** Unicode encodes every set of decimal digits as 10 consecutive code points from 0 to 9. Some sets are adjacent. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) as number;
  let precedingDigitCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount++;
  return precedingDigitCount % 10;
}
