import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import { combineFieldResults, type FormResult } from '@/lib/input/parseResult';
import type { Person } from '@/types/records';

import { parseBirthYear } from './age';
import { findNamesakes, parseName } from './name';

export type PersonDetails = Pick<Person, 'name' | 'birthYear' | 'dominantHand' | 'recallMode'>;

export interface PersonFormValues extends Omit<PersonDetails, 'birthYear'> {
  birthYear: string;
}

export function getPersonFormValues(person?: Person): PersonFormValues {
  if (person === undefined) return { name: '', birthYear: '', dominantHand: 'right', recallMode: 'grid' };
  const { name, birthYear, dominantHand, recallMode } = person;
  return { name, birthYear: String(birthYear), dominantHand, recallMode };
}

/** Rejects the name and birth year of one of `otherPersons`, since no screen could tell the two apart. */
export function parsePersonForm(
  values: PersonFormValues,
  otherPersons: readonly Person[],
  nowEpochMs: number,
): FormResult<PersonDetails> {
  const result = combineFieldResults<PersonDetails>({
    name: parseName(values.name),
    birthYear: parseBirthYear(values.birthYear, nowEpochMs),
    dominantHand: { value: values.dominantHand },
    recallMode: { value: values.recallMode },
  });
  if ('errors' in result) return result;

  const { name, birthYear } = result.values;
  const isTaken = findNamesakes(name, otherPersons).some((person) => person.birthYear === birthYear);
  return isTaken ? { errors: { name: PERSON_FORM_TEXT.nameTaken } } : result;
}
