import { Screen } from '@/components/Screen';

export function ScreeningResultScreen() {
  return <Screen title="ScreeningResult">{null}</Screen>;
}
