import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Hand } from '@/types/records';

interface RunnerHeaderProps {
  testIndex: number;
  testCount: number;
  isPractice: boolean;
  isPaused: boolean;
  dominantHand: Hand;
  onQuit(): void;
  onPause(): void;
}

/** Its text has a fixed size, so the exercise area below is the same at every text size. */
export function RunnerHeader(props: RunnerHeaderProps) {
  const { testIndex, testCount, isPractice, isPaused, dominantHand, onQuit, onPause } = props;
  const progressText = RUNNER_TEXT.progress(testIndex + 1, testCount);
  useAnnouncement(progressText);

  return (
    <View style={styles.header}>
      <View style={[styles.controls, dominantHand === 'left' && styles.mirrored]}>
        <Button label={RUNNER_TEXT.quit} variant="outline" isFixedSize onPress={onQuit} style={styles.button} />
        <View accessible>
          <AppText variant="bodyBold" isFixedSize isCentered>
            {progressText}
          </AppText>
          {isPractice && (
            <AppText variant="captionBold" color="primary" isFixedSize isCentered>
              {RUNNER_TEXT.practiceTag}
            </AppText>
          )}
        </View>
        <Button
          label={RUNNER_TEXT.pause}
          variant="outline"
          isFixedSize
          isDisabled={isPaused}
          onPress={onPause}
          style={styles.button}
        />
      </View>
      <ProgressBar progress={(testIndex + 1) / testCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  mirrored: { flexDirection: 'row-reverse' },
  button: { width: 92, minHeight: SIZES.tapTarget, paddingHorizontal: 0 },
});
