import type { Page } from '@playwright/test';

import { pressButton, test } from '@/test/browser/fixtures';
import { playWordRecallDelayed, studyWords } from '@/test/browser/players/wordRecall';

const LATEST_SCORE = /^Latest score/;

async function finishDelayedRecall(page: Page) {
  await pressButton(page, 'Try a practice round');
  await playWordRecallDelayed(page, 'practice');
  await pressButton(page, 'Start the test');
  await playWordRecallDelayed(page, 'scored');
  await page.getByRole('heading', { name: 'Anything unusual today?' }).waitFor();
}

for (const scenario of ['one-session', 'steady-year', 'improving', 'single-dip', 'slow-decline']) {
  test(`results of ${scenario}`, async ({ page, openScenario, captureState }) => {
    await openScenario(scenario);
    await pressButton(page, LATEST_SCORE);
    await page.getByRole('heading', { name: 'Five areas' }).waitFor();
    await captureState(`results-${scenario}`);
  });
}

test('results of a test just completed', async ({ page, openScenario, captureState }) => {
  await openScenario('open-session', { test: 'word_recall_delayed' });
  await pressButton(page, 'Resume test');
  await finishDelayedRecall(page);
  await captureState('results-just-completed');

  await page.getByRole('checkbox', { name: 'Slept badly' }).click();
  await page.getByRole('checkbox', { name: 'No glasses' }).click();
  await page.getByRole('textbox', { name: 'A short note' }).fill('The builders were next door all morning.');
  await captureState('results-context');

  await pressButton(page, 'Back to Home');
  await pressButton(page, LATEST_SCORE);
  await page.getByRole('heading', { name: 'Unusual on the day' }).scrollIntoViewIfNeeded();
  await captureState('results-context-read-only');
});

test('results of an interrupted test with typed recall', async ({ page, openScenario, captureState }) => {
  await page.clock.install();
  await openScenario('steady-year', { test: 'word_recall_delayed', minutesAgo: '45', recallMode: 'typed' });
  await pressButton(page, 'Resume test');
  await pressButton(page, 'Show the words');
  await studyWords(page);
  await finishDelayedRecall(page);
  await captureState('results-interrupted');
});

for (const nextTestKey of ['reaction_time', 'orientation']) {
  test(`results of a test abandoned at ${nextTestKey}`, async ({ page, openScenario, captureState }) => {
    await openScenario('open-session', { test: nextTestKey });
    await pressButton(page, 'Resume test');
    await pressButton(page, 'Quit');
    await pressButton(page, 'Quit package');
    await pressButton(page, /^History/);
    await pressButton(page, /Abandoned/);
    await page.getByText(/exercises finished$/).waitFor();
    await captureState(`results-abandoned-at-${nextTestKey}`);
  });
}
