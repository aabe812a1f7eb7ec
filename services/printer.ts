import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PaperSize, PrintService } from '@/types/services';

import { prepareExportFile } from './files';

/** In points. Android requires integers. */
const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** In points. iOS takes page margins from this option and not from CSS `@page`; Android does the reverse. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export const printer: PrintService = {
  async renderPdf({ html, fileName, paperSize }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZES[paperSize], margins: IOS_PAGE_MARGINS });
    const namedFile = prepareExportFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
