import { DEFAULT_SETTINGS } from '@/constants/settings';
import { StorageError } from '@/lib/db/storageError';
import { buildPerson } from '@/test/builders/records';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';
import type { Repository } from '@/types/repository';

import { IMPLEMENTATIONS, OTHER_PERSON, PERSON, seedPersons } from './implementations';

describe.each(IMPLEMENTATIONS)('%s repository: persons', (_name, createRepository) => {
  let repository: Repository;
  const getActivePersonId = async () => (await repository.getSettings()).activePersonId;

  beforeEach(async () => {
    repository = await seedPersons(await createRepository());
  });

  it('lists persons in order of creation', async () => {
    expect(await repository.listPersons()).toEqual([PERSON, OTHER_PERSON]);
  });

  it('activates a new person', async () => {
    expect(await getActivePersonId()).toBe(OTHER_PERSON.id);
  });

  it('rejects a duplicate id and keeps the active person', async () => {
    await expect(repository.createPerson(PERSON)).rejects.toThrow(StorageError);

    expect(await getActivePersonId()).toBe(OTHER_PERSON.id);
  });

  it('updates a person and keeps their records', async () => {
    await saveAllRecordTypes(repository, PERSON.id);
    const snapshot = await repository.readSnapshot();
    const updatedPerson = buildPerson({
      ...PERSON,
      name: 'Peggy',
      birthYear: 1950,
      dominantHand: 'left',
      recallMode: 'typed',
    });

    await repository.updatePerson(updatedPerson);

    expect(await repository.readSnapshot()).toEqual({ ...snapshot, persons: [updatedPerson, OTHER_PERSON] });
  });

  it.each(["'); DROP TABLE persons; --", "O'Brien", '"?1" :name $x %_', '<b>é & 李</b>', '👵🏽 مريم', '007', 'NULL'])(
    'stores the name %s as text',
    async (name) => {
      await repository.createPerson(buildPerson({ name }));
      await repository.updatePerson({ ...PERSON, name });

      expect((await repository.listPersons()).map((person) => person.name)).toEqual([name, 'Alan', name]);
    },
  );

  it('does not expose its stored objects', async () => {
    const [person] = await repository.listPersons();

    person.name = 'Changed';

    expect((await repository.listPersons())[0].name).toBe('Margaret');
  });

  it('deletes the records of one person and no other', async () => {
    await saveAllRecordTypes(repository, OTHER_PERSON.id);
    const snapshot = await repository.readSnapshot();
    await saveAllRecordTypes(repository, PERSON.id);

    await repository.deletePerson(PERSON.id);

    expect(await repository.readSnapshot()).toEqual({ ...snapshot, persons: [OTHER_PERSON] });
  });

  it('activates the first remaining person when the active one is deleted', async () => {
    await repository.createPerson(buildPerson({ id: 'third' }));

    await repository.deletePerson('third');

    expect(await getActivePersonId()).toBe(PERSON.id);
  });

  it('keeps the active person when another is deleted', async () => {
    await repository.createPerson(buildPerson({ id: 'third' }));

    await repository.deletePerson(OTHER_PERSON.id);

    expect(await getActivePersonId()).toBe('third');
  });

  it('has no active person after the last one is deleted', async () => {
    await repository.deletePerson(OTHER_PERSON.id);
    await repository.deletePerson(PERSON.id);

    expect(await getActivePersonId()).toBeNull();
  });

  it('deletes all records and resets the settings', async () => {
    await saveAllRecordTypes(repository, PERSON.id);
    await repository.updateSettings({ textSize: 'large', disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z' });

    await repository.deleteAllRecords();

    expect(await repository.readSnapshot()).toEqual({
      settings: DEFAULT_SETTINGS,
      persons: [],
      sessions: [],
      testResults: [],
      screenings: [],
      riskProfiles: [],
      reminderSettings: [],
    });
  });
});
