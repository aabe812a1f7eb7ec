import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { TEST_DOMAINS } from '@/constants/tests';
import { DOMAIN_LABELS, TEST_LABELS } from '@/constants/text/labels';
import { RUNNER_TEXT } from '@/constants/text/runner';
import { DOMAIN_ICONS, RADII, SPACING, TINT_ALPHA_HEX } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { EXERCISES } from '@/exercises/registry';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { RecallMode, TestKey } from '@/types/records';

import { InstructionActions } from './InstructionActions';

interface InstructionCardProps {
  testKey: TestKey;
  recallMode: RecallMode;
  isRestart: boolean;
  onStart(): void;
}

export function InstructionCard({ testKey, recallMode, isRestart, onStart }: InstructionCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { Illustration, getInstructionSteps } = EXERCISES[testKey];
  const domain = TEST_DOMAINS[testKey];
  const steps = getInstructionSteps({ recallMode });
  const title = TEST_LABELS[testKey];
  // A compact screen has room for either the restart notice or the drawing, which was shown before the restart.
  const hasIllustration = !(isCompact && isRestart);

  return (
    <FadeInView style={styles.fill}>
      <ScreenBody footer={<InstructionActions spokenText={`${title}. ${steps.join(' ')}`} onStart={onStart} />}>
        {isRestart && <Notice icon="rotate-left" message={RUNNER_TEXT.restartNotice} />}
        {hasIllustration && (
          <View aria-hidden style={[styles.illustration, { backgroundColor: colors[domain] + TINT_ALPHA_HEX }]}>
            <View style={StyleSheet.absoluteFill}>
              <Illustration />
            </View>
          </View>
        )}
        <View style={styles.titles}>
          {!isCompact && (
            <View style={styles.domain}>
              <Icon name={DOMAIN_ICONS[domain]} size={17} color={domain} />
              <AppText variant="bodyBold" color={domain}>
                {DOMAIN_LABELS[domain]}
              </AppText>
            </View>
          )}
          <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
            {title}
          </AppText>
        </View>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.stepNumber, { backgroundColor: colors.primaryTint }]}>
              <AppText variant="captionBold" color="primary" isFixedSize>
                {index + 1}
              </AppText>
            </View>
            <AppText variant={isCompact ? 'body' : 'instruction'} style={styles.fill}>
              {step}
            </AppText>
          </View>
        ))}
      </ScreenBody>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The drawing takes the height that the text leaves.
  illustration: { flexGrow: 1, minHeight: 110, maxHeight: 280, borderRadius: RADII.card, overflow: 'hidden' },
  titles: { gap: SPACING.xs },
  domain: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  step: { flexDirection: 'row', gap: 12 },
  stepNumber: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
