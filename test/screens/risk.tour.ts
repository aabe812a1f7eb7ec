import { expect, pressButton, test } from '@/test/browser/fixtures';

test('a first profile', async ({ page, openScenario, captureState }) => {
  await openScenario('new-user');
  await pressButton(page, /^Risk profile/);
  await captureState('risk-empty');
  await pressButton(page, 'Fill in the profile');
  await captureState('risk-form');

  await page.getByRole('textbox', { name: 'Years of education' }).fill('45');
  await page.getByRole('radio', { name: /^Obese/ }).click();
  await pressButton(page, 'Compute');
  await expect(page.getByText('Enter a number of years from 0 to 30.')).toBeInViewport();
  await captureState('risk-form-errors');

  await pressButton(page, 'Back');
  await captureState('risk-discard-dialog');
  await pressButton(page, 'Stay here');

  await page.getByRole('textbox', { name: 'Years of education' }).fill('10');
  await page.getByRole('radio', { name: 'Two or more' }).click();
  await page.getByRole('switch', { name: 'Hearing loss' }).click();
  await pressButton(page, 'Compute');
  await page.getByLabel(/^Risk Index High/).waitFor();
  await captureState('risk-high');
});

test('the BMI calculator', async ({ page, openScenario, captureState }) => {
  await openScenario('steady-year');
  await pressButton(page, /^Risk profile/);
  await page
    .getByLabel(/^Risk Index Moderate/)
    .last()
    .waitFor();
  await captureState('risk-moderate');

  await pressButton(page, 'Update profile');
  await pressButton(page, 'Work out the BMI');
  await page.getByRole('textbox', { name: 'Height' }).fill('1,75');
  await page.getByRole('textbox', { name: 'Weight' }).fill('80');
  await captureState('risk-bmi-metric');

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByRole('textbox', { name: 'Feet' }).fill('5.10');
  await pressButton(page, 'Compute');
  await expect(page.getByText(/^Use a whole number/)).toBeInViewport();
  await captureState('risk-bmi-imperial-errors');
});

test('an overdue profile and its update', async ({ page, openScenario, captureState }) => {
  await openScenario('caregiver');
  await pressButton(page, /^Risk profile/);
  await captureState('risk-overdue');

  await pressButton(page, 'Update profile');
  await page.getByRole('radio', { name: 'None' }).click();
  await page.getByRole('switch', { name: 'High blood pressure' }).click();
  await page.getByRole('switch', { name: 'Diabetes' }).click();
  await pressButton(page, 'Increase Active days a week');
  await pressButton(page, 'Compute');
  await page.getByText('Since the previous profile').waitFor();
  await captureState('risk-changes');
});

test('a profile without factors', async ({ page, openScenario, captureState }) => {
  await openScenario('new-user');
  await pressButton(page, /switch person$/);
  await pressButton(page, /^Edit/);
  await page.getByRole('textbox', { name: 'Birth year' }).fill('2000');
  await pressButton(page, 'Save');
  await pressButton(page, /^Risk profile/);
  await pressButton(page, 'Fill in the profile');
  await page.getByRole('textbox', { name: 'Years of education' }).fill('16');
  await page.getByRole('radio', { name: 'None' }).click();
  await pressButton(page, 'Compute');
  await page.getByText('Nothing adds points').waitFor();
  await captureState('risk-no-factors');
});
