import { Screen } from '@/components/Screen';

export function ResultsScreen() {
  return <Screen title="Results">{null}</Screen>;
}
