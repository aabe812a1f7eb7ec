import { useWatch } from 'react-hook-form';

import { useAppState } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { toIsoDateTime } from '@/lib/format/dates';
import { isBelowIntendedAge } from '@/lib/persons/age';
import {
  getPersonFormValues,
  parsePersonForm,
  type PersonDetails,
  type PersonFormValues,
} from '@/lib/persons/personForm';
import type { Person } from '@/types/records';
import type { Repository } from '@/types/repository';

import { useGuardedSave } from './useGuardedSave';
import { useParsedForm } from './useParsedForm';

/** Edits `person`, or creates a person and makes them active if `person` is undefined. */
export function usePersonForm(person: Person | undefined, onSaved?: () => void) {
  const { clock, createId } = useServices();
  const otherPersons = useAppState((state) => state.persons).filter(({ id }) => id !== person?.id);
  const { control, formState, handleSubmit } = useParsedForm<PersonFormValues, PersonDetails>(
    getPersonFormValues(person),
    (values) => parsePersonForm(values, otherPersons, clock.getEpochMs()),
  );
  const saveForm = useGuardedSave(formState.isDirty);
  const birthYearText = useWatch({ control, name: 'birthYear' });

  function writePerson(repository: Repository, details: PersonDetails) {
    if (person !== undefined) return repository.updatePerson({ ...person, ...details });
    return repository.createPerson({ ...details, id: createId(), createdAt: toIsoDateTime(clock.getEpochMs()) });
  }

  return {
    control,
    isYoung: isBelowIntendedAge(birthYearText, clock.getEpochMs()),
    submitForm: handleSubmit((details) => saveForm((repository) => writePerson(repository, details), onSaved)),
  };
}
