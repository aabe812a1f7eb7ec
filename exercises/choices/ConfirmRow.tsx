import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { SPACING } from '@/constants/theme';
import type { Hand } from '@/types/records';

export interface ConfirmKey {
  label: string;
  dominantHand: Hand;
  variant?: 'primary' | 'secondary';
  isDisabled?: boolean;
  onPress(): void;
}

/** The confirm key on the dominant side, and `children` in the remaining third. Without `children`, it fills the row. */
export function ConfirmRow({ confirmKey, children }: { confirmKey: ConfirmKey; children?: ReactNode }) {
  const { dominantHand, ...buttonProps } = confirmKey;

  return (
    <View style={[styles.row, dominantHand === 'left' && styles.mirroredRow]}>
      {children !== undefined && <View style={styles.aside}>{children}</View>}
      <Button {...buttonProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  mirroredRow: { flexDirection: 'row-reverse' },
  aside: { width: '32.5%', alignItems: 'center' },
  button: { flex: 1 },
});
