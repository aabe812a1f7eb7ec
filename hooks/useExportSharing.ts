import { useRef, useState } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { EXPORT_TEXT } from '@/constants/text/settings';
import { useServices } from '@/contexts/ServicesContext';
import { createExportFile } from '@/lib/export/exportDocument';
import { toIsoDateTime } from '@/lib/format/dates';
import type { SharedFileType } from '@/types/services';
import type { SalvagedRecords } from '@/types/storage';

import { useDialog } from './useDialog';

/** The export steps that Settings and the recovery screens share. It needs no open database. */
export function useExportSharing() {
  const { appVersion, clock, files } = useServices();
  const showDialog = useDialog();
  const [preparingType, setPreparingType] = useState<SharedFileType | null>(null);
  // Android rejects a second share sheet, and state would not block a second press in the same frame.
  const isRunningRef = useRef(false);

  function writeExport(records: SalvagedRecords): Promise<string> {
    const exportedAt = toIsoDateTime(clock.getEpochMs());
    const { fileName, contents } = createExportFile({ ...records, exportedAt, appVersion });
    return files.writeCacheFile(fileName, contents);
  }

  function showProblem(title: string, message: string) {
    showDialog({ title, message, icon: 'file-circle-exclamation', tone: 'warning', dismissLabel: COMMON_TEXT.close });
  }

  /** `createFile` resolves to the file's URI, or to null to stop. Resolves to whether the share sheet opened. */
  async function shareExport(type: SharedFileType, createFile: () => Promise<string | null>): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setPreparingType(type);
    try {
      const uri = await createFile().finally(() => setPreparingType(null));
      if (uri === null) return false;
      const hasOpenedSheet = await files.shareFile(uri, type);
      if (!hasOpenedSheet) showProblem(EXPORT_TEXT.unavailableTitle, EXPORT_TEXT.unavailableMessage);
      return hasOpenedSheet;
    } catch {
      showProblem(EXPORT_TEXT.failedTitle, EXPORT_TEXT.failedMessage);
      return false;
    } finally {
      isRunningRef.current = false;
    }
  }

  return { preparingType, writeExport, shareExport, showProblem };
}
