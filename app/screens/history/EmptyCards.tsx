import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { MessageState } from '@/components/MessageState';
import { HISTORY_TEXT } from '@/constants/text/history';
import type { HistoryRange } from '@/lib/history/historyRange';

export function NoResultsCard({
  title,
  message,
  onStartTest,
}: {
  title: string;
  message: string;
  onStartTest(): void;
}) {
  return (
    <Card>
      <MessageState icon="chart-line" title={title} message={message} />
      <Button label={HISTORY_TEXT.startTest} icon="play" onPress={onStartTest} />
    </Card>
  );
}

/** For a range without results, when earlier results exist. */
export function EmptyRangeCard({ range, onShowAll }: { range: HistoryRange; onShowAll(): void }) {
  return (
    <Card>
      <MessageState
        icon="calendar"
        title={HISTORY_TEXT.emptyRangeTitle(HISTORY_TEXT.ranges[range])}
        message={HISTORY_TEXT.emptyRangeMessage}
      />
      <Button label={HISTORY_TEXT.showAll} variant="secondary" onPress={onShowAll} />
    </Card>
  );
}
