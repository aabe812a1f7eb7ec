import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RISK_FACTOR_TEXT, RISK_TEXT } from '@/constants/text/risk';
import { SIZES, SPACING } from '@/constants/theme';
import type { RiskFactorKey } from '@/types/risk';

import { FACTOR_ICONS } from './factorIcons';

interface FactorRowProps {
  factorKey: RiskFactorKey;
  caption: string;
  /** The factor's points, or a change in them. */
  points: number;
  advice?: string;
}

export function FactorRow({ factorKey, caption, points, advice }: FactorRowProps) {
  const { label, isChangeable } = RISK_FACTOR_TEXT[factorKey];

  return (
    <View accessible style={styles.row}>
      <View style={styles.header}>
        <IconTile icon={FACTOR_ICONS[factorKey]} color={isChangeable ? 'planning' : 'primary'} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <AppText variant="heading">{RISK_TEXT.signedPoints(points)}</AppText>
      </View>
      {advice !== undefined && <AppText color="textSecondary">{advice}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SIZES.cardPadding, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
