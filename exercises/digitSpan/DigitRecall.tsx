import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { InputGuard } from '@/components/InputGuard';
import { SPACING } from '@/constants/theme';
import { useStopwatch } from '@/exercises/timing/useStopwatch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Hand } from '@/types/records';

import { DigitKeypad } from './DigitKeypad';
import { DigitSlots } from './DigitSlots';
import { DIGIT_SPAN_TEXT } from './text';

interface DigitRecallProps {
  length: number;
  response: number[];
  dominantHand: Hand;
  isPaused: boolean;
  onEnter(digit: number): void;
  onDelete(): void;
  onConfirm(responseMs: number): void;
}

export function DigitRecall(props: DigitRecallProps) {
  const { length, response, dominantHand, isPaused, onEnter, onDelete, onConfirm } = props;
  const getElapsedMs = useStopwatch(!isPaused);
  const isEmpty = response.length === 0;
  useAnnouncement(isPaused ? null : DIGIT_SPAN_TEXT.recallPrompt);

  return (
    <InputGuard resetKey={length} style={styles.container}>
      <Card style={styles.card}>
        <View>
          <AppText variant="heading" role="heading" isCentered isFixedSize>
            {DIGIT_SPAN_TEXT.recallPrompt}
          </AppText>
          <AppText color="textSecondary" isCentered isFixedSize>
            {DIGIT_SPAN_TEXT.recallHint}
          </AppText>
        </View>
        <DigitSlots length={length} response={response} />
      </Card>
      <DigitKeypad onEnter={onEnter} />
      <View style={dominantHand === 'right' ? styles.rightHandedActions : styles.leftHandedActions}>
        <Button
          label={DIGIT_SPAN_TEXT.deleteKey}
          icon="delete-left"
          variant="secondary"
          isDisabled={isEmpty}
          isFixedSize
          onPress={onDelete}
          style={styles.action}
        />
        <Button
          label={DIGIT_SPAN_TEXT.confirmKey}
          isDisabled={isEmpty}
          isFixedSize
          onPress={() => onConfirm(getElapsedMs())}
          style={styles.action}
        />
      </View>
    </InputGuard>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md },
  card: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
  rightHandedActions: { flexDirection: 'row', gap: SPACING.sm },
  leftHandedActions: { flexDirection: 'row-reverse', gap: SPACING.sm },
  action: { flex: 1 },
});
