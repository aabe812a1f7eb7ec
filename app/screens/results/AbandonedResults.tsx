import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeading } from '@/components/SectionHeading';
import { PACKAGE_TESTS } from '@/constants/tests';
import { PACKAGE_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { ABANDONED_ICON, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/format/dates';
import type { Session, TestResultSummary } from '@/types/records';

import { TestResultList } from './TestResultList';

export function AbandonedResults({ session, results }: { session: Session; results: TestResultSummary[] }) {
  const testCount = PACKAGE_TESTS[session.package].length;

  return (
    <>
      <Card>
        <View style={styles.labels}>
          <Badge label={RESULTS_TEXT.abandoned} icon={ABANDONED_ICON} tone="neutral" />
          {session.assisted && <Badge label={RESULTS_TEXT.assisted} icon="user-group" tone="neutral" />}
        </View>
        <View>
          <AppText variant="heading">{RESULTS_TEXT.abandonedProgress(results.length, testCount)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {RESULTS_TEXT.sessionCaption(PACKAGE_LABELS[session.package], formatDate(session.startedAt))}
          </AppText>
        </View>
        <ProgressBar progress={results.length / testCount} color="outline" />
        <AppText>{RESULTS_TEXT.abandonedMessage}</AppText>
      </Card>
      {results.length > 0 && (
        <>
          <SectionHeading title={RESULTS_TEXT.finishedTestsTitle} />
          <TestResultList results={results} recallMode={session.recallMode} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
