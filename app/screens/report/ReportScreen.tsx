import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { REPORT_TEXT } from '@/constants/text/report';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useReportData } from '@/hooks/useReportData';
import { hasReportContent } from '@/lib/report/reportData';
import type { ScreenProps } from '@/types/navigation';

import { ReportForm } from './ReportForm';

export function ReportScreen({ navigation }: ScreenProps<'Report'>) {
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useReportData(person.id);

  return (
    <Screen title={REPORT_TEXT.title} subtitle={displayName}>
      <QueryView query={query}>
        {(data) =>
          hasReportContent(data) ? (
            <ReportForm person={person} fullData={data} />
          ) : (
            <ScreenBody
              footer={
                <Button label={REPORT_TEXT.startTest} icon="play" onPress={() => navigation.replace('PackagePicker')} />
              }
            >
              <MessageState icon="file-lines" title={REPORT_TEXT.emptyTitle} message={REPORT_TEXT.emptyMessage} />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
