import { Screen } from '@/components/Screen';

export function EditPersonScreen() {
  return <Screen title="EditPerson">{null}</Screen>;
}
