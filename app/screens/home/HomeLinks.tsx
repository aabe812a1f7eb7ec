import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RiskBadge } from '@/components/RiskBadge';
import { RowGroup } from '@/components/RowGroup';
import { HOME_TEXT } from '@/constants/text/home';
import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import { formatTimeAgo } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { HomeSummary } from '@/lib/home/homeSummary';

interface HomeLinksProps {
  summary: HomeSummary;
  onOpen(route: 'History' | 'Screening' | 'RiskProfile' | 'Report'): void;
}

/** Times are relative ("3 days ago"), because a recent date would reveal the answers to Orientation. */
export function HomeLinks({ summary, onOpen }: HomeLinksProps) {
  const { comparison, screening, riskProfile, nowEpochMs } = summary;

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="chart-line" />}
          title={HOME_TEXT.history}
          subtitle={
            comparison
              ? HOME_TEXT.historySummary(formatCount(comparison.session.completionOrder, 'test'))
              : HOME_TEXT.historyEmpty
          }
          onPress={() => onOpen('History')}
        />
        <ListRow
          leading={<IconTile icon="clipboard-list" />}
          title={HOME_TEXT.screening}
          subtitle={
            screening
              ? HOME_TEXT.screeningSummary(formatTimeAgo(screening.takenAt, nowEpochMs))
              : HOME_TEXT.screeningEmpty
          }
          onPress={() => onOpen('Screening')}
        />
        {riskProfile ? (
          <ListRow
            leading={<IconTile icon="heart-pulse" />}
            title={HOME_TEXT.riskProfile}
            subtitle={HOME_TEXT.riskProfileSummary(formatTimeAgo(riskProfile.savedAt, nowEpochMs))}
            accessory={<RiskBadge index={riskProfile.index} />}
            accessoryLabel={HOME_TEXT.riskIndex(RISK_INDEX_LABELS[riskProfile.index])}
            onPress={() => onOpen('RiskProfile')}
          />
        ) : (
          <ListRow
            leading={<IconTile icon="heart-pulse" />}
            title={HOME_TEXT.riskProfile}
            subtitle={HOME_TEXT.riskProfileEmpty}
            onPress={() => onOpen('RiskProfile')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-lines" />}
          title={HOME_TEXT.report}
          subtitle={HOME_TEXT.reportSummary}
          onPress={() => onOpen('Report')}
        />
      </RowGroup>
    </>
  );
}
