import { useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { TREND_HEIGHT, TrendChart } from '@/components/charts/TrendChart';
import { TrendLegend } from '@/components/charts/TrendLegend';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { TREND_TEXT } from '@/constants/text/history';
import { RADII, SPACING, TEXT_VARIANTS, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { computeTrendGeometry } from '@/lib/charts/trendGeometry';
import { formatShortDate } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import {
  describeSample,
  describeSeries,
  formatSampleCaption,
  getUnitLabel,
  type TrendSeries,
} from '@/lib/history/trendSeries';

/** The width inside a card on a 390 pt phone; used until the first layout. */
const INITIAL_WIDTH = 311;

interface TrendCardProps {
  /** Must have at least 1 sample, and be memoised. */
  series: TrendSeries;
  color: ColorName;
  caption: string;
  badge?: ReactNode;
  onOpenResults(sessionId: string): void;
}

/** A series' chart with one selected session: the latest, until another is chosen. */
export function TrendCard({ series, color, caption, badge, onOpenResults }: TrendCardProps) {
  const { colors, textScale } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [chosenSessionId, setChosenSessionId] = useState<string | null>(null);
  const fontSize = TEXT_VARIANTS.caption.fontSize * textScale;
  const summary = useMemo(() => describeSeries(series), [series]);
  const geometry = useMemo(() => {
    const { samples, scale, baseline } = series;
    return computeTrendGeometry(samples, {
      width,
      height: TREND_HEIGHT,
      fontSize,
      scale,
      baseline: baseline?.value ?? null,
    });
  }, [series, width, fontSize]);

  const { samples } = series;
  const getSample = (pointIndex: number) => samples[geometry.points[pointIndex].sampleIndex];
  const selectedSample = samples.find(({ sessionId }) => sessionId === chosenSessionId) ?? samples[samples.length - 1];
  const selectedIndex = geometry.points.findIndex(({ sampleIndex }) => samples[sampleIndex] === selectedSample);

  function moveSelection(offset: number) {
    const sample = getSample(selectedIndex + offset);
    setChosenSessionId(sample.sessionId);
    AccessibilityInfo.announceForAccessibility(describeSample(series, sample));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {series.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <View accessible style={styles.value}>
          <AppText variant="title">{formatScore(selectedSample.value)}</AppText>
          {series.unitLabel !== null && (
            <AppText variant="caption" color="textSecondary">
              {getUnitLabel(series, selectedSample)}
            </AppText>
          )}
        </View>
      </View>
      {badge}
      <TrendChart
        geometry={geometry}
        fontSize={fontSize}
        color={color}
        summary={summary}
        selectedIndex={selectedIndex}
        isSelectedHollow={selectedSample.isHollow}
        onSelect={(pointIndex) => setChosenSessionId(getSample(pointIndex).sessionId)}
        onWidthChange={setWidth}
      />
      <TrendLegend series={series} color={color} />
      {geometry.isDense && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {TREND_TEXT.denseNote}
        </AppText>
      )}
      <View style={[styles.selection, { backgroundColor: colors.primaryTint }]}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={TREND_TEXT.previous}
          isDisabled={selectedIndex === 0}
          onPress={() => moveSelection(-1)}
        />
        <Touchable
          role="button"
          label={TREND_TEXT.openResults(describeSample(series, selectedSample))}
          onPress={() => onOpenResults(selectedSample.sessionId)}
          style={styles.selectedSession}
        >
          <AppText variant="bodyBold" isCentered>
            {formatShortDate(selectedSample.epochMs)}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatSampleCaption(series, selectedSample)}
          </AppText>
          <AppText variant="captionBold" color="primary" isCentered>
            {TREND_TEXT.seeResults}
          </AppText>
        </Touchable>
        <IconButton
          icon="chevron-right"
          color="primary"
          label={TREND_TEXT.next}
          isDisabled={selectedIndex === samples.length - 1}
          onPress={() => moveSelection(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  value: { alignItems: 'flex-end' },
  selection: { flexDirection: 'row', marginTop: SPACING.xs, borderRadius: RADII.button },
  selectedSession: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
