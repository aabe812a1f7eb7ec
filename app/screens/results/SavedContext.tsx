import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CONTEXT_TAG_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { SPACING } from '@/constants/theme';
import type { SessionContext } from '@/types/records';

import { CONTEXT_TAG_ICONS } from './contextIcons';

export function SavedContext({ context: { contextTags, note } }: { context: SessionContext }) {
  if (contextTags.length === 0 && note === '') return null;

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {RESULTS_TEXT.savedContextTitle}
      </AppText>
      {contextTags.length > 0 && (
        <View style={styles.tags}>
          {contextTags.map((tag) => (
            <Badge key={tag} label={CONTEXT_TAG_LABELS[tag]} icon={CONTEXT_TAG_ICONS[tag]} tone="primary" />
          ))}
        </View>
      )}
      {note !== '' && <AppText>{note}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
