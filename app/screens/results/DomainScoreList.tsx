import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { rowStyles } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { RowGroup } from '@/components/RowGroup';
import { DOMAINS } from '@/constants/tests';
import { DOMAIN_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { DOMAIN_ICONS, SPACING } from '@/constants/theme';
import { computeDisplayedChange, describeBaselinePosition } from '@/lib/explanation/scorePositions';
import { formatScore } from '@/lib/format/numbers';
import type { Domain, DomainScores } from '@/types/records';

export function DomainScoreList({ scores, baselineScores }: { scores: DomainScores; baselineScores?: DomainScores }) {
  return (
    <RowGroup>
      {DOMAINS.map((domain) => (
        <DomainScoreRow key={domain} domain={domain} score={scores[domain]} baselineScore={baselineScores?.[domain]} />
      ))}
    </RowGroup>
  );
}

function DomainScoreRow({ domain, score, baselineScore }: { domain: Domain; score: number; baselineScore?: number }) {
  const hasBaseline = baselineScore !== undefined;
  const summary = RESULTS_TEXT.domainSummary(DOMAIN_LABELS[domain], formatScore(score));
  const label = hasBaseline
    ? `${summary}, ${RESULTS_TEXT.baselinePosition(describeBaselinePosition(score, baselineScore))}`
    : summary;

  return (
    <View accessible aria-label={label} style={rowStyles.row}>
      <IconTile icon={DOMAIN_ICONS[domain]} color={domain} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="bodyBold">{DOMAIN_LABELS[domain]}</AppText>
          <View style={styles.values}>
            {hasBaseline && (
              <AppText variant="caption" color="textSecondary">
                {formatChange(computeDisplayedChange(score, baselineScore))}
              </AppText>
            )}
            <AppText variant="heading">{formatScore(score)}</AppText>
          </View>
        </View>
        <ProgressBar progress={score / 100} color={domain} />
      </View>
    </View>
  );
}

function formatChange(change: number): string {
  if (change === 0) return RESULTS_TEXT.noChange;
  return `${change > 0 ? '+' : '−'}${Math.abs(change)}`;
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  values: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm, marginLeft: 'auto' },
});
