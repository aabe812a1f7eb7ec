import { PERSON_FORM_TEXT, PERSON_SWITCHER_TEXT } from '@/constants/text/persons';
import { matchesConfirmationPhrase } from '@/lib/confirmationPhrase';
import { splitGraphemes } from '@/lib/input/graphemes';
import type { FieldResult } from '@/lib/input/parseResult';
import type { Person } from '@/types/records';

const MAX_NAME_LENGTH = 30;
/** The longest emoji sequence has 10 code points. The limit rejects stacks of combining marks that cover other text. */
const MAX_CODE_POINTS_PER_GRAPHEME = 16;

/** Control characters other than white space, lone surrogates, and the blank Braille cell. */
const NON_PRINTING = /(?!\s)[\p{Cc}\p{Cs}\u2800]/gu;
/** Direction marks, fillers and the like. Joiners, variation selectors and flag tags shape their neighbours and stay. */
const IGNORABLE = /(?![\p{Join_Control}\p{Variation_Selector}\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;
/** An emoji that is newer than the engine's Unicode tables has no general category yet. */
const PICTOGRAPH = /\p{Extended_Pictographic}/u;

/** Returns the name in NFC, without invisible characters, outer spaces or repeated spaces. */
export function parseName(text: string): FieldResult<string> {
  if (text.trim() === '') return { error: PERSON_FORM_TEXT.nameRequired(MAX_NAME_LENGTH) };

  const name = text.replace(NON_PRINTING, '').replace(IGNORABLE, '').replace(/\s+/g, ' ').trim().normalize('NFC');
  if (!VISIBLE.test(name) && !PICTOGRAPH.test(name)) return { error: PERSON_FORM_TEXT.nameInvisible };

  const graphemes = splitGraphemes(name);
  if (graphemes.length > MAX_NAME_LENGTH) {
    return { error: PERSON_FORM_TEXT.nameTooLong(graphemes.length, MAX_NAME_LENGTH) };
  }
  if (graphemes.some((grapheme) => [...grapheme].length > MAX_CODE_POINTS_PER_GRAPHEME)) {
    return { error: PERSON_FORM_TEXT.nameOverloaded };
  }
  return { value: name };
}

/** The persons whose name reads as `name`, ignoring case. */
export function findNamesakes(name: string, persons: readonly Person[]): Person[] {
  return persons.filter((person) => matchesConfirmationPhrase(person.name, name));
}

/** The name, followed by the birth year if another of `persons` has the same name. */
export function getDisplayName(person: Person, persons: readonly Person[]): string {
  const hasNamesake = findNamesakes(person.name, persons).some(({ id }) => id !== person.id);
  return hasNamesake ? PERSON_SWITCHER_TEXT.nameWithBirthYear(person.name, person.birthYear) : person.name;
}
