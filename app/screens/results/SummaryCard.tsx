import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { RadarChart } from '@/components/charts/RadarChart';
import { StatusBadge } from '@/components/StatusBadge';
import { PACKAGE_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { SPACING } from '@/constants/theme';
import { explainStatus } from '@/lib/explanation/explainStatus';
import { formatDate } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import type { DomainScores } from '@/types/records';
import type { SessionComparison } from '@/types/repository';

import { StatusReason } from './StatusReason';

interface SummaryCardProps {
  comparison: SessionComparison;
  baselineScores?: DomainScores;
}

export function SummaryCard({ comparison, baselineScores }: SummaryCardProps) {
  const { session } = comparison;
  const score = formatScore(session.compositeScore);
  const explanation = explainStatus(comparison);
  const remarks = session.interrupted ? [...explanation.remarks, RESULTS_TEXT.interruptedRemark] : explanation.remarks;

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="score" isFixedSize aria-label={RESULTS_TEXT.overallScore(score)}>
          {score}
        </AppText>
        <View style={styles.status}>
          <StatusBadge status={session.status} />
          <AppText variant="caption" color="textSecondary">
            {RESULTS_TEXT.sessionCaption(PACKAGE_LABELS[session.package], formatDate(session.completedAt))}
          </AppText>
        </View>
      </View>
      {(session.assisted || session.interrupted) && (
        <View style={styles.labels}>
          {session.assisted && <Badge label={RESULTS_TEXT.assisted} icon="user-group" tone="neutral" />}
          {session.interrupted && <Badge label={RESULTS_TEXT.interrupted} icon="pause" tone="neutral" />}
        </View>
      )}
      <StatusReason explanation={explanation} />
      <RadarChart scores={session.domainScores} scoresLabel={RESULTS_TEXT.thisTest} baselineScores={baselineScores} />
      {remarks.map((remark) => (
        <AppText key={remark} variant="caption" color="textSecondary">
          {remark}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  status: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
