import { LIGHT_COLORS } from '@/constants/theme';

import { html } from './markup';

const { text, textSecondary, brand } = LIGHT_COLORS;

/** Series differ in dash pattern and marker fill, so that they can be told apart in greyscale. */
export const CHART_STYLES = html`<style>
  .chart {
    display: block;
    width: 100%;
    overflow: visible;
  }
  .chart text {
    fill: ${textSecondary};
  }
  .grid {
    fill: none;
    stroke: #cbd5e1;
    stroke-width: 1;
  }
  .line {
    fill: none;
    stroke: ${brand};
    stroke-width: 2;
    stroke-linejoin: round;
  }
  .area {
    fill: ${brand};
    fill-opacity: 0.08;
  }
  .baseline {
    fill: none;
    stroke: ${text};
    stroke-width: 1.2;
    stroke-dasharray: 5 4;
  }
  .filled {
    fill: ${brand};
  }
  .hollow {
    fill: #fff;
    stroke: ${brand};
    stroke-width: 1.5;
  }
  .dense .filled,
  .dense .hollow {
    opacity: 0.3;
  }
  .legend {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 0 12px;
  }
  .legend svg {
    margin-right: 3px;
    vertical-align: -1px;
  }
  .columns.domain-trends {
    gap: 4px;
    text-align: center;
  }
</style>`;
