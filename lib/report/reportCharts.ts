import { DOMAINS } from '@/constants/tests';
import { DOMAIN_LABELS, PACKAGE_LABELS } from '@/constants/text/labels';
import { DOCUMENT_TEXT } from '@/constants/text/report';
import { computeRadarPoints, computeRingPoints, formatPoints, RADAR_RING_SCORES } from '@/lib/charts/radarGeometry';
import { computeRadarLabels, fitRadarFrame } from '@/lib/charts/radarLabels';
import { computeTrendGeometry, type TrendGeometry, type TrendSample } from '@/lib/charts/trendGeometry';
import { SCORE_SCALE } from '@/lib/charts/valueAxis';
import type { Baseline } from '@/lib/scoring/baseline';
import type { CompletedSession, Domain, DomainScores } from '@/types/records';

import { html, type Markup } from './markup';

/** Sizes are in view box units; each drawing is scaled to its column. */
const TREND_LAYOUT = { width: 430, height: 188, fontSize: 11, scale: SCORE_SCALE };
/** One fixed axis for the five small charts, so that they compare with each other. */
const DOMAIN_TREND_LAYOUT = { width: 250, height: 160, fontSize: 18, scale: { min: 0, max: 100, step: 50 } };
const RADAR_WIDTH = 330;
const RADAR_FONT_SIZE = 15;

const LINE_SYMBOL = html`<path class="line" d="M0,5H16" />`;
const BASELINE_SYMBOL = html`<path class="baseline" d="M0,5H16" />`;
const FILLED_SYMBOL = html`<circle class="filled" cx="11" cy="5" r="4" />`;
const HOLLOW_SYMBOL = html`<circle class="hollow" cx="11" cy="5" r="3.5" />`;

export function renderOverviewCharts(sessions: readonly CompletedSession[], baseline: Baseline | null): Markup {
  const samples = toSamples(sessions, (session) => session.compositeScore);
  const geometry = computeTrendGeometry(samples, { ...TREND_LAYOUT, baseline: baseline?.compositeScore ?? null });
  const baselineKey = baseline && renderLegendKey(BASELINE_SYMBOL, DOCUMENT_TEXT.baseline);

  return html`<section class="columns">
    <div class="wide">
      <h2>${DOCUMENT_TEXT.trend}</h2>
      ${renderTrend(geometry, TREND_LAYOUT)}
      <p class="legend caption">
        ${renderLegendKey(FILLED_SYMBOL, PACKAGE_LABELS.standard)}
        ${renderLegendKey(HOLLOW_SYMBOL, PACKAGE_LABELS.quick)}
        ${geometry.isDense && renderLegendKey(LINE_SYMBOL, DOCUMENT_TEXT.medianLine)} ${baselineKey}
      </p>
    </div>
    <div>
      <h2>${DOCUMENT_TEXT.radar}</h2>
      ${renderRadar(sessions[sessions.length - 1].domainScores, baseline)}
      <p class="legend caption">${renderLegendKey(LINE_SYMBOL, DOCUMENT_TEXT.latest)} ${baselineKey}</p>
    </div>
  </section>`;
}

export function renderDomainTrends(sessions: readonly CompletedSession[], baseline: Baseline | null): Markup {
  function renderDomainTrend(domain: Domain) {
    const samples = toSamples(sessions, (session) => session.domainScores[domain]);
    const options = { ...DOMAIN_TREND_LAYOUT, baseline: baseline?.domainScores[domain] ?? null };
    return html`<div>
      <h3>${DOMAIN_LABELS[domain]}</h3>
      ${renderTrend(computeTrendGeometry(samples, options), DOMAIN_TREND_LAYOUT)}
    </div>`;
  }

  return html`<section>
    <h2>${DOCUMENT_TEXT.domainTrends}</h2>
    <div class="columns domain-trends">${DOMAINS.map(renderDomainTrend)}</div>
  </section>`;
}

function toSamples(
  sessions: readonly CompletedSession[],
  getScore: (session: CompletedSession) => number,
): TrendSample[] {
  return sessions.map((session) => ({
    epochMs: Date.parse(session.completedAt),
    value: getScore(session),
    isHollow: session.package === 'quick',
  }));
}

function renderTrend(geometry: TrendGeometry, { width, height, fontSize }: typeof TREND_LAYOUT): Markup {
  const { plot, valueTicks, timeTicks, baselineY, isDense } = geometry;
  const toHorizontalPath = (y: number) => `M${plot.left},${y}H${plot.right}`;

  return html`<svg class="chart ${isDense && 'dense'}" viewBox="0 0 ${width} ${height}" font-size="${fontSize}">
    <path class="grid" d="${valueTicks.map(({ gridY }) => toHorizontalPath(gridY))}" />
    <path class="grid" d="${timeTicks.map(({ tickX }) => `M${tickX},${plot.bottom}v5`)}" />
    ${valueTicks.map(({ x, y, label }) => html`<text x="${x}" y="${y}" text-anchor="end">${label}</text>`)}
    ${timeTicks.map(({ x, y, label }) => html`<text x="${x}" y="${y}" text-anchor="middle">${label}</text>`)}
    <path class="area" d="${geometry.areaPath}" />
    <path class="line" d="${geometry.linePath}" />
    <path class="filled" d="${geometry.filledMarkersPath}" />
    <path class="hollow" d="${geometry.hollowMarkersPath}" />
    ${baselineY !== null && html`<path class="baseline" d="${toHorizontalPath(baselineY)}" />`}
  </svg>`;
}

function renderRadar(scores: DomainScores, baseline: Baseline | null): Markup {
  const frame = fitRadarFrame(RADAR_WIDTH);
  const scorePoints = formatPoints(computeRadarPoints(frame, scores));
  const baselinePoints = baseline && formatPoints(computeRadarPoints(frame, baseline.domainScores));
  const rings = RADAR_RING_SCORES.map((score) => formatPoints(computeRingPoints(frame, score)));
  const labels = computeRadarLabels(frame).map(
    ({ x, y, anchor }, index) =>
      html`<text x="${x}" y="${y}" text-anchor="${anchor}">${DOMAIN_LABELS[DOMAINS[index]]}</text>`,
  );

  return html`<svg class="chart" viewBox="0 0 ${RADAR_WIDTH} ${frame.height}" font-size="${RADAR_FONT_SIZE}">
    ${rings.map((points) => html`<polygon class="grid" points="${points}" />`)}
    <polygon class="area" points="${scorePoints}" />
    <polygon class="line" points="${scorePoints}" />
    ${baselinePoints && html`<polygon class="baseline" points="${baselinePoints}" />`} ${labels}
  </svg>`;
}

function renderLegendKey(symbol: Markup, label: string): Markup {
  return html`<span><svg width="16" height="10">${symbol}</svg>${label}</span>`;
}
