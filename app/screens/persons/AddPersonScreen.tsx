import { Screen } from '@/components/Screen';

export function AddPersonScreen() {
  return <Screen title="AddPerson">{null}</Screen>;
}
