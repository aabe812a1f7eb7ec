import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="circle-exclamation" size={15} color="danger" />
      </View>
      <AppText variant="captionBold" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { paddingTop: 3 },
  message: { flex: 1 },
});
