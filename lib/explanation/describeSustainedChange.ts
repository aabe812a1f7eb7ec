import { DOMAIN_LABELS } from '@/constants/text/labels';
import { SUSTAINED_CHANGE_TEXT } from '@/constants/text/sustainedChange';
import { formatMonthAndYear } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import type { Decline } from '@/lib/scoring/sustainedChange';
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

/** One sentence with the domain, the size and the period. */
export function describeDecline({ metric, rule, points, startedAt, endedAt }: Decline): string {
  return SUSTAINED_CHANGE_TEXT[rule](
    metric === 'composite' ? SUSTAINED_CHANGE_TEXT.composite : DOMAIN_LABELS[metric],
    formatCount(Math.round(points), 'point'),
    SUSTAINED_CHANGE_TEXT.period(formatMonthAndYear(startedAt), formatMonthAndYear(endedAt)),
  );
}
