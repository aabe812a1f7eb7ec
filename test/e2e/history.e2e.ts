import { expect, pressButton, test } from '@/test/browser/fixtures';
import { openHistory, selectOption, swipeLeft } from '@/test/browser/historyActions';

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('long-gap');
  await openHistory(page);
  await selectOption(page, 'All');
});

test('a tap on the chart selects the nearest point', async ({ page }) => {
  await page.getByRole('img', { name: /^Overall score chart/ }).tap({ position: { x: 50, y: 120 } });

  await expect(page.getByRole('button', { name: 'Previous test' })).toBeDisabled();
});

test('a drag across the chart moves the selection', async ({ page }) => {
  await swipeLeft(page, page.getByRole('img', { name: /^Overall score chart/ }));

  await expect(page.getByRole('button', { name: 'Previous test' })).toBeDisabled();
});

test('a swipe deletes a session after confirmation', async ({ page }) => {
  const rows = page.getByRole('button', { name: /Score \d+/ });

  await swipeLeft(page, rows.first());
  await pressButton(page, 'Delete');

  await expect(rows).toHaveCount(2);
});

test('a row opens its results after a cancelled swipe', async ({ page }) => {
  const row = page.getByRole('button', { name: /Score \d+/ }).first();
  await swipeLeft(page, row);
  await pressButton(page, 'Keep it');

  await row.click();

  await expect(page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
});
