import type { Page } from '@playwright/test';

import { PACKAGE_TESTS } from '@/constants/tests';
import { expect, pressButton, test } from '@/test/browser/fixtures';
import { playTest } from '@/test/browser/playTest';
import type { PackageKey } from '@/types/records';

/** Returns a live list of console errors, uncaught errors and requests that leave the local server. */
function collectProblems(page: Page, baseUrl: string): string[] {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(`console: ${message.text()}`));
  page.on('pageerror', (error) => problems.push(`uncaught: ${error.message}`));
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== baseUrl && problems.push(`request: ${request.url()}`),
  );
  return problems;
}

async function playPackage(page: Page, packageKey: PackageKey) {
  await pressButton(page, 'Start test');
  await page.getByRole('radio', { name: packageKey }).click();
  await pressButton(page, 'Begin');
  const testKeys = PACKAGE_TESTS[packageKey];
  for (const [index, testKey] of testKeys.entries()) {
    await expect(page.getByText(`Test ${index + 1} of ${testKeys.length}`)).toBeVisible();
    await playTest(page, testKey);
  }
  await expect(page.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install());

test('a new user completes Quick and finds the result on Home after a reload', async ({ page, baseURL }) => {
  const problems = collectProblems(page, baseURL!);
  await page.goto('/');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Name' }).fill('Margaret');
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1958');
  await pressButton(page, 'Save');

  await playPackage(page, 'quick');
  await page.reload();

  await expect(page.getByRole('button', { name: /^Latest score \d+, No baseline/ })).toBeVisible();
  await expect(page.getByText(/1 of 3/)).toBeVisible();
  expect(problems).toEqual([]);
});

test('a left-handed user completes Standard with typed recall', async ({ page, baseURL, openScenario }) => {
  const problems = collectProblems(page, baseURL!);
  await openScenario('new-user', { hand: 'left', recallMode: 'typed' });

  await playPackage(page, 'standard');

  await expect(
    page.getByRole('img', { name: /Memory 100, Attention \d+, Planning \d+, Orientation 100/ }),
  ).toBeVisible();
  expect(problems).toEqual([]);
});
