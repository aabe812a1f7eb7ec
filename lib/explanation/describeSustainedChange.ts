import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { DOMAIN_LABELS } from '@/constants/text/labels';
import { SUSTAINED_CHANGE_TEXT } from '@/constants/text/sustainedChange';
import { formatMonthAndYear } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { Decline, SustainedChange } from '@/lib/scoring/sustainedChange';
import type { SustainedChangeSummary } from '@/lib/scoring/sustainedChangeSummary';

/** One line without a full stop, for a caption or a heading. */
export function describeSustainedChangeSummary(summary: SustainedChangeSummary): string {
  switch (summary.kind) {
    case 'change':
      return SUSTAINED_CHANGE_TEXT.title;
    case 'no_clear_change':
      return SUSTAINED_CHANGE_TEXT.noClearChange;
    case 'too_few_samples':
      return SUSTAINED_CHANGE_TEXT.tooFewSamples(summary.missingSampleCount);
  }
}

/** One sentence for each rule that holds, with the period, which its declines share, and each domain and size. */
export function describeDeclines({ declines }: SustainedChange, formatPeriod: (decline: Decline) => string): string[] {
  return (['level', 'slope'] as const).flatMap((rule) => {
    const ruleDeclines = declines.filter((decline) => decline.rule === rule);
    if (ruleDeclines.length === 0) return [];
    return SUSTAINED_CHANGE_TEXT[rule].sentence(
      formatPeriod(ruleDeclines[0]),
      ruleDeclines.map(describeSize).join(', '),
    );
  });
}

export function formatPeriodDates({ startedAt, endedAt }: Decline): string {
  return SUSTAINED_CHANGE_TEXT.periodDates(formatMonthAndYear(startedAt), formatMonthAndYear(endedAt));
}

/** For screens on the way into a test, where a recent date would reveal the answers to Orientation. */
export function formatPeriodLength({ startedAt, endedAt }: Decline): string {
  return SUSTAINED_CHANGE_TEXT.periodLength(differenceInCalendarMonths(endedAt, startedAt) + 1);
}

function describeSize({ metric, rule, points }: Decline): string {
  const label = metric === 'composite' ? SUSTAINED_CHANGE_TEXT.composite : DOMAIN_LABELS[metric].toLowerCase();
  return SUSTAINED_CHANGE_TEXT[rule].size(label, formatCount(Math.round(points), 'point'));
}
