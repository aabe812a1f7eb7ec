import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PaperSize, PrintService } from '@/types/services';

import { prepareExportFile } from './files';

/** In points. Android requires integers. */
const PAGE_SIZES: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** 12 mm in points, as in the report's CSS `@page` rule. iOS uses this option instead of that rule. */
const IOS_PAGE_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

export const printer: PrintService = {
  async renderPdf({ html, fileName, paperSize }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_SIZES[paperSize], margins: IOS_PAGE_MARGINS });
    const namedFile = prepareExportFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
