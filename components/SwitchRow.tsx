import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { RowContent, rowStyles } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because the system switch alone is smaller than the minimum tap target. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      {value ? (
        <View style={[styles.track, styles.trackOn, { backgroundColor: colors.primary }]}>
          <View style={[styles.thumbOn, { backgroundColor: colors.surface }]}>
            <Icon name="check" size={13} color="primary" />
          </View>
        </View>
      ) : (
        <View style={[styles.track, styles.trackOff, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
          <View style={[styles.thumbOff, { backgroundColor: colors.outline }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 54, height: 32, justifyContent: 'center', borderRadius: 16 },
  trackOn: { alignItems: 'flex-end', paddingRight: 3 },
  trackOff: { paddingLeft: 5, borderWidth: 2 },
  thumbOn: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
  thumbOff: { width: 18, height: 18, borderRadius: 9 },
});
