import { COMMON_TEXT } from '@/constants/text/common';
import { DOCUMENT_TEXT } from '@/constants/text/report';
import { computeRingPoints, formatPoints } from '@/lib/charts/radarGeometry';
import { formatDate, formatShortDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { computeBaseline } from '@/lib/scoring/baseline';
import type { Person } from '@/types/records';

import { CHART_STYLES } from './chartStyles';
import { renderFindings } from './findingsSection';
import { html, type Markup } from './markup';
import { renderQuestionnaires } from './questionnaireSections';
import { renderDomainTrends, renderOverviewCharts } from './reportCharts';
import type { ReportData } from './reportData';
import { REPORT_STYLES } from './reportStyles';
import { renderConditions, renderScoreTable } from './sessionSections';

const MARK_FRAME = { center: { x: 20, y: 22 }, radius: 21 };

/** A self-contained document whose height does not depend on the number of sessions. */
export function buildReportHtml(person: Person, data: ReportData): string {
  const { sessions, recentComparisons } = data;
  const latest = recentComparisons.at(-1) ?? null;
  const baseline = latest && computeBaseline(latest.baselineSessions);
  const recentSessions = recentComparisons.map(({ session }) => session);
  // A section is never split. In this order the tallest report breaks into 2 pages of nearly equal height.
  const sections = [
    renderHeader(person, data),
    renderFindings(latest, data.sustainedChange),
    latest && renderOverviewCharts(sessions, baseline),
    sessions.length > 1 && renderDomainTrends(sessions, baseline),
    renderQuestionnaires(data.screenings, data.riskProfile),
    latest && renderScoreTable(recentSessions),
    latest && renderConditions(recentSessions, sessions),
    renderMethod(person, data.nowEpochMs),
  ];

  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${DOCUMENT_TEXT.title}</title>
        ${REPORT_STYLES} ${CHART_STYLES}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.source;
}

function renderHeader(person: Person, { range, sessions }: ReportData): Markup {
  return html`<header>
    <svg width="40" height="40">${renderMark()}</svg>
    <div class="person">
      <p class="caption">${COMMON_TEXT.appName} · ${DOCUMENT_TEXT.title}</p>
      <h1><bdi>${person.name}</bdi></h1>
    </div>
    <p class="period caption">
      ${DOCUMENT_TEXT.person(person.birthYear, person.dominantHand)}<br />
      <b>${DOCUMENT_TEXT.periods[range]}: ${formatCount(sessions.length, 'test')}</b><br />
      ${sessions.length > 0 && formatDateRange(sessions)}
    </p>
  </header>`;
}

/** The app's five-faceted pentagon. */
function renderMark(): Markup[] {
  return computeRingPoints(MARK_FRAME, 100).map((vertex, index, vertices) => {
    const points = formatPoints([MARK_FRAME.center, vertex, vertices[(index + 1) % vertices.length]]);
    return html`<polygon class="filled" points="${points}" opacity="${1 - index * 0.16}" />`;
  });
}

function formatDateRange(sessions: ReportData['sessions']): string {
  const dates = sessions.map(({ completedAt }) => completedAt).sort();
  const [start, end] = [dates[0], dates[dates.length - 1]].map(formatShortDate);
  return start === end ? start : DOCUMENT_TEXT.dateRange(start, end);
}

function renderMethod(person: Person, nowEpochMs: number): Markup {
  return html`<section class="method">
    <h2>
      ${DOCUMENT_TEXT.method}<small
        ><bdi>${person.name}</bdi> · ${DOCUMENT_TEXT.createdOn(formatDate(nowEpochMs))}</small
      >
    </h2>
    <p class="caption"><b>${DOCUMENT_TEXT.methodWarning}</b> ${DOCUMENT_TEXT.methodNote}</p>
  </section>`;
}
