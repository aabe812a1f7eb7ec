import { format } from 'date-fns/format';

import type { IsoDateTime } from '@/types/records';
import type { RecordSnapshot } from '@/types/repository';

const EXPORT_FORMAT = 'fivefold-export';
/** Increment when a field is removed, renamed or changes meaning. */
const EXPORT_FORMAT_VERSION = 1;

export interface ExportOptions {
  snapshot: RecordSnapshot;
  exportedAt: IsoDateTime;
  appVersion: string;
  /** False if `snapshot` was salvaged from a corrupt database and lacks at least one row. */
  isComplete: boolean;
}

export interface ExportDocument extends RecordSnapshot, Omit<ExportOptions, 'snapshot'> {
  format: typeof EXPORT_FORMAT;
  formatVersion: typeof EXPORT_FORMAT_VERSION;
}

export interface ExportFile {
  /** Holds the local date and no personal detail. */
  fileName: string;
  contents: string;
}

export function createExportFile({ snapshot, exportedAt, appVersion, isComplete }: ExportOptions): ExportFile {
  const document: ExportDocument = {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    appVersion,
    exportedAt,
    isComplete,
    ...snapshot,
  };
  return {
    fileName: `${EXPORT_FORMAT}-${format(exportedAt, 'yyyy-MM-dd')}${isComplete ? '' : '-partial'}.json`,
    contents: JSON.stringify(document, null, 2),
  };
}
