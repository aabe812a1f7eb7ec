import { Button } from '@/components/Button';
import { DisclaimerFooter } from '@/components/DisclaimerFooter';
import { MessageState } from '@/components/MessageState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { RISK_TEXT } from '@/constants/text/risk';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useRiskSummary } from '@/hooks/useRiskSummary';
import type { RiskSummary } from '@/lib/risk/riskSummary';
import type { ScreenProps } from '@/types/navigation';

import { RiskChangeList } from './RiskChangeList';
import { RiskFactorList } from './RiskFactorList';
import { RiskIndexCard } from './RiskIndexCard';

export function RiskProfileScreen({ navigation }: ScreenProps<'RiskProfile'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useRiskSummary(person.id);
  const openForm = () => navigation.navigate('RiskProfileForm');

  return (
    <Screen title={RISK_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(summary) =>
          summary === null ? (
            <ScreenBody footer={<Button label={RISK_TEXT.create} onPress={openForm} />}>
              <MessageState icon="heart-pulse" title={RISK_TEXT.emptyTitle} message={RISK_TEXT.emptyMessage} />
            </ScreenBody>
          ) : (
            // The key scrolls a newly computed profile back to the top.
            <RiskResult key={summary.profile.id} summary={summary} onUpdate={openForm} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RiskResult({ summary, onUpdate }: { summary: RiskSummary; onUpdate(): void }) {
  const { profile, previousProfile, dateText, isOverdue } = summary;

  return (
    <ScreenBody footer={<Button label={RISK_TEXT.update} icon="pen" onPress={onUpdate} />}>
      <RiskIndexCard index={profile.index} points={profile.points} dateText={dateText} />
      {isOverdue && <Notice tone="warning" icon="clock" message={RISK_TEXT.overdueMessage} />}
      {previousProfile && <RiskChangeList previousProfile={previousProfile} profile={profile} />}
      <RiskFactorList input={profile} />
      <DisclaimerFooter />
    </ScreenBody>
  );
}
