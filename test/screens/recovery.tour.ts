import { pressButton, test } from '@/test/browser/fixtures';

test('corrupt database', async ({ page, openScenario, captureState }) => {
  await openScenario('corrupt');
  await captureState('recovery-corrupt');
  await pressButton(page, 'Export what can be read');
  await page.getByText(/^The export holds/).waitFor();
  await captureState('recovery-exported');
  await pressButton(page, /^Start afresh/);
  await captureState('recovery-start-afresh');
});

test('database that does not open', async ({ page, openScenario, captureState }) => {
  await openScenario('newer-version');
  await captureState('recovery-newer-version');
  await openScenario('open-failure');
  await captureState('recovery-storage-full');
  await openScenario('unreadable');
  await captureState('recovery-unknown');
  await pressButton(page, /^Export what can be read/);
  await page.getByText('No records could be read').waitFor();
  await captureState('recovery-nothing-readable');
});

test('render error', async ({ page, openScenario, captureState }) => {
  await openScenario('render-error');
  await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
  await captureState('recovery-render-error');
});
