import { Button } from '@/components/Button';
import { DisclaimerFooter } from '@/components/DisclaimerFooter';
import { MessageState } from '@/components/MessageState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { ReportButton } from '@/components/ReportButton';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { SCREENING_RESULT_TEXT } from '@/constants/text/screening';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useScreeningResult } from '@/hooks/useScreeningResult';
import { DOCTOR_ADVICE_FLAGGED_COUNT, isDoctorAdvised } from '@/lib/screening/screeningRules';
import type { ScreenProps } from '@/types/navigation';

import { ScreeningSummaryCard } from './ScreeningSummaryCard';
import { TopicList } from './TopicList';

export function ScreeningResultScreen({ navigation, route }: ScreenProps<'ScreeningResult'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useScreeningResult(route.params.screeningId, person.id);

  return (
    <Screen title={SCREENING_RESULT_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(result) => (
          <ScreenBody footer={<Button label={SCREENING_RESULT_TEXT.done} onPress={() => navigation.goBack()} />}>
            {result === null ? (
              <MessageState
                icon="clipboard-list"
                title={SCREENING_RESULT_TEXT.missingTitle}
                message={SCREENING_RESULT_TEXT.missingMessage}
              />
            ) : (
              <>
                <ScreeningSummaryCard screening={result.screening} dateText={result.dateText} />
                <AdviceNotice
                  flaggedCount={result.screening.flaggedCount}
                  onOpenReport={() => navigation.navigate('Report')}
                />
                <TopicList answers={result.screening.answers} answer="yes" />
                <TopicList answers={result.screening.answers} answer="sometimes" />
                <DisclaimerFooter />
              </>
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function AdviceNotice({ flaggedCount, onOpenReport }: { flaggedCount: number; onOpenReport(): void }) {
  return isDoctorAdvised(flaggedCount) ? (
    <Notice
      tone="warning"
      icon="user-doctor"
      title={SCREENING_RESULT_TEXT.doctorTitle}
      message={SCREENING_RESULT_TEXT.doctorMessage}
    >
      <ReportButton onPress={onOpenReport} />
    </Notice>
  ) : (
    <Notice
      icon="circle-info"
      title={SCREENING_RESULT_TEXT.noAdviceTitle}
      message={SCREENING_RESULT_TEXT.noAdviceMessage(DOCTOR_ADVICE_FLAGGED_COUNT)}
    />
  );
}
