import { pressButton, test } from '@/test/browser/fixtures';

const HOME_SCENARIOS = [
  'new-user',
  'one-session',
  'steady-year',
  'improving',
  'single-dip',
  'slow-decline',
  'caregiver',
  'open-session',
  'read-error',
  'loading',
];

test('disclaimer', async ({ page, openScenario, capture }) => {
  await openScenario('first-launch');
  await capture('disclaimer');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await capture('disclaimer-accepted');
});

test('home', async ({ openScenario, capture }) => {
  for (const scenario of HOME_SCENARIOS) {
    await openScenario(scenario);
    await capture(`home-${scenario}`);
  }
});

test('package picker', async ({ page, openScenario, capture }) => {
  await openScenario('steady-year', { test: 'trail_making_a' });
  await capture('home-resume');
  await pressButton(page, 'Start a new test');
  await capture('picker');
  await pressButton(page, 'Begin');
  await capture('picker-open-session-dialog');
});
