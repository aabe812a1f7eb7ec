import { Screen } from '@/components/Screen';
import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import { useAppState } from '@/contexts/appStore';
import type { ScreenProps } from '@/types/navigation';

import { PersonForm } from './PersonForm';

export function EditPersonScreen({ navigation, route }: ScreenProps<'EditPerson'>) {
  const person = useAppState((state) => state.persons.find(({ id }) => id === route.params.personId));

  return (
    <Screen title={PERSON_FORM_TEXT.editTitle}>
      {person && <PersonForm key={person.id} person={person} onSaved={() => navigation.popTo('Home')} />}
    </Screen>
  );
}
