import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeProps {
  title?: string;
  message: string;
  icon?: string;
  tone?: Tone;
  /** Usually an outline `Button`. */
  children?: ReactNode;
}

export function Notice({ title, message, icon, tone = 'primary', children }: NoticeProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View accessible aria-live="polite" style={styles.text}>
        <View style={styles.row}>
          {icon !== undefined && (
            <View style={styles.icon}>
              <Icon name={icon} size={18} color={tone} />
            </View>
          )}
          <AppText variant={title === undefined ? 'body' : 'bodyBold'} style={styles.firstLine}>
            {title ?? message}
          </AppText>
        </View>
        {title !== undefined && <AppText color="textSecondary">{message}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SIZES.cardPadding, borderRadius: RADII.card },
  row: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: 3 },
  text: { gap: SPACING.xs },
  firstLine: { flex: 1 },
});
