import type { Locator, Page } from '@playwright/test';

const CLOCK_STEP_MS = 400;
const MAX_STEP_COUNT = 100;

/** Stops the page's clock where it is. `pauseAt` alone needs a future time, which a slow machine can miss. */
export async function pauseClock(page: Page): Promise<void> {
  const epochMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(epochMs);
  await page.clock.pauseAt(epochMs);
  await page.clock.setSystemTime(epochMs);
}

/** While `action` runs, time passes only when it advances the clock, so a slow machine cannot miss a stimulus. */
export async function runWithPausedClock(page: Page, action: () => Promise<void>): Promise<void> {
  await pauseClock(page);
  await action();
  await page.clock.resume();
}

/** The step is shorter than any stimulus, so none can come and go within it. */
export function advanceClock(page: Page): Promise<void> {
  return page.clock.runFor(CLOCK_STEP_MS);
}

export async function advanceUntilVisible(page: Page, locator: Locator): Promise<void> {
  for (let stepCount = 0; !(await locator.isVisible()); stepCount++) {
    if (stepCount === MAX_STEP_COUNT) throw new Error(`${locator} did not appear in ${stepCount * CLOCK_STEP_MS} ms`);
    await advanceClock(page);
  }
}
