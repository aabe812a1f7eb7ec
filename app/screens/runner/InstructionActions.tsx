import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useReadAloud } from '@/hooks/useReadAloud';

/** The footer of an instruction card: reads `spokenText` aloud, and starts the practice round. */
export function InstructionActions({ spokenText, onStart }: { spokenText: string; onStart(): void }) {
  const isCompact = useIsCompact();
  const { speechState, toggleSpeech } = useReadAloud(spokenText);
  const speechButtonProps =
    speechState === 'speaking'
      ? { label: RUNNER_TEXT.stopReading, icon: 'stop', onPress: toggleSpeech }
      : { label: RUNNER_TEXT.readAloud, icon: 'volume-high', onPress: toggleSpeech };

  if (isCompact && speechState !== 'unavailable') {
    return (
      <View style={styles.row}>
        <IconButton {...speechButtonProps} color="primary" isOutlined />
        <Button label={RUNNER_TEXT.startPractice} onPress={onStart} style={styles.rowButton} />
      </View>
    );
  }

  return (
    <>
      {speechState === 'unavailable' ? (
        <Notice icon="volume-xmark" message={RUNNER_TEXT.speechUnavailable} />
      ) : (
        <Button {...speechButtonProps} variant="secondary" />
      )}
      <Button label={RUNNER_TEXT.startPractice} onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  rowButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
