import { format } from 'date-fns/format';

import { DOCUMENT_TEXT } from '@/constants/text/report';

/** "Fivefold-report-Zoe-Smith-2027-01-10.pdf". Keeps only the ASCII letters and digits of `personName`. */
export function buildReportFileName(personName: string, nowEpochMs: number): string {
  const unaccentedName = personName.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const nameParts = unaccentedName.match(/[A-Za-z0-9]+/g) ?? [];
  return `${[DOCUMENT_TEXT.fileNamePrefix, ...nameParts, format(nowEpochMs, 'yyyy-MM-dd')].join('-')}.pdf`;
}
