import type { Page } from '@playwright/test';

import { pressButton } from '@/test/browser/fixtures';

/** Selects the option `name` and confirms it. */
export async function chooseAnswer(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await pressButton(page, 'Confirm');
}
