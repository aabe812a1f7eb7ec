import { StyleSheet } from 'react-native';

import { RADII, SIZES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: string;
  label: string;
  onPress(): void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isOutlined, isDisabled }: IconButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isOutlined && { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: SIZES.border },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
  disabled: { opacity: 0.35 },
});
