import { useAppState } from '@/contexts/appStore';
import type { Person } from '@/types/records';

/** For screens after onboarding, which the navigator mounts only while a person exists. */
export function useActivePerson(): Person {
  const persons = useAppState((state) => state.persons);
  const activePersonId = useAppState((state) => state.settings.activePersonId);
  return persons.find((person) => person.id === activePersonId) ?? persons[0];
}
