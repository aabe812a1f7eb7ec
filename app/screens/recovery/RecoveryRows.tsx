import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RECOVERY_TEXT } from '@/constants/text/recovery';
import { EXPORT_TEXT } from '@/constants/text/settings';
import type { Recovery } from '@/hooks/useRecovery';
import { formatCount } from '@/lib/format/numbers';

export function ReadableExportRow({ recovery }: { recovery: Recovery }) {
  return (
    <ListRow
      leading={<IconTile icon="file-export" color="attention" />}
      title={RECOVERY_TEXT.exportReadable}
      subtitle={recovery.preparingType === 'json' ? EXPORT_TEXT.preparing : RECOVERY_TEXT.exportReadableSummary}
      onPress={recovery.exportReadableRecords}
    />
  );
}

export function RawExportRow({ recovery }: { recovery: Recovery }) {
  return (
    <ListRow
      leading={<IconTile icon="database" color="planning" />}
      title={RECOVERY_TEXT.exportRaw}
      subtitle={recovery.preparingType === 'sqlite' ? EXPORT_TEXT.preparing : RECOVERY_TEXT.exportRawSummary}
      onPress={recovery.exportRawFile}
    />
  );
}

/** Says what the last export holds, so that nobody deletes the data believing that a partial export is whole. */
export function SalvageNotice({ recovery: { salvageSummary: summary } }: { recovery: Recovery }) {
  if (summary === null) return null;

  return (
    <Notice
      icon={summary.isComplete ? 'circle-check' : 'triangle-exclamation'}
      tone={summary.isComplete ? 'success' : 'warning'}
      title={summary.isComplete ? RECOVERY_TEXT.completeExportTitle : RECOVERY_TEXT.partialExportTitle}
      message={RECOVERY_TEXT.exportContents(
        formatCount(summary.completedSessionCount, 'test'),
        formatCount(summary.screeningCount, 'screening'),
        formatCount(summary.riskProfileCount, 'risk profile'),
      )}
    />
  );
}
