import { buildPerson } from '@/test/builders/records';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';
import { saveCompletedSession } from '@/test/builders/saveCompletedSession';

import { openTestDatabase, type TestDatabase } from './testDatabase';

const PERSON = buildPerson({ name: 'Wilhelmina Featherstonehaugh' });

let database: TestDatabase;

function countRowsByTable(): Record<string, number> {
  const tables = database.file.selectRows<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, database.file.selectRows(`SELECT 1 FROM ${name}`).length]));
}

function isInFile(text: string): boolean {
  return Buffer.from(database.file.readBytes()).includes(text);
}

beforeEach(async () => {
  database = await openTestDatabase();
  await database.repository.createPerson(PERSON);
  await saveAllRecordTypes(database.repository, PERSON.id);
});

describe('deleting a person', () => {
  it('starts from a file that has their name and rows in every table', () => {
    expect(isInFile(PERSON.name)).toBe(true);
    expect(Object.values(countRowsByTable())).not.toContain(0);
  });

  it('leaves no orphan row in any table, also on a reopened connection', async () => {
    const repository = await database.storage.openRepository();

    await repository.deletePerson(PERSON.id);

    expect(Object.entries(countRowsByTable()).filter(([, rowCount]) => rowCount > 0)).toEqual([['app_settings', 1]]);
  });

  it("removes their name from the file's bytes", async () => {
    await database.repository.createPerson(buildPerson());

    await database.repository.deletePerson(PERSON.id);

    expect(isInFile('Featherstonehaugh')).toBe(false);
  });

  it("removes their notes from the file's bytes after the sessions moved between pages", async () => {
    const otherPerson = buildPerson();
    const notedPerson = buildPerson();
    await database.repository.createPerson(otherPerson);
    await database.repository.createPerson(notedPerson);
    for (let index = 0; index < 100; index++) {
      await saveCompletedSession(database.repository, { personId: otherPerson.id });
      const sessionId = await saveCompletedSession(database.repository, { personId: notedPerson.id });
      await database.repository.saveSessionContext(sessionId, {
        contextTags: [],
        note: 'Started donepezil. '.repeat(index % 9),
      });
    }

    await database.repository.deletePerson(notedPerson.id);

    expect(isInFile('donepezil')).toBe(false);
  });
});

it("removes the previous name from the file's bytes on a rename", async () => {
  await database.repository.createPerson(buildPerson());

  await database.repository.updatePerson({ ...PERSON, name: 'Mina' });

  expect(isInFile('Featherstonehaugh')).toBe(false);
});

it("removes every name from the file's bytes when all records are deleted", async () => {
  for (let index = 0; index < 100; index++) {
    await database.repository.createPerson(buildPerson({ name: `Featherstonehaugh ${index}` }));
  }

  await database.repository.deleteAllRecords();

  expect(isInFile('Featherstonehaugh')).toBe(false);
});
