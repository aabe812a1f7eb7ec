import { Screen } from '@/components/Screen';

export function RiskProfileScreen() {
  return <Screen title="RiskProfile">{null}</Screen>;
}
