import { Directory, File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync, type SharingOptions } from 'expo-sharing';

import type { FileService, SharedFileType } from '@/types/services';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The app's own cache directory, and those of expo-print and expo-sharing. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'expo-sharing-tmp'];

const SHARING_OPTIONS: Record<SharedFileType, SharingOptions> = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  sqlite: { mimeType: 'application/octet-stream', UTI: 'public.database' },
};

/** Creates the export directory if needed, and returns a reference to `fileName` in it. */
export function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const files: FileService = {
  async writeCacheFile(fileName, contents) {
    const file = prepareExportFile(fileName);
    file.write(contents);
    return file.uri;
  },
  async shareFile(uri, type) {
    if (!(await isAvailableAsync())) return false;
    await shareAsync(uri, SHARING_OPTIONS[type]);
    return true;
  },
  async clearCache() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
