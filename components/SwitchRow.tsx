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
      <View
        style={[styles.track, value && styles.trackOn, { backgroundColor: value ? colors.primary : colors.outline }]}
      >
        <View style={[styles.thumb, { backgroundColor: colors.surface }]}>
          {value && <Icon name="check" size={13} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 54, padding: 3, borderRadius: 16 },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13, alignItems: 'center', justifyContent: 'center' },
});
