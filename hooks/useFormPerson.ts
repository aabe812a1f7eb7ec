import { useState } from 'react';

import type { Person } from '@/types/records';

import { useActivePerson } from './useActivePerson';

/** The person who was active when the form opened, so that its answers cannot be saved to anyone else. */
export function useFormPerson(): Person {
  const [person] = useState(useActivePerson());
  return person;
}
