import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import { EXERCISE_HISTORY_TEXT } from '@/constants/text/history';
import { TEST_LABELS } from '@/constants/text/labels';
import { SPACING } from '@/constants/theme';
import { useActivePerson } from '@/hooks/useActivePerson';
import { useDisplayName } from '@/hooks/useDisplayName';
import { useExerciseHistory } from '@/hooks/useExerciseHistory';
import type { HistoryRange } from '@/lib/history/historyRange';
import type { ScreenProps } from '@/types/navigation';

import { ExerciseResultList } from './ExerciseResultList';
import { SeriesChips } from './SeriesChips';

const EXERCISE_OPTIONS = PACKAGE_TESTS.standard.map((testKey) => ({
  value: testKey,
  label: TEST_LABELS[testKey],
  domain: TEST_DOMAINS[testKey],
}));

export function ExerciseHistoryScreen({ navigation, route }: ScreenProps<'ExerciseHistory'>) {
  const { testKey } = route.params;
  const person = useActivePerson();
  const displayName = useDisplayName(person);
  const query = useExerciseHistory(person.id, testKey);
  const [range, setRange] = useState<HistoryRange>('all');

  return (
    <Screen title={EXERCISE_HISTORY_TEXT.title} subtitle={displayName}>
      <View style={styles.chips}>
        <SeriesChips
          label={EXERCISE_HISTORY_TEXT.exerciseGroup}
          options={EXERCISE_OPTIONS}
          value={testKey}
          onChange={(selectedKey) => navigation.setParams({ testKey: selectedKey })}
        />
      </View>
      <QueryView query={query}>
        {(history) => (
          <ExerciseResultList
            history={history}
            range={range}
            onRangeChange={setRange}
            onOpenResults={(sessionId) => navigation.navigate('Results', { sessionId })}
            onStartTest={() => navigation.navigate('PackagePicker')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
