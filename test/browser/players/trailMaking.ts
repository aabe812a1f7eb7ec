import type { Locator, Page } from '@playwright/test';

import { TRAIL_LABELS } from '@/test/support/players/trailLabels';
import type { Round } from '@/types/exercise';

function getBoard(page: Page) {
  return page.getByRole('group', { name: 'Trail board' });
}

/** The touch surface takes the touches, so this clicks it at each node's centre. */
export async function tapTrailNodes(page: Page, labels: readonly string[]): Promise<void> {
  const surface = page.getByTestId('touch-surface');
  const getBounds = (locator: Locator) =>
    locator.evaluate((element): DOMRect => element.getBoundingClientRect().toJSON());
  for (const label of labels) {
    const node = await getBounds(page.getByRole('button', { name: label, exact: true }));
    const origin = await getBounds(surface);
    await surface.click({
      position: { x: node.x + node.width / 2 - origin.x, y: node.y + node.height / 2 - origin.y },
    });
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
