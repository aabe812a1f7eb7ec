import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const START_COUNT = 3;
const TICK_MS = 700;

export function Countdown({ onComplete }: { onComplete(): void }) {
  const { colors } = useTheme();
  const [count, setCount] = useState(START_COUNT);
  useAnnouncement(String(count));

  useEffect(() => {
    const tickTimer = setInterval(() => setCount((value) => Math.max(1, value - 1)), TICK_MS);
    const completionTimer = setTimeout(onComplete, START_COUNT * TICK_MS);
    return () => {
      clearInterval(tickTimer);
      clearTimeout(completionTimer);
    };
  }, [onComplete]);

  return (
    <View accessible style={styles.countdown}>
      <View style={[styles.circle, { backgroundColor: colors.primaryTint, borderColor: colors.primary }]}>
        <AppText variant="score" color="primary" isFixedSize>
          {count}
        </AppText>
      </View>
      <AppText variant="heading">{RUNNER_TEXT.countdownTitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  circle: { width: 140, height: 140, borderRadius: 70, borderWidth: 4, alignItems: 'center', justifyContent: 'center' },
});
