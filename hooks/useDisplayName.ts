import { useAppState } from '@/contexts/appStore';
import { getDisplayName } from '@/lib/persons/name';
import type { Person } from '@/types/records';

/** The person's name, with their birth year if another person has the same name. */
export function useDisplayName(person: Person): string {
  const persons = useAppState((state) => state.persons);
  return getDisplayName(person, persons);
}
