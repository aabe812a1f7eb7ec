import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { StageMessage } from '@/exercises/timing/StageMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { DIGIT_SPAN_TEXT } from './text';

const DOT_SIZE = 12;

interface DigitPresentationProps {
  phase: 'lead_in' | 'digit' | 'gap';
  sequence: number[];
  digitIndex: number;
}

export function DigitPresentation({ phase, sequence, digitIndex }: DigitPresentationProps) {
  const { colors } = useTheme();
  const shownCount = phase === 'lead_in' ? 0 : digitIndex + 1;

  return (
    <Card style={styles.card}>
      <AppText variant="action" color="textSecondary" isCentered isFixedSize>
        {DIGIT_SPAN_TEXT.watchPrompt}
      </AppText>
      <View style={styles.stage}>
        {phase === 'lead_in' && (
          <StageMessage title={DIGIT_SPAN_TEXT.leadIn} message={DIGIT_SPAN_TEXT.formatLength(sequence.length)} />
        )}
        {phase === 'digit' && <Digit digit={sequence[digitIndex]} />}
      </View>
      <View style={styles.dots}>
        {sequence.map((_, index) => (
          <View
            key={index}
            style={[styles.dot, { backgroundColor: index < shownCount ? colors.primary : colors.border }]}
          />
        ))}
      </View>
    </Card>
  );
}

function Digit({ digit }: { digit: number }) {
  useAnnouncement(String(digit));

  return (
    <View accessible role="img" aria-label={DIGIT_SPAN_TEXT.formatDigit(digit)}>
      <AppText variant="score" color="primary" isCentered isFixedSize style={styles.digit}>
        {digit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: SPACING.lg },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 168, lineHeight: 200, letterSpacing: 0 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
