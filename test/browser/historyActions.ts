import type { Locator, Page } from '@playwright/test';

import { pressButton } from './fixtures';

const SWIPE_DISTANCE = 180;
const SWIPE_STEP_COUNT = 9;

export async function openHistory(page: Page): Promise<void> {
  await pressButton(page, /^History/);
  await page.getByRole('radio', { name: 'All', exact: true }).or(page.getByText('Nothing here yet')).waitFor();
}

export function selectOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Drags a finger leftwards across `target`. */
export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const getTouchPoints = (distance: number) => [{ x: x + width * 0.8 - distance, y: y + height / 2 }];
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints((SWIPE_DISTANCE * step) / SWIPE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
