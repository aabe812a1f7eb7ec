import { useState } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { RECOVERY_TEXT } from '@/constants/text/recovery';
import { SETTINGS_TEXT } from '@/constants/text/settings';
import { useServices } from '@/contexts/ServicesContext';
import { summarizeSalvage, type SalvageSummary } from '@/lib/export/salvageSummary';

import { useDialog } from './useDialog';
import { useExportSharing } from './useExportSharing';

export type Recovery = ReturnType<typeof useRecovery>;

/** What can be done without the app's store. Only `startAfresh` changes the database. */
export function useRecovery() {
  const { files, notifications, storage } = useServices();
  const { preparingType, writeExport, shareExport, showProblem } = useExportSharing();
  const showDialog = useDialog();
  const [salvageSummary, setSalvageSummary] = useState<SalvageSummary | null>(null);

  async function writeReadableRecords() {
    const records = await storage.salvageRecords();
    const summary = summarizeSalvage(records);
    if (summary === null) {
      showProblem(RECOVERY_TEXT.nothingReadableTitle, RECOVERY_TEXT.nothingReadableMessage);
      return null;
    }
    const uri = await writeExport(records);
    setSalvageSummary(summary);
    return uri;
  }

  /** Resolves to whether the database file was deleted. */
  async function startAfresh(): Promise<boolean> {
    const choice = await showDialog({
      title: RECOVERY_TEXT.startAfreshTitle,
      message: RECOVERY_TEXT.startAfreshMessage,
      icon: 'trash-can',
      tone: 'danger',
      confirmationPhrase: SETTINGS_TEXT.deletePhrase,
      actions: [{ value: 'delete', label: RECOVERY_TEXT.startAfreshConfirm, variant: 'danger' }],
      dismissLabel: COMMON_TEXT.cancel,
    });
    if (choice === null) return false;

    try {
      await files.clearCache();
      await notifications.cancelAll();
      await storage.deleteDatabaseFile();
      return true;
    } catch {
      showProblem(RECOVERY_TEXT.startAfreshFailedTitle, RECOVERY_TEXT.startAfreshFailedMessage);
      return false;
    }
  }

  return {
    preparingType,
    salvageSummary,
    exportReadableRecords: () => shareExport('json', writeReadableRecords),
    exportRawFile: () => shareExport('sqlite', storage.copyDatabaseFile),
    startAfresh,
  };
}
