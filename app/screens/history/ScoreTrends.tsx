import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RadarChart } from '@/components/charts/RadarChart';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ReportButton } from '@/components/ReportButton';
import { RowGroup } from '@/components/RowGroup';
import { SustainedChangeNotice } from '@/components/SustainedChangeNotice';
import { DOMAINS, PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import { EXERCISE_MEASURES, HISTORY_TEXT } from '@/constants/text/history';
import { TEST_LABELS } from '@/constants/text/labels';
import { DOMAIN_ICONS } from '@/constants/theme';
import { formatDate } from '@/lib/format/dates';
import type { HistoryRange } from '@/lib/history/historyRange';
import type { PersonHistory } from '@/lib/history/personHistory';
import { buildScoreSeries, describeProgress, getMetricLabel } from '@/lib/history/scoreSeries';
import type { Metric } from '@/lib/scoring/sustainedChange';
import type { RootStackParams } from '@/types/navigation';
import type { TestKey } from '@/types/records';

import { EmptyRangeCard } from './EmptyCards';
import { SeriesChips } from './SeriesChips';
import { TrendCard } from './TrendCard';

const METRIC_OPTIONS = (['composite', ...DOMAINS] as const).map((metric) => ({
  value: metric,
  label: getMetricLabel(metric),
  domain: metric === 'composite' ? null : metric,
}));

interface ScoreTrendsProps {
  /** Must have at least 1 completed session. */
  history: PersonHistory;
  range: HistoryRange;
  onShowAll(): void;
}

export function ScoreTrends({ history, range, onShowAll }: ScoreTrendsProps) {
  const navigation = useNavigation<NavigationProp<RootStackParams>>();
  const [metric, setMetric] = useState<Metric>('composite');
  const series = useMemo(() => buildScoreSeries(history, metric, range), [history, metric, range]);
  if (series.samples.length === 0) return <EmptyRangeCard range={range} onShowAll={onShowAll} />;

  return (
    <>
      <SeriesChips<Metric>
        label={HISTORY_TEXT.metricGroup}
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <TrendCard
        series={series}
        color={metric === 'composite' ? 'primary' : metric}
        caption={metric === 'composite' ? describeProgress(history) : HISTORY_TEXT.scoreCaption}
        onOpenResults={(sessionId) => navigation.navigate('Results', { sessionId })}
      />
      {history.sustainedChange?.kind === 'change' && (
        <SustainedChangeNotice change={history.sustainedChange.change}>
          <ReportButton onPress={() => navigation.navigate('Report')} />
        </SustainedChangeNotice>
      )}
      <ExerciseLinks metric={metric} onOpen={(testKey) => navigation.navigate('ExerciseHistory', { testKey })} />
      <LatestRadarCard history={history} />
    </>
  );
}

/** The exercises behind a domain's score, or one link to all of them for the composite. */
function ExerciseLinks({ metric, onOpen }: { metric: Metric; onOpen(testKey: TestKey): void }) {
  if (metric === 'composite') {
    return (
      <RowGroup>
        <ListRow
          leading={<IconTile icon="stopwatch" />}
          title={HISTORY_TEXT.exercises}
          subtitle={HISTORY_TEXT.exercisesSummary}
          onPress={() => onOpen(PACKAGE_TESTS.standard[0])}
        />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      {PACKAGE_TESTS.standard
        .filter((testKey) => TEST_DOMAINS[testKey] === metric)
        .map((testKey) => (
          <ListRow
            key={testKey}
            leading={<IconTile icon={DOMAIN_ICONS[metric]} color={metric} />}
            title={TEST_LABELS[testKey]}
            subtitle={EXERCISE_MEASURES[testKey]}
            onPress={() => onOpen(testKey)}
          />
        ))}
    </RowGroup>
  );
}

function LatestRadarCard({ history: { sessions, baseline } }: { history: PersonHistory }) {
  const latestSession = sessions[sessions.length - 1];

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {baseline ? HISTORY_TEXT.latestAndBaseline : HISTORY_TEXT.latestTest}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(latestSession.completedAt)}
        </AppText>
      </View>
      <RadarChart
        scores={latestSession.domainScores}
        scoresLabel={HISTORY_TEXT.latestTest}
        baselineScores={baseline?.domainScores}
      />
    </Card>
  );
}
