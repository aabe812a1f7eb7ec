import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { rowStyles } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { RECALL_MODE_LABELS, TEST_LABELS } from '@/constants/text/labels';
import { RESULTS_TEXT } from '@/constants/text/results';
import { DOMAIN_ICONS } from '@/constants/theme';
import { formatScore } from '@/lib/format/numbers';
import { formatRawResult } from '@/lib/format/rawValues';
import { isWordRecall } from '@/lib/history/exerciseSeries';
import type { RecallMode, TestKey, TestResultSummary } from '@/types/records';

interface TestResultListProps {
  results: TestResultSummary[];
  recallMode: RecallMode;
  /** Makes each row a button. */
  onOpenTest?(testKey: TestKey): void;
}

export function TestResultList({ results, ...rowProps }: TestResultListProps) {
  return (
    <RowGroup>
      {results.map((result) => (
        <TestResultRow key={result.testKey} result={result} {...rowProps} />
      ))}
    </RowGroup>
  );
}

type TestResultRowProps = Omit<TestResultListProps, 'results'> & { result: TestResultSummary };

function TestResultRow({ result, recallMode, onOpenTest }: TestResultRowProps) {
  const { testKey, domain } = result;
  const score = formatScore(result.scaled);
  const captions = [
    formatRawResult(testKey, result),
    ...(isWordRecall(testKey) ? [RECALL_MODE_LABELS[recallMode]] : []),
  ];
  const label = [TEST_LABELS[testKey], ...captions, RESULTS_TEXT.testScore(score)].join(', ');

  const content = (
    <>
      <IconTile icon={DOMAIN_ICONS[domain]} size={36} color={domain} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{TEST_LABELS[testKey]}</AppText>
        {captions.map((caption) => (
          <AppText key={caption} variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ))}
      </View>
      <AppText variant="heading">{score}</AppText>
    </>
  );

  return onOpenTest ? (
    <Touchable role="button" label={label} onPress={() => onOpenTest(testKey)} style={rowStyles.row}>
      {content}
      <Icon name="chevron-right" size={15} color="textSecondary" />
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={rowStyles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
