import type { Page } from '@playwright/test';

import { pressButton, test } from '@/test/browser/fixtures';

async function openReminders(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Reminders/);
}

async function enableReminders(page: Page) {
  await page.getByRole('switch', { name: 'Monthly test' }).click();
  await page.getByRole('switch', { name: 'Yearly risk profile' }).click();
}

test('settings', async ({ page, openScenario, captureState }) => {
  await openScenario('sharing-unavailable');
  await pressButton(page, 'Settings');
  await captureState('settings');
  await pressButton(page, /^Seasons where you live/);
  await captureState('settings-seasons');
  await pressButton(page, /^Export all data/);
  await page.getByText('Sharing is not available').waitFor();
  await captureState('settings-sharing-unavailable');
  await pressButton(page, 'Close');
  await pressButton(page, /^Delete all data/);
  await captureState('settings-delete-all');
  await page.getByRole('textbox').fill('delete');
  await captureState('settings-delete-all-typed');
});

test('about', async ({ page, openScenario, captureState }) => {
  await openScenario('new-user');
  await pressButton(page, 'Settings');
  const titles = { disclaimer: 'Not a diagnosis', scores: 'How scores work', privacy: 'Privacy' };
  for (const [topic, title] of Object.entries(titles)) {
    await pressButton(page, title);
    await captureState(`about-${topic}`);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Licences');
  await captureState('about-licences');
  await pressButton(page, 'Read the licence, ISC License');
  await captureState('about-licence-text');
});

test('reminders', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year');
  await openReminders(page);
  await captureState('reminders-off');
  await enableReminders(page);
  await page.getByText('Next reminder').nth(1).waitFor();
  await captureState('reminders-on');
  await pressButton(page, /^Day/);
  await page.getByRole('radio', { name: '12th' }).click();
  await page
    .getByText(/^12 .* at 09:00$/)
    .first()
    .waitFor();
  await captureState('reminders-day');
});

for (const [scenario, stateName, expectedText] of [
  ['new-user', 'no-profile', 'No risk profile yet'],
  ['caregiver', 'overdue', 'The profile is due for a refresh'],
  ['notifications-denied', 'denied', 'Reminders cannot reach you'],
]) {
  test(`reminders: ${stateName}`, async ({ page, openScenario, captureState }) => {
    await openScenario(scenario);
    await openReminders(page);
    await enableReminders(page);
    await page.getByText(expectedText).waitFor();
    await captureState(`reminders-${stateName}`);
    await pressButton(page, 'Back');
    await captureState(`settings-reminders-${stateName}`);
  });
}

test('reminders: scheduling failure', async ({ page, openScenario, captureState }) => {
  await openScenario('scheduling-failure');
  await openReminders(page);
  await page.getByRole('switch', { name: 'Monthly test' }).click();
  await page.getByText('Reminders could not be updated').waitFor();
  await captureState('reminders-failure-dialog');
  await pressButton(page, 'Close');
  await captureState('reminders-failure');
});
