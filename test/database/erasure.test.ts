import { buildPerson } from '@/test/builders/records';
import { saveAllRecordTypes } from '@/test/builders/saveAllRecordTypes';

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

  it('removes stale copies of their rows from unused space', async () => {
    // With secure_delete off, an update leaves a stale copy, as b-tree balancing occasionally does with it on.
    database.file.selectRows('PRAGMA secure_delete = OFF');
    database.file.selectRows('UPDATE sessions SET note = ?', ['Started donepezil. '.repeat(500)]);
    database.file.selectRows("UPDATE sessions SET note = ''");
    database.file.selectRows('PRAGMA secure_delete = ON');
    expect(isInFile('donepezil')).toBe(true);

    await database.repository.deletePerson(PERSON.id);

    expect(isInFile('donepezil')).toBe(false);
  });

  it('keeps the insertion order of the remaining rows', async () => {
    for (const id of ['c', 'a', 'b']) await database.repository.createPerson(buildPerson({ id }));

    await database.repository.deletePerson(PERSON.id);

    expect((await database.repository.listPersons()).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  });

  it('succeeds and removes their name even if VACUUM fails', async () => {
    const vacuumIndex = ['BEGIN', 'UPDATE', 'DELETE', 'COMMIT'].length;
    database.failStatement(vacuumIndex);

    await database.repository.deletePerson(PERSON.id);

    expect(isInFile('Featherstonehaugh')).toBe(false);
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
