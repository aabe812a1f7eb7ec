import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { COMMON_TEXT } from '@/constants/text/common';
import { SPACING } from '@/constants/theme';
import { clampValue } from '@/lib/statistics';

import { IconButton } from './IconButton';

interface StepperProps {
  /** Completes the buttons' labels: "Decrease <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  /** Shown between the buttons: the value or a slider. */
  children: ReactNode;
}

export function Stepper({ label, value, min, max, step = 1, onChange, children }: StepperProps) {
  function changeValue(delta: number) {
    const nextValue = clampValue(value + delta, min, max);
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={COMMON_TEXT.decrease(label)}
        color="primary"
        isOutlined
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <View style={styles.content}>{children}</View>
      <IconButton
        icon="plus"
        label={COMMON_TEXT.increase(label)}
        color="primary"
        isOutlined
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flex: 1 },
});
