import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RadioCard } from '@/components/RadioCard';
import { DOMAINS, PACKAGE_TESTS } from '@/constants/tests';
import { PACKAGE_LABELS } from '@/constants/text/labels';
import { PACKAGE_PICKER_TEXT } from '@/constants/text/runner';
import { DOMAIN_ICONS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompact } from '@/hooks/useIsCompact';
import type { PackageKey } from '@/types/records';

interface PackageCardProps {
  packageKey: PackageKey;
  isSelected: boolean;
  wasLastUsed: boolean;
  onPress(): void;
}

export function PackageCard({ packageKey, isSelected, wasLastUsed, onPress }: PackageCardProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { duration, description } = PACKAGE_PICKER_TEXT.packages[packageKey];

  return (
    <RadioCard
      label={PACKAGE_LABELS[packageKey]}
      description={PACKAGE_PICKER_TEXT.summary(PACKAGE_TESTS[packageKey].length, duration)}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.card, isCompact && styles.compactCard, { backgroundColor: colors.surface }]}
    >
      {!isCompact && (
        <View style={styles.domains}>
          {DOMAINS.map((domain) => (
            <IconTile key={domain} icon={DOMAIN_ICONS[domain]} color={domain} />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {wasLastUsed ? `${description} ${PACKAGE_PICKER_TEXT.lastUsed}` : description}
      </AppText>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SIZES.cardPadding, borderRadius: RADII.card },
  compactCard: { gap: SPACING.xs, paddingVertical: SPACING.md },
  domains: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
