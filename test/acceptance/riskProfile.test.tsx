import { fireEvent, screen } from '@testing-library/react-native';

import { buildRiskProfile } from '@/test/builders/records';
import { pressButton, pressControl, typeText, waitForInput } from '@/test/support/actions';
import { backgroundApp, createOnboardedDevice, renderApp } from '@/test/support/renderApp';

const BIRTH_YEAR_AT_68 = 1959;

async function openFirstForm() {
  const device = await createOnboardedDevice({ birthYear: BIRTH_YEAR_AT_68 });
  await renderApp(device.services);
  await pressButton(/^Risk profile/);
  await pressButton('Fill in the profile');
  return device;
}

/** Launches the app for a smoker of 68 with 14 years of education. */
async function launchWithProfile(savedAt = '2026-12-01T10:00:00.000Z') {
  const device = await createOnboardedDevice({ birthYear: BIRTH_YEAR_AT_68 });
  await device.repository.saveRiskProfile(
    buildRiskProfile({ personId: device.person.id, savedAt, age: 68, smoker: true, points: 4, index: 'low' }),
  );
  await renderApp(device.services);
  return device;
}

async function openUpdateForm() {
  const device = await launchWithProfile();
  await pressButton(/^Risk profile/);
  await pressButton('Update profile');
  return device;
}

describe('Risk Profile', () => {
  it('acceptance check 6: scores age, short education, one relative, hypertension and inactivity as High', async () => {
    await openFirstForm();

    await typeText('Years of education', '10');
    await pressControl('radio', 'One');
    await pressControl('switch', 'High blood pressure');
    await pressButton('Decrease Active days a week');
    await pressButton('Decrease Active days a week');
    await pressButton('Compute');

    expect(screen.getByLabelText('Risk Index High, 9 points')).toBeOnTheScreen();
    expect(screen.getAllByText(/^(Age|Under|One|High blood|Active|\+)/).map(({ props }) => props.children)).toEqual([
      ...['Age 65–74', '+3'],
      ...['Under 12 years of education', '+2'],
      ...['One close relative with dementia', '+2'],
      ...['High blood pressure', '+1'],
      ...['Active under 2 days a week', '+1'],
    ]);
  });

  it('names the allowed range of an invalid field and saves nothing', async () => {
    const { person, repository } = await openFirstForm();

    await typeText('Years of education', '31');
    await pressButton('Compute');

    expect(screen.getByText('Enter a number of years from 0 to 30.')).toBeOnTheScreen();
    expect(await repository.listLatestRiskProfiles(person.id, 1)).toEqual([]);
  });

  it('opens with the last values', async () => {
    await openUpdateForm();

    expect(screen.getByLabelText('Years of education')).toHaveDisplayValue('14');
    expect(screen.getByRole('switch', { name: 'Smoking' })).toBeChecked();
    expect(screen.getByText('7.5 hours')).toBeOnTheScreen();
  });

  it('shows what changed since the previous profile', async () => {
    await openUpdateForm();

    await pressControl('switch', 'Smoking');
    await pressButton('Compute');

    expect(screen.getByText('1 point fewer')).toBeOnTheScreen();
    expect(screen.getByText('No longer applies')).toBeOnTheScreen();
  });

  it("saves a slider's value, and the factors for the export", async () => {
    const { person, repository } = await openUpdateForm();

    fireEvent(screen.getByLabelText('Hours of sleep'), 'valueChange', 9.5);
    await waitForInput();
    await pressButton('Compute');

    const [profile] = await repository.listLatestRiskProfiles(person.id, 1);
    expect(profile.sleepHours).toBe(9.5);
    expect(JSON.parse(profile.factorsJson)).toContainEqual({ key: 'long_sleep', points: 1 });
  });

  it("selects the category of the calculator's BMI", async () => {
    await openUpdateForm();

    await pressButton('Work out the BMI');
    await typeText('Height', '1,75');
    await typeText('Weight', '95');

    expect(screen.getByText('BMI 31.0: Obese')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Obese/ })).toBeChecked();
  });

  it('computes after an invalid calculator is cleared', async () => {
    await openUpdateForm();
    await pressButton('Work out the BMI');
    await typeText('Height', '17');

    await pressButton('Clear and close');
    await pressButton('Compute');

    expect(screen.getByText('The same factors apply')).toBeOnTheScreen();
  });

  it('keeps typed text after a return from the background', async () => {
    const { services } = await openUpdateForm();
    await typeText('Years of education', '9');

    await backgroundApp(services, 600_000);

    expect(screen.getByLabelText('Years of education')).toHaveDisplayValue('9');
  });

  it('leaves an unchanged form without a question', async () => {
    await openUpdateForm();

    await pressButton('Back');

    expect(screen.getByLabelText('Risk Index Low, 4 points')).toBeOnTheScreen();
  });

  it("shows the result, with Home behind it, when the form was opened from Home's overdue notice", async () => {
    await launchWithProfile('2025-06-01T10:00:00.000Z');
    await pressButton('Refresh risk profile');

    await pressControl('switch', 'Diabetes');
    await pressButton('Compute');
    expect(screen.getByLabelText('Risk Index Moderate, 5 points')).toBeOnTheScreen();

    await pressButton('Back');
    expect(screen.getByRole('button', { name: /^Risk profile.*Risk Index Moderate$/ })).toBeOnTheScreen();
  });
});
