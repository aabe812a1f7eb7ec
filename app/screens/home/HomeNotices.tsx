import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ReportButton } from '@/components/ReportButton';
import { SustainedChangeNotice } from '@/components/SustainedChangeNotice';
import { HOME_TEXT } from '@/constants/text/home';
import { useServices } from '@/contexts/ServicesContext';
import type { HomeSummary } from '@/lib/home/homeSummary';
import { isProfileOverdue } from '@/lib/reminders/annualReminder';

interface HomeNoticesProps {
  summary: HomeSummary;
  onOpen(route: 'Report' | 'RiskProfileForm'): void;
}

export function HomeNotices({ summary, onOpen }: HomeNoticesProps) {
  const { clock } = useServices();
  const { sustainedChange, riskProfile, nowEpochMs } = summary;

  return (
    <>
      {sustainedChange && (
        <SustainedChangeNotice change={sustainedChange}>
          <ReportButton onPress={() => onOpen('Report')} />
        </SustainedChangeNotice>
      )}
      {riskProfile && isProfileOverdue(riskProfile.savedAt, nowEpochMs, clock.getTimeZone()) && (
        <Notice icon="calendar-check" title={HOME_TEXT.profileOverdueTitle} message={HOME_TEXT.profileOverdueMessage}>
          <Button label={HOME_TEXT.refreshProfile} variant="outline" onPress={() => onOpen('RiskProfileForm')} />
        </Notice>
      )}
    </>
  );
}
