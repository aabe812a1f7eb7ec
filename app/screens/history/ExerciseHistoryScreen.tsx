import { Screen } from '@/components/Screen';

export function ExerciseHistoryScreen() {
  return <Screen title="ExerciseHistory">{null}</Screen>;
}
