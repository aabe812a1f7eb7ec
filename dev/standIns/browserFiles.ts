import type { FileService, PrintService } from '@/types/services';

const fileNamesByUri = new Map<string, string>();

export function createDownloadUri(file: File): string {
  const uri = URL.createObjectURL(file);
  fileNamesByUri.set(uri, file.name);
  return uri;
}

/** A download stands in for the share sheet. */
export const browserFiles: FileService = {
  writeCacheFile: async (fileName, contents) => createDownloadUri(new File([contents], fileName)),
  async shareFile(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: fileNamesByUri.get(uri) }).click();
    return true;
  },
  async clearCache() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },
};

/** A page cannot render a PDF, so the report is delivered as HTML, which the browser can print. */
export const browserPrinter: PrintService = {
  renderPdf: ({ html, fileName }) => browserFiles.writeCacheFile(fileName.replace(/\.pdf$/, '.html'), html),
};
