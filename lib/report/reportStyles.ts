import { LIGHT_COLORS } from '@/constants/theme';

import { html } from './markup';

const { text, textSecondary, outline, border, brand, primaryTint, warning, warningTint } = LIGHT_COLORS;

/** No meaning depends on a hue or a background, since printers drop both. The print service sets the paper size. */
export const REPORT_STYLES = html`<style>
  @page {
    margin: 12mm;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${text};
    font:
      12px/16px -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  @media screen {
    body {
      max-width: 760px;
      margin: 0 auto;
      padding: 24px;
    }
  }

  header {
    display: flex;
    align-items: center;
    gap: 12px;
    padding-bottom: 10px;
    border-bottom: 2px solid ${brand};
  }
  header > svg {
    flex: none;
  }
  header .person {
    flex: 1;
    min-width: 0;
  }
  header .period {
    flex: none;
    text-align: right;
  }
  h1 {
    font-size: 19px;
    line-height: 22px;
  }
  h2 {
    margin-bottom: 5px;
    color: ${brand};
    font-size: 13px;
  }
  h2 small {
    margin-left: 6px;
  }
  h3 {
    font-size: 12px;
  }
  small,
  .caption {
    color: ${textSecondary};
    font-size: 11px;
    font-weight: normal;
    line-height: 14px;
  }
  section {
    margin-top: 14px;
    break-inside: avoid;
  }
  .columns {
    display: flex;
    gap: 18px;
  }
  .columns > * {
    flex: 1;
    min-width: 0;
  }
  .columns > .wide {
    flex: 1.55;
  }

  .panel {
    padding: 9px 12px;
    border: 1px solid ${outline};
    border-radius: 10px;
  }
  .panel.warning {
    border: 2px solid ${warning};
    background: ${warningTint};
  }
  .panel.warning h2 {
    color: ${warning};
  }
  .score {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 4px;
  }
  .score > b {
    font-size: 32px;
    line-height: 34px;
  }
  .status {
    margin-left: auto;
    padding: 2px 8px;
    border: 1.5px solid;
    border-radius: 8px;
    white-space: nowrap;
  }
  .decline {
    font-size: 11px;
    line-height: 14px;
  }
  .outcome {
    margin: 8px 0;
    font-size: 15px;
    font-weight: bold;
    line-height: 19px;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    font-size: 11px;
    line-height: 14px;
  }
  th,
  td {
    padding: 2px 5px;
    border-bottom: 1px solid ${border};
    font-weight: normal;
    text-align: left;
    vertical-align: top;
  }
  thead th {
    border-bottom: 1.5px solid ${text};
    vertical-align: bottom;
  }
  .group > * {
    background: ${primaryTint};
    font-weight: bold;
  }
  .total > * {
    border-top: 1.5px solid ${text};
    font-weight: bold;
  }
  .scores td,
  .scores thead th + th {
    border-left: 1px solid ${border};
  }
  .scores thead th:first-child {
    width: 132px;
  }
  .cell {
    display: flex;
    justify-content: space-between;
    gap: 5px;
  }
  .cell > b {
    flex: none;
  }
  .conditions {
    padding: 2px 0;
    border-bottom: 1px solid ${border};
    font-size: 11px;
    line-height: 14px;
  }
  .answer {
    width: 74px;
    text-align: center;
  }
  .points {
    width: 28px;
    text-align: right;
  }
  .method {
    padding-top: 8px;
    border-top: 2px solid ${brand};
  }
</style>`;
