import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import { REPORT_TEXT } from '@/constants/text/report';
import { RESPONDENT_LABELS } from '@/constants/text/screening';
import { describeSustainedChangeSummary } from '@/lib/explanation/describeSustainedChange';
import { formatDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { hasOnlyEarlierSessions, type ReportData } from '@/lib/report/reportData';

export function ReportContents({ data }: { data: ReportData }) {
  const { sessions, sustainedChange, riskProfile } = data;

  return (
    <RowGroup>
      <ListRow leading={<IconTile icon="chart-line" />} title={REPORT_TEXT.tests} subtitle={describeSessions(data)} />
      {sustainedChange && (
        <ListRow
          leading={<IconTile icon="calendar-days" color={sustainedChange.kind === 'change' ? 'warning' : 'primary'} />}
          title={REPORT_TEXT.sustainedChange}
          subtitle={describeSustainedChangeSummary(sustainedChange)}
        />
      )}
      {sessions.length > 0 && (
        <ListRow
          leading={<IconTile icon="note-sticky" />}
          title={REPORT_TEXT.context}
          subtitle={REPORT_TEXT.contextSummary}
        />
      )}
      <ListRow
        leading={<IconTile icon="clipboard-list" />}
        title={REPORT_TEXT.screenings}
        subtitle={describeScreenings(data)}
      />
      <ListRow
        leading={<IconTile icon="heart-pulse" />}
        title={REPORT_TEXT.risk}
        subtitle={
          riskProfile
            ? REPORT_TEXT.riskSummary(RISK_INDEX_LABELS[riskProfile.index], formatDate(riskProfile.savedAt))
            : REPORT_TEXT.noRiskProfile
        }
      />
    </RowGroup>
  );
}

function describeSessions(data: ReportData): string {
  const { sessions } = data;
  const latestSession = sessions.at(-1);
  if (latestSession) {
    return REPORT_TEXT.testsSummary(formatCount(sessions.length, 'test'), formatDate(latestSession.completedAt));
  }
  return hasOnlyEarlierSessions(data) ? REPORT_TEXT.noTestsIncluded : REPORT_TEXT.noTests;
}

function describeScreenings({ screenings }: ReportData): string {
  if (screenings.length === 0) return REPORT_TEXT.noScreening;
  return screenings
    .map(({ respondent, takenAt }) => REPORT_TEXT.screeningSummary(RESPONDENT_LABELS[respondent], formatDate(takenAt)))
    .join('\n');
}
