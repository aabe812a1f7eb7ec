import { useMemo } from 'react';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionHeading } from '@/components/SectionHeading';
import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import { EXERCISE_HISTORY_TEXT, EXERCISE_MEASURES } from '@/constants/text/history';
import { PACKAGE_LABELS, RECALL_MODE_LABELS, TEST_LABELS } from '@/constants/text/labels';
import { formatDayAndMonth } from '@/lib/format/dates';
import { formatRawResult, RAW_VALUE_SCALES } from '@/lib/format/rawValues';
import {
  buildExerciseSeries,
  filterExerciseEntries,
  hasMixedRecallModes,
  isWordRecall,
  type ExerciseHistory,
} from '@/lib/history/exerciseSeries';
import type { HistoryRange } from '@/lib/history/historyRange';
import type { TestKey } from '@/types/records';

import { EmptyRangeCard, NoResultsCard } from './EmptyCards';
import { RangeTabs } from './RangeTabs';
import { TrendCard } from './TrendCard';
import { YearList } from './YearList';

interface ExerciseResultListProps {
  history: ExerciseHistory;
  range: HistoryRange;
  onRangeChange(range: HistoryRange): void;
  onOpenResults(sessionId: string): void;
  onStartTest(): void;
}

/** One exercise's chart in raw units, followed by its results. */
export function ExerciseResultList({
  history,
  range,
  onRangeChange,
  onOpenResults,
  onStartTest,
}: ExerciseResultListProps) {
  const { testKey } = history;
  const series = useMemo(() => buildExerciseSeries(history, range), [history, range]);
  const items = filterExerciseEntries(history, range)
    .map(({ session, result }) => ({ id: session.id, date: session.completedAt, session, result }))
    .reverse();

  if (history.entries.length === 0) {
    const { emptyTitle, emptyMessage, emptyStandardOnlyMessage } = EXERCISE_HISTORY_TEXT;
    const formatMessage = PACKAGE_TESTS.quick.includes(testKey) ? emptyMessage : emptyStandardOnlyMessage;
    return (
      <ScreenBody>
        <NoResultsCard title={emptyTitle} message={formatMessage(TEST_LABELS[testKey])} onStartTest={onStartTest} />
      </ScreenBody>
    );
  }

  return (
    <YearList
      items={items}
      header={
        <>
          <RangeTabs range={range} onChange={onRangeChange} />
          {items.length === 0 ? (
            <EmptyRangeCard range={range} onShowAll={() => onRangeChange('all')} />
          ) : (
            <>
              <TrendCard
                series={series}
                color={TEST_DOMAINS[testKey]}
                caption={EXERCISE_MEASURES[testKey]}
                badge={<DirectionBadge testKey={testKey} />}
                onOpenResults={onOpenResults}
              />
              {hasMixedRecallModes(history) && (
                <Notice icon="keyboard" message={EXERCISE_HISTORY_TEXT.mixedRecallModes} />
              )}
              <SectionHeading title={EXERCISE_HISTORY_TEXT.listHeading} />
            </>
          )}
        </>
      }
      renderRow={({ session, result }) => {
        const mode = isWordRecall(testKey) ? RECALL_MODE_LABELS[session.recallMode] : PACKAGE_LABELS[session.package];
        return (
          <ListRow
            title={formatRawResult(testKey, result)}
            subtitle={`${formatDayAndMonth(session.completedAt)} · ${mode}`}
            onPress={() => onOpenResults(session.id)}
          />
        );
      }}
    />
  );
}

function DirectionBadge({ testKey }: { testKey: TestKey }) {
  return RAW_VALUE_SCALES[testKey].isLowerBetter ? (
    <Badge label={EXERCISE_HISTORY_TEXT.lowerIsBetter} icon="arrow-down" tone="primary" />
  ) : (
    <Badge label={EXERCISE_HISTORY_TEXT.higherIsBetter} icon="arrow-up" tone="primary" />
  );
}
