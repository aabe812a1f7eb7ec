import type { Page } from '@playwright/test';

import { TRAIL_LABELS } from '@/test/support/players/trailLabels';
import type { Round } from '@/types/exercise';

function getBoard(page: Page) {
  return page.getByRole('group', { name: 'Trail board' });
}

/** The board takes the touches, so this clicks the board at each node's centre. */
export async function tapTrailNodes(page: Page, labels: readonly string[]): Promise<void> {
  for (const label of labels) {
    const position = await page.getByRole('button', { name: label, exact: true }).evaluate((node: HTMLElement) => ({
      x: node.offsetLeft + node.offsetWidth / 2,
      y: node.offsetTop + node.offsetHeight / 2,
    }));
    await getBoard(page).click({ position });
  }
}

async function playTrail(page: Page, labels: readonly string[]) {
  await tapTrailNodes(page, labels);
  await getBoard(page).waitFor({ state: 'detached' });
}

export function playTrailMakingA(page: Page, round: Round): Promise<void> {
  return playTrail(page, TRAIL_LABELS.a[round]);
}

export function playTrailMakingB(page: Page, round: Round): Promise<void> {
  return playTrail(page, TRAIL_LABELS.b[round]);
}
