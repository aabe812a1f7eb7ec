import { Screen } from '@/components/Screen';

export function PersonSwitcherScreen() {
  return <Screen title="PersonSwitcher">{null}</Screen>;
}
