import type { ReactNode } from 'react';

import { SUSTAINED_CHANGE_TEXT } from '@/constants/text/sustainedChange';
import { describeDeclines, formatPeriodLength } from '@/lib/explanation/describeSustainedChange';
import type { SustainedChange } from '@/lib/scoring/sustainedChange';

import { AppText } from './AppText';
import { Notice } from './Notice';

interface SustainedChangeNoticeProps {
  change: SustainedChange;
  /** Usually a `ReportButton`. */
  children?: ReactNode;
}

export function SustainedChangeNotice({ change, children }: SustainedChangeNoticeProps) {
  return (
    <Notice
      tone="warning"
      icon="arrow-trend-down"
      title={SUSTAINED_CHANGE_TEXT.title}
      message={describeDeclines(change, formatPeriodLength).join('\n')}
    >
      <AppText variant="caption" color="textSecondary">
        {SUSTAINED_CHANGE_TEXT.advice}
      </AppText>
      {children}
    </Notice>
  );
}
