import { RISK_INDEX_LABELS } from '@/constants/text/labels';
import { DOCUMENT_TEXT } from '@/constants/text/report';
import { RISK_FACTOR_TEXT } from '@/constants/text/risk';
import { RESPONDENT_LABELS, SCREENING_ANSWER_LABELS, SCREENING_QUESTIONS } from '@/constants/text/screening';
import { formatShortDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { computeRiskScore } from '@/lib/scoring/risk';
import type { RiskProfile, Screening, ScreeningAnswer } from '@/types/records';
import type { RiskFactor } from '@/types/risk';

import { html, type Markup } from './markup';

export function renderQuestionnaires(screenings: Screening[], riskProfile: RiskProfile | null): Markup {
  return html`<section class="columns">
    <div class="wide">
      <h2>${DOCUMENT_TEXT.screening}</h2>
      ${screenings.length > 0 ? renderScreeningTable(screenings) : html`<p>${DOCUMENT_TEXT.noScreening}</p>`}
    </div>
    <div>
      <h2>${DOCUMENT_TEXT.risk}</h2>
      ${riskProfile ? renderRiskTable(riskProfile) : html`<p>${DOCUMENT_TEXT.noRiskProfile}</p>`}
    </div>
  </section>`;
}

function renderScreeningTable(screenings: Screening[]): Markup {
  const headers = screenings.map(
    ({ respondent, takenAt }) =>
      html`<th class="answer">
        <b>${RESPONDENT_LABELS[respondent]}</b><br /><small>${formatShortDate(takenAt)}</small>
      </th>`,
  );
  const rows = SCREENING_QUESTIONS.map(
    ({ topic }, index) =>
      html`<tr>
        <th>${topic}</th>
        ${screenings.map(({ answers }) => renderAnswer(answers[index]))}
      </tr>`,
  );
  const totals = screenings.map(
    ({ flaggedCount, answers }) =>
      html`<td class="answer">${DOCUMENT_TEXT.flaggedCount(flaggedCount, answers.length)}</td>`,
  );

  return html`<table>
    <thead>
      <tr>
        <th><small>${DOCUMENT_TEXT.screeningKey}</small></th>
        ${headers}
      </tr>
    </thead>
    ${rows}
    <tr class="total">
      <th>${DOCUMENT_TEXT.flagged}</th>
      ${totals}
    </tr>
  </table>`;
}

function renderAnswer(answer: ScreeningAnswer): Markup {
  const label = SCREENING_ANSWER_LABELS[answer];
  return html`<td class="answer">${answer === 'yes' ? html`<b>● ${label}</b>` : html`<small>${label}</small>`}</td>`;
}

function renderRiskTable(profile: RiskProfile): Markup {
  const { factors } = computeRiskScore(profile);
  const summary = DOCUMENT_TEXT.riskIndex(RISK_INDEX_LABELS[profile.index], formatCount(profile.points, 'point'));

  return html`<table>
    <thead>
      <tr>
        <th><b>${summary}</b><br /><small>${formatShortDate(profile.savedAt)}</small></th>
        <th class="points"></th>
      </tr>
    </thead>
    ${
      factors.length > 0
        ? factors.map(renderFactorRow)
        : html`<tr>
            <td colspan="2">${DOCUMENT_TEXT.noRiskFactors}</td>
          </tr>`
    }
  </table>`;
}

function renderFactorRow({ key, points }: RiskFactor): Markup {
  return html`<tr>
    <th>${RISK_FACTOR_TEXT[key].label}</th>
    <td class="points"><b>+${points}</b></td>
  </tr>`;
}
