import { SegmentedControl } from '@/components/SegmentedControl';
import { HISTORY_TEXT } from '@/constants/text/history';
import { HISTORY_RANGES, type HistoryRange } from '@/lib/history/historyRange';

const OPTIONS = HISTORY_RANGES.map((value) => ({ value, label: HISTORY_TEXT.ranges[value] }));

export function RangeTabs({ range, onChange }: { range: HistoryRange; onChange(range: HistoryRange): void }) {
  return <SegmentedControl label={HISTORY_TEXT.rangeGroup} options={OPTIONS} value={range} onChange={onChange} />;
}
