import { COMMON_TEXT } from '@/constants/text/common';
import { SETTINGS_TEXT } from '@/constants/text/settings';
import { useAppState } from '@/contexts/appStore';
import { useServices } from '@/contexts/ServicesContext';
import { toIsoDateTime } from '@/lib/format/dates';

import { useDialog } from './useDialog';
import { useExportSharing } from './useExportSharing';
import { useRepositoryMutation } from './useRepositoryMutation';
import { useSettings } from './useSettings';

export function useDataManagement() {
  const { clock, files, notifications } = useServices();
  const repository = useAppState((state) => state.repository);
  const refreshRecords = useAppState((state) => state.refreshRecords);
  const reportStorageError = useAppState((state) => state.reportStorageError);
  const { updateSettings } = useSettings();
  const { preparingType, writeExport, shareExport } = useExportSharing();
  const runMutation = useRepositoryMutation(COMMON_TEXT.deleteFailedTitle);
  const showDialog = useDialog();

  async function writeFullExport() {
    try {
      return await writeExport({ snapshot: await repository.readSnapshot(), isComplete: true });
    } catch (error) {
      reportStorageError(error);
      throw error;
    }
  }

  async function exportAllData() {
    if (await shareExport('json', writeFullExport)) {
      await updateSettings({ lastExportAt: toIsoDateTime(clock.getEpochMs()) });
    }
  }

  async function deleteAllData() {
    const choice = await showDialog({
      title: SETTINGS_TEXT.deleteAllTitle,
      message: SETTINGS_TEXT.deleteAllMessage,
      icon: 'trash-can',
      tone: 'danger',
      confirmationPhrase: SETTINGS_TEXT.deletePhrase,
      actions: [{ value: 'delete', label: SETTINGS_TEXT.deleteAllConfirm, variant: 'danger' }],
      dismissLabel: COMMON_TEXT.cancel,
    });
    if (choice === null) return;

    // The records go last, so that a failure never leaves an export or a reminder behind an empty app.
    const isDeleted = await runMutation(async () => {
      await files.clearCache();
      await notifications.cancelAll();
      await repository.deleteAllRecords();
    });
    // After a failure, the refresh schedules the cancelled reminders again.
    if (!isDeleted) await refreshRecords();
  }

  return { isPreparingExport: preparingType !== null, exportAllData, deleteAllData };
}
