import { Screen } from '@/components/Screen';
import { PERSON_FORM_TEXT } from '@/constants/text/persons';
import type { ScreenProps } from '@/types/navigation';

import { PersonForm } from './PersonForm';

export function AddPersonScreen({ navigation }: ScreenProps<'AddPerson'>) {
  return (
    <Screen title={PERSON_FORM_TEXT.addTitle}>
      <PersonForm onSaved={() => navigation.popTo('Home')} />
    </Screen>
  );
}
