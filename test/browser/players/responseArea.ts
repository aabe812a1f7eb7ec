import type { Page } from '@playwright/test';

import { advanceClock, runWithPausedClock } from './pausedClock';

const RESPONSE_DELAY_MS = 200;

/** Taps the response area after each image named `targetName` appears, until the round ends. */
export async function respondToTargets(page: Page, targetName: string): Promise<void> {
  const pad = page.getByRole('button', { name: 'Tap area' });
  const target = page.getByRole('img', { name: targetName, exact: true });
  await pad.waitFor();

  await runWithPausedClock(page, async () => {
    while (await pad.isVisible()) {
      await advanceClock(page);
      if (await target.isVisible()) {
        await page.clock.runFor(RESPONSE_DELAY_MS);
        await pad.click();
      }
    }
  });
}
