import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { RowContent, rowStyles, type AccessoryPlacement } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { DELETION_TEXT } from '@/constants/text/history';
import { ABANDONED_ICON, RADII, SIZES, SPACING, TINT_ALPHA_HEX } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDate, formatDayAndMonth } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import { formatEntryLabel, type EntryDescription } from '@/lib/history/describeEntry';
import type { HistoryEntry } from '@/lib/history/historyEntries';

import { SwipeToDelete } from './SwipeToDelete';

interface EntryRowProps {
  entry: HistoryEntry;
  description: EntryDescription;
  badgePlacement: AccessoryPlacement;
  /** Replaces the badge with the delete button. */
  isEditing: boolean;
  onOpen(): void;
  onDelete(): Promise<void>;
}

export function EntryRow({ entry, description, badgePlacement, isEditing, onOpen, onDelete }: EntryRowProps) {
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View style={styles.row}>
        <Touchable
          role="button"
          label={formatEntryLabel(entry, description)}
          accessibilityActions={[{ name: 'delete', label: DELETION_TEXT.action }]}
          onAccessibilityAction={onDelete}
          onPress={onOpen}
          style={styles.entry}
        >
          <View style={[rowStyles.row, isEditing && styles.editedSummary]}>
            <RowContent
              leading={<EntryTile entry={entry} />}
              title={formatDayAndMonth(entry.date)}
              subtitle={description.subtitle}
              accessory={!isEditing && <OutcomeBadge entry={entry} label={description.outcome} />}
              accessoryPlacement={badgePlacement}
            />
          </View>
          <EntryDetails description={description} />
        </Touchable>
        {isEditing && (
          <IconButton
            icon="trash-can"
            color="danger"
            label={DELETION_TEXT.deleteEntry(`${formatDate(entry.date)}, ${description.subtitle}`)}
            onPress={onDelete}
          />
        )}
      </View>
    </SwipeToDelete>
  );
}

function EntryTile({ entry }: { entry: HistoryEntry }) {
  const { colors } = useTheme();
  if (entry.kind === 'screening') return <IconTile icon="clipboard-list" />;
  if (entry.kind === 'abandoned') return <IconTile icon={ABANDONED_ICON} color="textSecondary" />;

  return (
    <View style={[styles.scoreTile, { backgroundColor: colors.primary + TINT_ALPHA_HEX }]}>
      <AppText variant="action" color="primary" isFixedSize>
        {formatScore(entry.session.compositeScore)}
      </AppText>
    </View>
  );
}

function OutcomeBadge({ entry, label }: { entry: HistoryEntry; label: string }) {
  switch (entry.kind) {
    case 'completed':
      return <StatusBadge status={entry.session.status} />;
    case 'abandoned':
      return <Badge label={label} icon={ABANDONED_ICON} tone="neutral" />;
    case 'screening':
      return <Badge label={label} icon="flag" tone={entry.screening.flaggedCount > 0 ? 'warning' : 'neutral'} />;
  }
}

function EntryDetails({ description: { reason, tags, note } }: { description: EntryDescription }) {
  const { colors } = useTheme();
  if (reason === null && tags.length === 0 && note === null) return null;

  return (
    <View style={styles.details}>
      {reason !== null && (
        <AppText variant="caption" color="textSecondary">
          {reason}
        </AppText>
      )}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <AppText key={tag} variant="caption" style={[styles.tag, { borderColor: colors.border }]}>
              {tag}
            </AppText>
          ))}
        </View>
      )}
      {note !== null && <AppText variant="caption">{note}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  entry: { flex: 1 },
  editedSummary: { paddingRight: 0 },
  scoreTile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  details: {
    gap: 6,
    marginTop: -SPACING.sm,
    paddingLeft: SIZES.cardPadding + SIZES.iconTile + rowStyles.row.gap,
    paddingRight: SIZES.cardPadding,
    paddingBottom: SPACING.md,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { paddingHorizontal: 10, paddingVertical: 3, borderWidth: SIZES.border, borderRadius: RADII.badge },
});
