import { Screen } from '@/components/Screen';

export function RiskProfileFormScreen() {
  return <Screen title="RiskProfileForm">{null}</Screen>;
}
