import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

export interface BadgeProps {
  label: string;
  icon: string;
  tone: Tone | 'neutral';
}

export function Badge({ label, icon, tone }: BadgeProps) {
  const { colors } = useTheme();
  const contentColor = tone === 'neutral' ? 'textSecondary' : tone;
  const backgroundColor = tone === 'neutral' ? colors.border : colors[`${tone}Tint`];

  // The outer row keeps the badge at its content width inside a column.
  return (
    <View style={styles.row}>
      <View style={[styles.badge, { backgroundColor }]}>
        <Icon name={icon} size={13} color={contentColor} />
        <AppText variant="captionBold" color={contentColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: RADII.badge,
  },
  label: { flexShrink: 1 },
});
