import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ENTRY_TEXT, HISTORY_TEXT } from '@/constants/text/history';
import { SPACING } from '@/constants/theme';
import { useCombinedTextScale } from '@/hooks/useCombinedTextScale';
import { useEntryDeletion } from '@/hooks/useEntryDeletion';
import { describeEntry } from '@/lib/history/describeEntry';
import type { HistoryEntry } from '@/lib/history/historyEntries';
import { filterByRange, type HistoryRange } from '@/lib/history/historyRange';
import type { PersonHistory } from '@/lib/history/personHistory';
import type { RootStackParams } from '@/types/navigation';

import { EmptyRangeCard, NoResultsCard } from './EmptyCards';
import { EntryRow } from './EntryRow';
import { RangeTabs } from './RangeTabs';
import { ScoreTrends } from './ScoreTrends';
import { YearList } from './YearList';

/** The window width at which the widest badge fits beside the longest date, at a text scale of 1. */
const MIN_WIDTH_FOR_SIDE_BADGE = 390;

/** The charts, followed by the sessions and screenings of the selected range. */
export function HistoryList({ history }: { history: PersonHistory }) {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const [range, setRange] = useState<HistoryRange>('twelve_months');
  const [isEditing, setIsEditing] = useState(false);
  const { width } = useWindowDimensions();
  const badgePlacement = width >= MIN_WIDTH_FOR_SIDE_BADGE * useCombinedTextScale() ? 'beside' : 'below';
  const deleteEntry = useEntryDeletion(history.sessions);
  const entries = filterByRange(history.entries, ({ date }) => date, range, history.nowEpochMs);

  function openEntry(entry: HistoryEntry) {
    if (entry.kind === 'screening') navigation.navigate('ScreeningResult', { screeningId: entry.id });
    else navigation.navigate('Results', { sessionId: entry.id });
  }

  function renderCharts() {
    const showAll = () => setRange('all');
    if (entries.length === 0) return <EmptyRangeCard range={range} onShowAll={showAll} />;
    if (history.sessions.length > 0) return <ScoreTrends history={history} range={range} onShowAll={showAll} />;
    return (
      <NoResultsCard
        title={HISTORY_TEXT.noTestsTitle}
        message={HISTORY_TEXT.noTestsMessage}
        onStartTest={() => navigation.navigate('PackagePicker')}
      />
    );
  }

  return (
    <YearList
      items={entries}
      header={
        <>
          <RangeTabs range={range} onChange={setRange} />
          {renderCharts()}
          {entries.length > 0 && <EntriesHeading isEditing={isEditing} onToggle={() => setIsEditing(!isEditing)} />}
        </>
      }
      renderRow={(entry) => (
        <EntryRow
          entry={entry}
          description={describeEntry(entry, history.sessions)}
          badgePlacement={badgePlacement}
          isEditing={isEditing}
          onOpen={() => openEntry(entry)}
          onDelete={() => deleteEntry(entry)}
        />
      )}
    />
  );
}

function EntriesHeading({ isEditing, onToggle }: { isEditing: boolean; onToggle(): void }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {ENTRY_TEXT.heading}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isEditing ? ENTRY_TEXT.editingHint : ENTRY_TEXT.deleteHint}
        </AppText>
      </View>
      <Button label={isEditing ? ENTRY_TEXT.done : ENTRY_TEXT.edit} variant="secondary" onPress={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  titles: { flex: 1 },
});
