import { pressButton, test } from '@/test/browser/fixtures';

test('corrupt database', async ({ page, openScenario, capture }) => {
  await openScenario('corrupt');
  await capture('recovery-corrupt');
  await pressButton(page, 'Export what can be read');
  await page.getByText(/^The export holds/).waitFor();
  await capture('recovery-exported');
  await pressButton(page, /^Start afresh/);
  await capture('recovery-start-afresh');
});

test('database that does not open', async ({ page, openScenario, capture }) => {
  await openScenario('newer-version');
  await capture('recovery-newer-version');
  await openScenario('open-failure');
  await capture('recovery-storage-full');
  await openScenario('unreadable');
  await capture('recovery-unknown');
  await pressButton(page, /^Export what can be read/);
  await page.getByText('No records could be read').waitFor();
  await capture('recovery-nothing-readable');
});

test('render error', async ({ page, openScenario, capture }) => {
  await openScenario('render-error');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await capture('recovery-render-error');
});
