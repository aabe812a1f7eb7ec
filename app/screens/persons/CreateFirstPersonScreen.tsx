import { Screen } from '@/components/Screen';

export function CreateFirstPersonScreen() {
  return <Screen title="CreateFirstPerson">{null}</Screen>;
}
