import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function TimeButton({ label, time, onPress }: { label: string; time: string; onPress(): void }) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="button"
      label={`${label}, ${time}`}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.primaryTint }]}
    >
      <AppText variant="action" color="primary">
        {time}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg, borderRadius: RADII.tile },
});
