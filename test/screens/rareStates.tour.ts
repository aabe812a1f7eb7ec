import { pressButton, test } from '@/test/browser/fixtures';
import { openHistory } from '@/test/browser/historyActions';
import { playTest } from '@/test/browser/playTest';

test('partial export', async ({ page, openScenario, captureState }) => {
  await openScenario('partly-corrupt');
  await pressButton(page, 'Export what can be read');
  await page.getByText('Some records could not be read').waitFor();
  await captureState('recovery-partial-export');
});

test('missing records', async ({ page, openScenario, captureState }) => {
  await openScenario('missing-records');
  await openHistory(page);
  await page.getByRole('button', { name: /See results/i }).click();
  await captureState('results-missing');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /1 flagged/ }).click();
  await page.getByText('This screening is no longer here').waitFor();
  await captureState('screening-result-missing');
});

test('failed note', async ({ page, openScenario, captureState }) => {
  await page.clock.install();
  await openScenario('note-error', { test: 'word_recall_delayed' });
  await pressButton(page, 'Resume test');
  await playTest(page, 'word_recall_delayed');
  await page.getByRole('checkbox', { name: 'Unwell' }).click();
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureState('results-note-failed');
  await pressButton(page, 'Back to Home');
  await page.getByRole('dialog').waitFor();
  await captureState('results-note-failed-dialog');
});

test('no offline voice', async ({ page, openScenario, captureState }) => {
  await openScenario('no-voice', { test: 'trail_making_b' });
  await pressButton(page, 'Resume test');
  await pressButton(page, 'Read aloud');
  await page.getByText(/no offline English voice/).waitFor();
  await captureState('runner-no-voice');
});

test('more than 64 reminders', async ({ page, openScenario, captureState }) => {
  await openScenario('reminder-limit');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
  await page.getByRole('switch', { name: 'Monthly test' }).click();
  await page
    .getByText(/64 reminders at most/)
    .last()
    .waitFor();
  await captureState('reminders-over-limit');
});
