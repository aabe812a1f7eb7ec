import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RESULTS_TEXT } from '@/constants/text/results';
import { DOMAIN_ICONS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { StatusExplanation } from '@/lib/explanation/explainStatus';

export function StatusReason({ explanation }: { explanation: StatusExplanation }) {
  const { reason, details, nextStep, urgentAdvice } = explanation;
  const { colors } = useTheme();
  const tone = urgentAdvice === null ? 'primary' : 'warning';

  return (
    <>
      <AppText>{reason}</AppText>
      {details.map(({ domain, text }) => (
        <View key={text} style={styles.detail}>
          <IconTile icon={DOMAIN_ICONS[domain]} color={domain} size={34} />
          <AppText variant="caption" color="textSecondary" style={styles.detailText}>
            {text}
          </AppText>
        </View>
      ))}
      <View accessible style={[styles.nextStep, { backgroundColor: colors[`${tone}Tint`] }]}>
        <AppText variant="captionBold" color={tone}>
          {RESULTS_TEXT.nextStep}
        </AppText>
        <AppText>{nextStep}</AppText>
        {urgentAdvice !== null && (
          <AppText variant="captionBold" style={styles.urgentAdvice}>
            {urgentAdvice}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  detailText: { flex: 1 },
  nextStep: { gap: 2, padding: SPACING.md, borderRadius: RADII.tile },
  urgentAdvice: { marginTop: 6 },
});
