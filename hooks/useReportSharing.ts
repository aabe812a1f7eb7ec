import { useState } from 'react';

import { COMMON_TEXT } from '@/constants/text/common';
import { REPORT_TEXT } from '@/constants/text/report';
import { useServices } from '@/contexts/ServicesContext';
import type { ReportData } from '@/lib/report/reportData';
import { buildReportFileName } from '@/lib/report/reportFileName';
import { buildReportHtml } from '@/lib/report/reportHtml';
import type { Person } from '@/types/records';
import type { PaperSize } from '@/types/services';

import { useDialog } from './useDialog';

export function useReportSharing(person: Person, data: ReportData, paperSize: PaperSize) {
  const { printer, files } = useServices();
  const showDialog = useDialog();
  const [isRendering, setIsRendering] = useState(false);

  async function renderPdf(): Promise<string> {
    const html = buildReportHtml(person, data);
    const fileName = buildReportFileName(person.name, data.nowEpochMs);
    setIsRendering(true);
    return printer.renderPdf({ html, fileName, paperSize }).finally(() => setIsRendering(false));
  }

  function showUnavailableDialog() {
    return showDialog({
      title: REPORT_TEXT.unavailableTitle,
      message: REPORT_TEXT.unavailableMessage,
      icon: 'share-nodes',
      dismissLabel: COMMON_TEXT.close,
    });
  }

  async function confirmRetry(): Promise<boolean> {
    const choice = await showDialog({
      title: REPORT_TEXT.failedTitle,
      message: REPORT_TEXT.failedMessage,
      icon: 'triangle-exclamation',
      tone: 'warning',
      actions: [{ value: 'retry', label: COMMON_TEXT.tryAgain }],
      dismissLabel: COMMON_TEXT.cancel,
    });
    return choice === 'retry';
  }

  /** Never rejects. Shows nothing on success, because the share sheet also resolves when the user cancels it. */
  async function shareReport(): Promise<void> {
    try {
      const isSharingAvailable = await files.shareFile(await renderPdf(), 'pdf');
      if (!isSharingAvailable) await showUnavailableDialog();
    } catch {
      if (await confirmRetry()) await shareReport();
    }
  }

  return { isRendering, shareReport };
}
