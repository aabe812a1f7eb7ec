import { act, screen } from '@testing-library/react-native';

import { buildPerson } from '@/test/builders/records';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { pressButton, pressControl, typeText, waitForInput } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';
import type { ReminderKind } from '@/types/records';

let device: Awaited<ReturnType<typeof createOnboardedDevice>>;

beforeEach(async () => {
  device = await createOnboardedDevice({ id: 'margaret' });
  await device.repository.createPerson(buildPerson({ id: 'joseph', name: 'Joseph' }));
  await device.repository.updateSettings({ activePersonId: 'margaret' });
});

async function tapReminder(personId: string, kind: ReminderKind = 'monthly_test') {
  await act(async () => device.services.notifications.tapNotification({ personId, kind }));
  await waitForInput();
}

async function getActivePersonId() {
  return (await device.repository.getSettings()).activePersonId;
}

async function startScreening() {
  await renderApp(device.services);
  await pressButton(/^Screening/);
  await pressControl('radio', /^Self/);
  await pressButton('Begin');
  await pressControl('radio', /^Yes/);
}

it('opens the picker for its person from a cold start', async () => {
  device.services.notifications.tapNotification({ personId: 'joseph', kind: 'monthly_test' });

  await renderApp(device.services);

  expect(await getActivePersonId()).toBe('joseph');
  expect(screen.getByRole('heading', { name: 'Choose a package' })).toBeOnTheScreen();
});

it('opens the risk profile form for the annual reminder', async () => {
  await renderApp(device.services);

  await tapReminder('joseph', 'annual_profile');

  expect(screen.getByRole('button', { name: 'Compute' })).toBeOnTheScreen();
});

it('puts its screen directly on top of Home', async () => {
  await renderApp(device.services);
  await pressButton('Settings');

  await tapReminder('joseph');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Start test' })).toBeOnTheScreen();
});

it('is ignored for a deleted person', async () => {
  await renderApp(device.services);
  await pressButton('Settings');

  await tapReminder('deleted');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('is ignored during a test', async () => {
  await saveOpenSession(device.repository, { personId: 'margaret', nextTestKey: 'reaction_time' });
  await renderApp(device.services);
  await pressButton('Resume test');

  await tapReminder('joseph');

  expect(await getActivePersonId()).toBe('margaret');
  expect(screen.getByText('Test 1 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

it('keeps a half-filled form and its person unless the answers are discarded', async () => {
  await startScreening();

  await tapReminder('joseph');
  await pressButton('Stay here');

  expect(await getActivePersonId()).toBe('margaret');
  expect(screen.getByRole('radio', { name: /^Yes/ })).toBeChecked();
});

it('continues after the answers are discarded', async () => {
  await startScreening();

  await tapReminder('joseph');
  await pressButton('Leave without saving');

  expect(await getActivePersonId()).toBe('joseph');
  expect(screen.getByRole('heading', { name: 'Choose a package' })).toBeOnTheScreen();
});

it('is forgotten once the user has stayed in the form and saved it', async () => {
  await renderApp(device.services);
  await pressButton(/switch person/);
  await pressButton(/^Edit Margaret/);
  await typeText(/^Name/, 'Peggy');
  await tapReminder('joseph');
  await pressButton('Stay here');

  await pressButton(/^Save/);

  expect(screen.getByRole('button', { name: 'Peggy, switch person' })).toBeOnTheScreen();
});
