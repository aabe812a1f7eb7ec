import { pressButton, test } from '@/test/browser/fixtures';

/** The button on Home that opens each screen. */
const SCREEN_BUTTONS = {
  results: /^Latest score/,
  history: /^History/,
  risk: /^Risk profile/,
  report: /^Report/,
  picker: 'Start test',
};

for (const state of ['loading', 'read-error']) {
  test(`${state} states`, async ({ page, openScenario, captureState }) => {
    for (const [screenName, buttonName] of Object.entries(SCREEN_BUTTONS)) {
      await openScenario(`${state}-after-home`);
      await pressButton(page, buttonName);
      await captureState(`${screenName}-${state}`);
    }
  });
}

test('failed file operations', async ({ page, openScenario, captureState }) => {
  await openScenario('file-error');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Export all data/);
  await page.getByText('The export did not finish').waitFor();
  await captureState('settings-export-failed');
  await pressButton(page, 'Close');

  await pressButton(page, /^Delete all data/);
  await page.getByRole('textbox').fill('delete');
  await pressButton(page, 'Delete everything');
  await page.getByText('That was not deleted').waitFor();
  await captureState('settings-deletion-failed');
});
