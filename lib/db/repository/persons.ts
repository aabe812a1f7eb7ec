import type { Database } from '@/lib/db/database';
import { insertRow } from '@/lib/db/insertRow';
import { PERSONS } from '@/lib/db/recordSources';
import { selectRecords } from '@/lib/db/selectRecords';
import type { PersonRepository } from '@/types/repository';

export function createPersonRepository(database: Database): PersonRepository {
  return {
    listPersons: () => database.runTask((connection) => selectRecords(connection, PERSONS, 'ORDER BY rowid')),

    createPerson: (person) =>
      database.runTransaction(async (connection) => {
        await insertRow(connection, 'persons', {
          id: person.id,
          name: person.name,
          birth_year: person.birthYear,
          dominant_hand: person.dominantHand,
          recall_mode: person.recallMode,
          created_at: person.createdAt,
        });
        await connection.runAsync('UPDATE app_settings SET active_person_id = ?', [person.id]);
      }),

    updatePerson: (person) =>
      database.runTask(async (connection) => {
        await connection.runAsync(
          'UPDATE persons SET name = ?, birth_year = ?, dominant_hand = ?, recall_mode = ? WHERE id = ?',
          [person.name, person.birthYear, person.dominantHand, person.recallMode, person.id],
        );
      }),

    deletePerson: (personId) =>
      database.runErasure(async (connection) => {
        await connection.runAsync(
          `UPDATE app_settings SET active_person_id = (SELECT id FROM persons WHERE id <> ?1 ORDER BY rowid LIMIT 1)
           WHERE active_person_id = ?1`,
          [personId],
        );
        await connection.runAsync('DELETE FROM persons WHERE id = ?', [personId]);
      }),
  };
}
