import { expect, pressButton, test } from '@/test/browser/fixtures';

test('create the first person', async ({ page, openScenario, captureState }) => {
  await openScenario('first-launch');
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Name' }).waitFor();
  await captureState('person-first');

  await page.getByRole('textbox', { name: 'Birth year' }).fill('58');
  await page.getByRole('radio', { name: /^Type the words/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter a name of 1 to 30 characters.')).toBeInViewport();
  await captureState('person-errors');

  await page.getByRole('textbox', { name: 'Name' }).fill('Anita');
  await page.getByRole('textbox', { name: 'Birth year' }).fill('2000');
  await captureState('person-under-45');
});

test('switch, edit and delete persons', async ({ page, openScenario, captureState }) => {
  await openScenario('caregiver');
  await pressButton(page, /switch person$/);
  await page.getByRole('radio', { name: /^Joseph/ }).waitFor();
  await captureState('persons');

  await pressButton(page, 'Edit Joseph');
  await captureState('person-edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Joe');
  await pressButton(page, 'Back');
  await captureState('person-discard-dialog');
  await pressButton(page, 'Leave without saving');

  await pressButton(page, 'Delete Joseph');
  await captureState('person-delete-dialog');
  await page.getByRole('textbox').fill('joseph');
  await captureState('person-delete-dialog-confirmed');
});

test('add a namesake', async ({ page, openScenario, captureState }) => {
  await openScenario('one-session', { name: 'Maria' });
  await pressButton(page, /switch person$/);
  await pressButton(page, 'Add a person');
  await captureState('person-add');

  await page.getByRole('textbox', { name: 'Name' }).fill('Maria');
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1958');
  await pressButton(page, 'Save');
  await captureState('person-duplicate');

  await page.getByRole('textbox', { name: 'Birth year' }).fill('1936');
  await pressButton(page, 'Save');
  await pressButton(page, /switch person$/);
  await page.getByRole('radio', { name: /^Maria \(1936\)/ }).waitFor();
  await captureState('persons-namesakes');
});

test('loading and error states', async ({ page, openScenario, captureState }) => {
  for (const scenario of ['loading', 'read-error']) {
    await openScenario(scenario);
    await pressButton(page, /switch person$/);
    await captureState(`persons-${scenario}`);
  }
});
