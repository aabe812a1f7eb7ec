import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RangeTabs } from '@/app/screens/history/RangeTabs';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DisclaimerFooter } from '@/components/DisclaimerFooter';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionHeading } from '@/components/SectionHeading';
import { SegmentedControl } from '@/components/SegmentedControl';
import { REPORT_TEXT } from '@/constants/text/report';
import { SPACING } from '@/constants/theme';
import { useReportSharing } from '@/hooks/useReportSharing';
import type { HistoryRange } from '@/lib/history/historyRange';
import { hasOnlyEarlierSessions, restrictToRange, type ReportData } from '@/lib/report/reportData';
import type { Person } from '@/types/records';
import type { PaperSize } from '@/types/services';

import { ReportContents } from './ReportContents';
import { ReportIllustration } from './ReportIllustration';

const PAPER_OPTIONS = (['a4', 'letter'] as const).map((value) => ({ value, label: REPORT_TEXT.paperSizes[value] }));

export function ReportForm({ person, fullData }: { person: Person; fullData: ReportData }) {
  const [range, setRange] = useState<HistoryRange>('twelve_months');
  const [paperSize, setPaperSize] = useState<PaperSize>('a4');
  const data = restrictToRange(fullData, range);
  const { isRendering, shareReport } = useReportSharing(person, data, paperSize);
  const shareLabel = isRendering ? REPORT_TEXT.sharing : REPORT_TEXT.share;

  return (
    <ScreenBody footer={<Button label={shareLabel} icon="share-nodes" onPress={shareReport} />}>
      <Card style={styles.intro}>
        <ReportIllustration />
        <View style={styles.introText}>
          <AppText variant="heading">{REPORT_TEXT.introTitle}</AppText>
          <AppText variant="caption" color="textSecondary">
            {REPORT_TEXT.introMessage}
          </AppText>
        </View>
      </Card>
      <View style={styles.field}>
        <AppText variant="bodyBold">{REPORT_TEXT.period}</AppText>
        <RangeTabs range={range} onChange={setRange} />
        {hasOnlyEarlierSessions(data) && <Notice icon="circle-info" message={REPORT_TEXT.noTestsInPeriod} />}
      </View>
      <View style={styles.field}>
        <AppText variant="bodyBold">{REPORT_TEXT.paper}</AppText>
        <SegmentedControl<PaperSize>
          label={REPORT_TEXT.paper}
          options={PAPER_OPTIONS}
          value={paperSize}
          onChange={setPaperSize}
        />
      </View>
      <SectionHeading title={REPORT_TEXT.contentsTitle} />
      <ReportContents data={data} />
      <DisclaimerFooter />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center' },
  introText: { flex: 1, gap: SPACING.xs },
  field: { gap: SPACING.sm },
});
