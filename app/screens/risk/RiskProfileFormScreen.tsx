import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { RISK_TEXT } from '@/constants/text/risk';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useFormPerson } from '@/hooks/useFormPerson';
import { useRiskSummary } from '@/hooks/useRiskSummary';
import type { ScreenProps } from '@/types/navigation';

import { RiskForm } from './RiskForm';

export function RiskProfileFormScreen({ navigation }: ScreenProps<'RiskProfileForm'>) {
  const person = useFormPerson();
  const displayName = useDisplayName(person);
  const query = useRiskSummary(person.id, { ignoresChanges: true });

  // If the form was opened straight from Home, popTo replaces it with the result.
  const showResult = () => navigation.popTo('RiskProfile');

  return (
    <Screen title={RISK_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(summary) => <RiskForm person={person} previousAnswers={summary?.profile} onSaved={showResult} />}
      </QueryView>
    </Screen>
  );
}
