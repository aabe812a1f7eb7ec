import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RESPONDENT_LABELS, SCREENING_ANSWER_LABELS, SCREENING_RESULT_TEXT } from '@/constants/text/screening';
import { SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Screening, ScreeningAnswer } from '@/types/records';

const ANSWER_COLORS: { answer: ScreeningAnswer; color: ColorName }[] = [
  { answer: 'yes', color: 'warning' },
  { answer: 'sometimes', color: 'primary' },
  { answer: 'no', color: 'border' },
];

export function ScreeningSummaryCard({ screening, dateText }: { screening: Screening; dateText: string }) {
  const { colors } = useTheme();
  const { answers, flaggedCount, respondent } = screening;
  const groups = ANSWER_COLORS.map(({ answer, color }) => ({
    answer,
    fill: { backgroundColor: colors[color] },
    members: answers.filter((givenAnswer) => givenAnswer === answer),
  }));

  return (
    <Card>
      <AppText variant="caption" color="textSecondary">
        {SCREENING_RESULT_TEXT.taken(dateText, RESPONDENT_LABELS[respondent])}
      </AppText>
      <View
        accessible
        aria-label={SCREENING_RESULT_TEXT.flaggedCount(flaggedCount, answers.length)}
        style={styles.count}
      >
        <AppText variant="score">{flaggedCount}</AppText>
        <AppText variant="action" style={styles.countText}>
          {SCREENING_RESULT_TEXT.flaggedOf(answers.length)}
        </AppText>
      </View>
      <View aria-hidden style={styles.segments}>
        {groups.flatMap(({ answer, fill, members }) =>
          members.map((_member, index) => <View key={answer + index} style={[styles.segment, fill]} />),
        )}
      </View>
      <View style={styles.legend}>
        {groups.map(({ answer, fill, members }) => (
          <View key={answer} style={styles.legendItem}>
            <View style={[styles.swatch, fill]} />
            <AppText variant="caption" color="textSecondary">
              {`${SCREENING_ANSWER_LABELS[answer]} ${members.length}`}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: 12, marginVertical: -SPACING.sm },
  countText: { flex: 1 },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 12, borderRadius: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 6 },
});
