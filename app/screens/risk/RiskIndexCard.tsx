import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import { RISK_TEXT } from '@/constants/text/risk';
import { RISK_SCALE_COLORS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatCount } from '@/lib/format/numbers';
import { getBandPosition } from '@/lib/risk/riskScale';
import { RISK_INDEX_RANGES } from '@/lib/scoring/risk';
import type { RiskIndex } from '@/types/records';

const { low, moderate, high } = RISK_INDEX_RANGES;
const BANDS: { index: RiskIndex; range: string }[] = [
  { index: 'low', range: RISK_TEXT.range(low.min, low.max) },
  { index: 'moderate', range: RISK_TEXT.range(moderate.min, moderate.max) },
  { index: 'high', range: RISK_TEXT.openRange(high.min) },
];
const MARKER_SIZE = 26;

export function RiskIndexCard({ index, points, dateText }: { index: RiskIndex; points: number; dateText: string }) {
  const { colors } = useTheme();
  const pointsText = formatCount(points, 'point');

  return (
    <Card>
      <View>
        <AppText variant="caption" color="textSecondary">
          {RISK_TEXT.indexCaption(dateText)}
        </AppText>
        <View
          accessible
          aria-label={RISK_TEXT.indexSummary(RISK_INDEX_LABELS[index], pointsText)}
          style={styles.result}
        >
          <AppText variant="title">{RISK_INDEX_LABELS[index]}</AppText>
          <AppText variant="bodyBold" color="textSecondary">
            {pointsText}
          </AppText>
        </View>
      </View>
      <View style={styles.scale}>
        {BANDS.map((band) => (
          <Band key={band.index} {...band} markerPosition={band.index === index ? getBandPosition(points) : null} />
        ))}
      </View>
      <View accessible style={[styles.note, { borderTopColor: colors.border }]}>
        <AppText variant="captionBold">{RISK_TEXT.countTitle}</AppText>
        <AppText variant="caption" color="textSecondary">
          {RISK_TEXT.countMessage}
        </AppText>
      </View>
    </Card>
  );
}

function Band({ index, range, markerPosition }: (typeof BANDS)[number] & { markerPosition: number | null }) {
  const { colors } = useTheme();
  const isCurrent = markerPosition !== null;

  return (
    <View accessible style={styles.band}>
      <View style={styles.track}>
        <View style={[styles.bar, { backgroundColor: RISK_SCALE_COLORS[index] }]} />
        {isCurrent && (
          <View style={styles.markerRange}>
            <View
              style={[
                styles.marker,
                { left: `${markerPosition * 100}%`, backgroundColor: colors.surface, borderColor: colors.text },
              ]}
            />
          </View>
        )}
      </View>
      <AppText variant={isCurrent ? 'captionBold' : 'caption'} color={isCurrent ? 'text' : 'textSecondary'} isCentered>
        {`${RISK_INDEX_LABELS[index]}\n${range}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  note: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1 },
  scale: { flexDirection: 'row', gap: SPACING.xs },
  band: { flex: 1, gap: SPACING.xs },
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  bar: { height: 12, borderRadius: 6 },
  markerRange: { position: 'absolute', top: 0, left: MARKER_SIZE / 2, right: MARKER_SIZE / 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
  },
});
