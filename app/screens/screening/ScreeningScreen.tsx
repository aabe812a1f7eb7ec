import { Screen } from '@/components/Screen';

export function ScreeningScreen() {
  return <Screen title="Screening">{null}</Screen>;
}
