import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, createFakeStorage } from '@/test/fakes/fakeServices';
import { createInMemoryRepository } from '@/test/fakes/inMemoryRepository';
import { pressButton, pressControl, typeText } from '@/test/support/actions';
import { renderApp } from '@/test/support/renderApp';

async function launchFreshInstall() {
  const repository = createInMemoryRepository();
  await renderApp(createFakeServices(createFakeStorage(repository)));
  return repository;
}

async function openCreatePerson() {
  const repository = await launchFreshInstall();
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  return repository;
}

describe('acceptance check 1: first launch', () => {
  it('keeps Continue disabled until the disclaimer is ticked', async () => {
    await launchFreshInstall();

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  it('opens Create Person after the disclaimer is ticked', async () => {
    await openCreatePerson();

    expect(screen.getByRole('heading', { name: 'Who is this for?' })).toBeOnTheScreen();
  });
});

describe('Create Person', () => {
  it('saves the parsed details and opens Home', async () => {
    const repository = await openCreatePerson();

    await typeText('Name', '  李 Mei ');
    await typeText('Birth year', '１９５８');
    await pressControl('radio', 'Left');
    await pressControl('radio', /^Type the words/);
    await pressButton('Save');

    expect(await repository.listPersons()).toMatchObject([
      { name: '李 Mei', birthYear: 1958, dominantHand: 'left', recallMode: 'typed' },
    ]);
    expect(screen.getByRole('button', { name: '李 Mei, switch person' })).toBeOnTheScreen();
  });

  it('names the allowed range of each invalid field and saves nothing', async () => {
    const repository = await openCreatePerson();

    await typeText('Birth year', '2010');
    await pressButton('Save');

    expect(screen.getByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a four-digit year from 1917 to 2009, for an age of 18 to 110.')).toBeOnTheScreen();
    expect(await repository.listPersons()).toEqual([]);
  });

  it('removes an error as soon as the field is corrected', async () => {
    await openCreatePerson();
    await typeText('Birth year', '58');
    fireEvent(screen.getByLabelText('Birth year'), 'blur');
    await screen.findByRole('alert');

    await typeText('Birth year', '1958');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('notes that the app was designed for ages 45 and over', async () => {
    await openCreatePerson();

    await typeText('Birth year', '1983');

    expect(screen.getByText(/designed for people aged 45 and over/)).toBeOnTheScreen();
  });
});
