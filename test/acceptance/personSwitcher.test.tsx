import { screen } from '@testing-library/react-native';

import { buildPerson, buildRiskProfile } from '@/test/builders/records';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';
import { openTestDatabase } from '@/test/database/testDatabase';
import type { SqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import { pressButton, pressControl, typeText } from '@/test/support/actions';
import { createOnboardedDevice, renderApp } from '@/test/support/renderApp';

const JOSEPH = buildPerson({ name: 'Joseph', birthYear: 1939 });

/** Margaret and Joseph, who is active. */
async function createCaregiverDevice() {
  const device = await createOnboardedDevice();
  await device.repository.createPerson(JOSEPH);
  return device;
}

/** Margaret, with a record of every type, on real SQL. */
async function createSqlDevice() {
  const { file, repository } = await openTestDatabase();
  const device = await createOnboardedDevice({}, repository);
  await saveAllRecordTypes(repository, device.person.id);
  return { ...device, file };
}

function countRowsByTable(file: SqlJsDatabaseFile) {
  const tables = file.selectRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, file.selectRows(`SELECT 1 FROM ${name}`).length]));
}

async function deletePerson(name: string, typedText = name) {
  await pressButton(/switch person$/);
  await pressButton(`Delete ${name}`);
  await typeText(`Type “${name}” to confirm`, typedText);
  await pressButton('Delete person');
}

describe('acceptance check 11: deleting a person', () => {
  it('removes all of their rows from every table, and no other row', async () => {
    const { file, repository, services } = await createSqlDevice();
    const expectedRowCounts = countRowsByTable(file);
    await repository.createPerson(JOSEPH);
    await saveAllRecordTypes(repository, JOSEPH.id);
    await renderApp(services);

    await deletePerson('Joseph', ' joseph ');

    expect(countRowsByTable(file)).toEqual(expectedRowCounts);
    expect(file.selectRows('PRAGMA foreign_key_check')).toEqual([]);
    expect(screen.getByRole('radio', { name: /^Margaret/ })).toBeChecked();
  });

  it('shows Create Person and leaves only the settings row after the last person', async () => {
    const { file, services } = await createSqlDevice();
    await renderApp(services);

    await deletePerson('Margaret');

    expect(screen.getByRole('heading', { name: 'Who is this for?' })).toBeOnTheScreen();
    expect(Object.entries(countRowsByTable(file)).filter(([, rowCount]) => rowCount > 0)).toEqual([
      ['app_settings', 1],
    ]);
  });

  it('deletes nothing until the name is typed', async () => {
    const { repository, services } = await createCaregiverDevice();
    await renderApp(services);

    await deletePerson('Joseph', 'Margaret');

    expect(await repository.listPersons()).toHaveLength(2);
  });

  it('clears cached exports', async () => {
    const { services } = await createCaregiverDevice();
    await services.files.writeCacheFile('export.json', 'Joseph');
    await renderApp(services);

    await deletePerson('Joseph');

    expect(services.cachedFiles.size).toBe(0);
  });
});

describe('Person Switcher', () => {
  it("shows each person's last test, what is due and their status", async () => {
    const { repository, services } = await createCaregiverDevice();
    await saveCompletedSession(repository, { personId: JOSEPH.id, completedAt: '2026-11-03T10:00:00.000Z' });
    await repository.saveRiskProfile(buildRiskProfile({ personId: JOSEPH.id }));
    await renderApp(services);

    await pressButton(/switch person$/);

    expect(
      screen.getByRole('radio', { name: /^Joseph, Last test 3 November 2026, Test due, No baseline/ }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Margaret, No tests yet, Test due, Profile due' })).not.toBeChecked();
  });

  it("shows nothing of the previous person while the next one's records load", async () => {
    const { repository, services } = await createCaregiverDevice();
    await repository.saveRiskProfile(buildRiskProfile({ personId: JOSEPH.id, points: 9, index: 'high' }));
    await renderApp(services);
    await pressButton(/switch person$/);
    expect(screen.getByText('High', { includeHiddenElements: true })).toBeTruthy();
    jest.spyOn(repository, 'listLatestRiskProfiles').mockReturnValue(new Promise(() => {}));

    await pressControl('radio', /^Margaret/);

    expect(screen.getByRole('button', { name: 'Margaret, switch person' })).toBeOnTheScreen();
    expect(screen.queryByText('High', { includeHiddenElements: true })).toBeNull();
  });

  it('adds a person and opens their Home', async () => {
    const { services } = await createOnboardedDevice();
    await renderApp(services);
    await pressButton(/switch person$/);

    await pressButton('Add a person');
    await typeText('Name', 'Anita');
    await typeText('Birth year', '1974');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Anita, switch person' })).toBeOnTheScreen();
  });

  it('saves an edit to the chosen person only', async () => {
    const { person, repository, services } = await createCaregiverDevice();
    await renderApp(services);
    await pressButton(/switch person$/);

    await pressButton('Edit Margaret');
    await typeText('Name', 'Maggie');
    await pressButton('Save');

    expect(await repository.listPersons()).toEqual([{ ...person, name: 'Maggie' }, JOSEPH]);
  });

  it('keeps typed text when leaving is declined', async () => {
    const { services } = await createOnboardedDevice();
    await renderApp(services);
    await pressButton(/switch person$/);
    await pressButton('Add a person');
    await typeText('Name', 'Anita');

    await pressButton('Back');
    await pressButton('Stay here');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anita');
  });
});
