import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';

interface LegendEntry {
  label: string;
  /** SVG content for a 22 × 14 box. */
  symbol: ReactElement;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View style={styles.legend}>
      {entries.map(({ label, symbol }) => (
        <View key={label} style={styles.entry}>
          <Svg width={22} height={14}>
            {symbol}
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
