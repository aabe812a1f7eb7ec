import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Text in the place of a stimulus. */
export function StageMessage({ title, message }: { title: string; message?: string }) {
  useAnnouncement(message === undefined ? title : `${title}. ${message}`);

  return (
    <View style={styles.container}>
      <AppText variant="title" isCentered isFixedSize>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="instruction" color="textSecondary" isCentered isFixedSize>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
