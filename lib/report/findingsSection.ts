import { STATUS_LABELS } from '@/constants/text/labels';
import { DOCUMENT_TEXT } from '@/constants/text/report';
import {
  describeDeclines,
  describeSustainedChangeSummary,
  formatPeriodDates,
} from '@/lib/explanation/describeSustainedChange';
import { explainStatus } from '@/lib/explanation/explainStatus';
import { formatShortDate } from '@/lib/format/dates';
import { formatScore } from '@/lib/format/numbers';
import { computeBaseline } from '@/lib/scoring/baseline';
import type { SustainedChangeSummary } from '@/lib/scoring/sustainedChangeSummary';
import type { SessionComparison } from '@/types/repository';

import { html, type Markup } from './markup';

/** The two things that a doctor reads first: the latest status, and any lasting change. */
export function renderFindings(latest: SessionComparison | null, summary: SustainedChangeSummary | null): Markup {
  return html`<section class="columns">
    <div class="panel">${latest ? renderLatestResult(latest) : DOCUMENT_TEXT.noTestsInPeriod}</div>
    ${summary && renderSustainedChange(summary)}
  </section>`;
}

function renderLatestResult(comparison: SessionComparison): Markup {
  const { session } = comparison;
  const { headline, detail } = explainStatus(comparison).short;
  const baseline = computeBaseline(comparison.baselineSessions);

  return html`<h2>${DOCUMENT_TEXT.latestResult(formatShortDate(session.completedAt))}</h2>
    <div class="score">
      <b>${formatScore(session.compositeScore)}</b>
      <small
        >${DOCUMENT_TEXT.scoreScale}<br />${baseline && DOCUMENT_TEXT.baselineScore(formatScore(baseline.compositeScore))}</small
      >
      <strong class="status">${STATUS_LABELS[session.status]}</strong>
    </div>
    <p class="caption">${headline} ${detail}</p>`;
}

function renderSustainedChange(summary: SustainedChangeSummary): Markup {
  const title = describeSustainedChangeSummary(summary);
  if (summary.kind === 'change') {
    return html`<div class="panel warning wide">
      <h2>${title}</h2>
      ${describeDeclines(summary.change, formatPeriodDates).map((sentence) => html`<p class="decline">${sentence}</p>`)}
    </div>`;
  }
  return html`<div class="panel">
    <h2>${DOCUMENT_TEXT.sustainedChange}</h2>
    <p class="outcome">${title}</p>
    <p class="caption">${DOCUMENT_TEXT.sustainedChangeBasis}</p>
  </div>`;
}
