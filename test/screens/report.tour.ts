import { pressButton, test } from '@/test/browser/fixtures';

const REPORT_LINK = /^Report for your doctor, /;

test('report', async ({ page, openScenario, captureState }) => {
  for (const scenario of ['new-user', 'one-session', 'slow-decline']) {
    await openScenario(scenario);
    await pressButton(page, REPORT_LINK);
    await page.getByRole('heading', { name: /^(What it will hold|Nothing to report yet)$/ }).waitFor();
    await captureState(`report-${scenario}`);
  }
});

test('report with no test in the period', async ({ page, openScenario, captureState }) => {
  await page.clock.install();
  await openScenario('one-session');
  await page.clock.setSystemTime(Date.now() + 400 * 86_400_000);
  await pressButton(page, REPORT_LINK);
  await page.getByText(/^No tests in this period/).waitFor();
  await captureState('report-empty-period');
});

test('report when sharing is unavailable', async ({ page, openScenario, captureState }) => {
  await openScenario('sharing-unavailable');
  await pressButton(page, REPORT_LINK);
  await pressButton(page, 'Share the PDF');
  await page.getByText('Sharing is not available').waitFor();
  await captureState('report-sharing-unavailable');
});

test('report when the file cannot be written', async ({ page, openScenario, captureState }) => {
  await openScenario('one-session');
  await pressButton(page, REPORT_LINK);
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('injected file write failure');
    };
  });
  await pressButton(page, 'Share the PDF');
  await page.getByText('The report could not be shared').waitFor();
  await captureState('report-failure');
});
