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

test('disclaimer', async ({ page, openScenario, captureState }) => {
  await openScenario('first-launch');
  await captureState('disclaimer');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await captureState('disclaimer-accepted');
});

test('home', async ({ openScenario, captureState }) => {
  for (const scenario of HOME_SCENARIOS) {
    await openScenario(scenario);
    await captureState(`home-${scenario}`);
  }
});

test('package picker', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year', { test: 'trail_making_a' });
  await captureState('home-resume');
  await pressButton(page, 'Start a new test');
  await captureState('picker');
  await pressButton(page, 'Begin');
  await captureState('picker-open-session-dialog');
});
