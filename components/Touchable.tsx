import { Pressable, StyleSheet, type PressableProps, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { PRESSED_OPACITY, SIZES } from '@/constants/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role' | 'aria-label'> {
  role: Role;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, is at least 56 × 56 pt, and dims while pressed. */
export function Touchable({ label, style, ...props }: TouchableProps) {
  return (
    <Pressable
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.tapTarget, minHeight: SIZES.tapTarget },
  pressed: { opacity: PRESSED_OPACITY },
});
