import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { EXPORT_TEXT, SETTINGS_TEXT } from '@/constants/text/settings';
import { useDataManagement } from '@/hooks/useDataManagement';
import { useSettings } from '@/hooks/useSettings';
import { formatDate } from '@/lib/format/dates';

export function DataSection() {
  const { lastExportAt } = useSettings().settings;
  const { isPreparingExport, exportAllData, deleteAllData } = useDataManagement();
  const exportSummary =
    lastExportAt === null ? SETTINGS_TEXT.neverExported : SETTINGS_TEXT.lastExport(formatDate(lastExportAt));

  return (
    <>
      <Notice title={SETTINGS_TEXT.noCloudTitle} message={SETTINGS_TEXT.noCloudMessage} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-export" color="attention" />}
          title={SETTINGS_TEXT.export}
          subtitle={isPreparingExport ? EXPORT_TEXT.preparing : exportSummary}
          onPress={exportAllData}
        />
        <ListRow
          leading={<IconTile icon="trash-can" color="danger" />}
          title={SETTINGS_TEXT.deleteAll}
          titleColor="danger"
          subtitle={SETTINGS_TEXT.deleteAllSummary}
          onPress={deleteAllData}
        />
      </RowGroup>
    </>
  );
}
