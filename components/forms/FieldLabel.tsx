import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';

export function FieldLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <View accessible style={styles.label}>
      <AppText variant="bodyBold">{label}</AppText>
      {hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, gap: 2 },
});
