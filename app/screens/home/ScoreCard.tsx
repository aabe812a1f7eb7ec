import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { HOME_TEXT } from '@/constants/text/home';
import { PACKAGE_LABELS, STATUS_LABELS } from '@/constants/text/labels';
import { BRAND_GRADIENT, RADII, SPACING } from '@/constants/theme';
import { explainStatus } from '@/lib/explanation/explainStatus';
import { formatDaysAgo } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import type { HomeSummary } from '@/lib/home/homeSummary';
import type { SessionComparison } from '@/types/repository';

import { RadarGlyph } from './RadarGlyph';

interface ScoreCardProps {
  summary: HomeSummary;
  onStart(): void;
  onResume(sessionId: string): void;
  onOpenResults(sessionId: string): void;
}

export function ScoreCard({ summary, onStart, onResume, onOpenResults }: ScoreCardProps) {
  const { comparison, openSession, sustainedChange, nowEpochMs } = summary;

  return (
    <LinearGradient colors={BRAND_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
      {comparison ? (
        <LatestScore
          comparison={comparison}
          hasNextStep={!sustainedChange}
          nowEpochMs={nowEpochMs}
          onPress={() => onOpenResults(comparison.session.id)}
        />
      ) : (
        <NoScore />
      )}
      {openSession ? (
        <>
          <AppText variant="bodyBold" color="onBrand">
            {HOME_TEXT.openSession(PACKAGE_LABELS[openSession.package])}
          </AppText>
          <Button label={HOME_TEXT.resumeTest} icon="play" variant="onBrand" onPress={() => onResume(openSession.id)} />
          <Button label={HOME_TEXT.startNewTest} variant="brand" onPress={onStart} />
        </>
      ) : (
        <Button label={HOME_TEXT.startTest} icon="play" variant="onBrand" onPress={onStart} />
      )}
    </LinearGradient>
  );
}

function NoScore() {
  return (
    <>
      <View style={styles.summary}>
        <AppText role="heading" variant="title" color="onBrand" style={styles.emptyTitle}>
          {HOME_TEXT.emptyTitle}
        </AppText>
        <RadarGlyph />
      </View>
      <AppText color="onBrand">{HOME_TEXT.emptyMessage}</AppText>
    </>
  );
}

interface LatestScoreProps {
  comparison: SessionComparison;
  /** False if the notice of a lasting change follows, since that gives firmer advice. */
  hasNextStep: boolean;
  nowEpochMs: number;
  onPress(): void;
}

function LatestScore({ comparison, hasNextStep, nowEpochMs, onPress }: LatestScoreProps) {
  const { session } = comparison;
  const score = formatScore(session.compositeScore);
  const { short, urgentAdvice } = explainStatus(comparison);

  return (
    <>
      <Touchable
        role="button"
        label={HOME_TEXT.openLatestResults(score, STATUS_LABELS[session.status])}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.score}>
          <View style={styles.caption}>
            <AppText variant="bodyBold" color="onBrand" style={styles.captionText}>
              {HOME_TEXT.latestScore}
            </AppText>
            <Icon name="chevron-right" size={13} color="onBrand" />
          </View>
          <AppText variant="score" color="onBrand" isFixedSize>
            {score}
          </AppText>
          <StatusBadge status={session.status} />
        </View>
        <RadarGlyph scores={session.domainScores} />
      </Touchable>
      <View accessible style={styles.explanation}>
        <AppText variant="bodyBold" color="onBrand">
          {short.headline}
        </AppText>
        <AppText variant="caption" color="onBrand">
          {[short.detail, hasNextStep && short.nextStep, urgentAdvice].filter(Boolean).join(' ')}
        </AppText>
      </View>
      <View style={styles.caption}>
        <Icon name="clock" size={15} color="onBrand" />
        <AppText color="onBrand" style={styles.captionText}>
          {HOME_TEXT.lastTest(formatDaysAgo(session.completedAt, nowEpochMs))}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 22, borderRadius: RADII.dialog },
  summary: { flexDirection: 'row', alignItems: 'center' },
  emptyTitle: { flex: 1, paddingRight: SPACING.lg },
  explanation: { gap: 2 },
  score: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  captionText: { flexShrink: 1 },
});
