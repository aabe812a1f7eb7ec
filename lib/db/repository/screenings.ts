import type { Database } from '@/lib/db/database';
import { insertRow } from '@/lib/db/insertRow';
import { SCREENINGS } from '@/lib/db/recordSources';
import { selectRecord, selectRecords } from '@/lib/db/selectRecords';
import type { ScreeningRepository } from '@/types/repository';

export function createScreeningRepository(database: Database): ScreeningRepository {
  return {
    saveScreening: (screening) =>
      database.runTask((connection) =>
        insertRow(connection, 'screenings', {
          id: screening.id,
          person_id: screening.personId,
          taken_at: screening.takenAt,
          respondent: screening.respondent,
          answers_json: JSON.stringify(screening.answers),
          flagged_count: screening.flaggedCount,
        }),
      ),

    getScreening: (screeningId) =>
      database.runTask((connection) => selectRecord(connection, SCREENINGS, 'WHERE id = ?', [screeningId])),

    getLatestScreening: (personId, respondent) =>
      database.runTask((connection) =>
        respondent
          ? selectRecord(connection, SCREENINGS, 'WHERE person_id = ? AND respondent = ? ORDER BY rowid DESC', [
              personId,
              respondent,
            ])
          : selectRecord(connection, SCREENINGS, 'WHERE person_id = ? ORDER BY rowid DESC', [personId]),
      ),

    listScreenings: (personId, since) =>
      database.runTask((connection) =>
        selectRecords(
          connection,
          SCREENINGS,
          'WHERE person_id = ?1 AND (?2 IS NULL OR taken_at >= ?2) ORDER BY rowid',
          [personId, since],
        ),
      ),

    deleteScreening: (screeningId) =>
      database.runTask(async (connection) => {
        await connection.runAsync('DELETE FROM screenings WHERE id = ?', [screeningId]);
      }),
  };
}
