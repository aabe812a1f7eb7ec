import { DOMAINS, PACKAGE_TESTS, TEST_DOMAINS } from '@/constants/tests';
import {
  CONTEXT_TAG_LABELS,
  DOMAIN_LABELS,
  PACKAGE_LABELS,
  RECALL_MODE_LABELS,
  STATUS_LABELS,
  TEST_LABELS,
} from '@/constants/text/labels';
import { DOCUMENT_TEXT } from '@/constants/text/report';
import { formatShortDate } from '@/lib/format/dates';
import { formatCount, formatScore } from '@/lib/format/numbers';
import { formatRawResult } from '@/lib/format/rawValues';
import type { CompletedSession, Domain, TestKey } from '@/types/records';
import type { SessionWithResults } from '@/types/repository';

import { html, type Markup } from './markup';

/** Keeps a raw result next to its score when there are few columns. */
const MAX_COLUMN_WIDTH_PX = 190;

/** One column for each session, and one row for each domain and each test that any of the sessions contains. */
export function renderScoreTable(sessions: SessionWithResults[]): Markup {
  const testKeys = PACKAGE_TESTS.standard.filter((testKey) =>
    sessions.some((session) => PACKAGE_TESTS[session.package].includes(testKey)),
  );
  const renderDomainRows = (domain: Domain) =>
    html`<tr class="group">
        <th>${DOMAIN_LABELS[domain]}</th>
        ${sessions.map((session) => renderScoreCell('', session.domainScores[domain]))}
      </tr>
      ${testKeys.filter((testKey) => TEST_DOMAINS[testKey] === domain).map((testKey) => renderTestRow(sessions, testKey))}`;

  return html`<section>
    <h2>${DOCUMENT_TEXT.recentScores}<small>${DOCUMENT_TEXT.recentScoresKey}</small></h2>
    <table class="scores" style="max-width: ${(sessions.length + 1) * MAX_COLUMN_WIDTH_PX}px">
      <thead>
        <tr>
          <th></th>
          ${sessions.map(renderSessionHeader)}
        </tr>
      </thead>
      ${DOMAINS.map(renderDomainRows)}
      <tr class="total">
        <th>${DOCUMENT_TEXT.overall}</th>
        ${sessions.map((session) => renderScoreCell(STATUS_LABELS[session.status], session.compositeScore))}
      </tr>
    </table>
  </section>`;
}

export function renderConditions(
  recentSessions: CompletedSession[],
  periodSessions: readonly CompletedSession[],
): Markup {
  const assistedCount = periodSessions.filter((session) => session.assisted).length;
  const summary = DOCUMENT_TEXT.conditionsSummary(assistedCount, formatCount(periodSessions.length, 'test'));

  return html`<section>
    <h2>${DOCUMENT_TEXT.conditions}<small>${summary}</small></h2>
    ${recentSessions.map(renderConditionRow)}
  </section>`;
}

function renderSessionHeader(session: CompletedSession): Markup {
  return html`<th>
    <b>${formatShortDate(session.completedAt)}</b> <small>${PACKAGE_LABELS[session.package]}</small>
  </th>`;
}

function renderTestRow(sessions: SessionWithResults[], testKey: TestKey): Markup {
  const cells = sessions.map(({ results }) => {
    const result = results.find((candidate) => candidate.testKey === testKey);
    return result
      ? renderScoreCell(formatRawResult(testKey, result), result.scaled)
      : html`<td>${DOCUMENT_TEXT.notInPackage}</td>`;
  });
  return html`<tr>
    <th>${TEST_LABELS[testKey]}</th>
    ${cells}
  </tr>`;
}

function renderScoreCell(description: string, score: number): Markup {
  return html`<td>
    <div class="cell"><span>${description}</span><b>${formatScore(score)}</b></div>
  </td>`;
}

function renderConditionRow(session: CompletedSession): Markup {
  const conditions = [
    session.assisted ? DOCUMENT_TEXT.assisted : DOCUMENT_TEXT.unassisted,
    DOCUMENT_TEXT.recallMode(RECALL_MODE_LABELS[session.recallMode]),
    ...(session.interrupted ? [DOCUMENT_TEXT.interrupted] : []),
  ];
  const tags = session.contextTags.map((tag) => CONTEXT_TAG_LABELS[tag]).join(', ');

  return html`<p class="conditions">
    <b>${formatShortDate(session.completedAt)}</b> · ${conditions.join(' · ')}${tags !== '' && html` · <b>${tags}</b>`}
    ${session.note !== '' && html` · <bdi>${DOCUMENT_TEXT.note(session.note)}</bdi>`}
  </p>`;
}
