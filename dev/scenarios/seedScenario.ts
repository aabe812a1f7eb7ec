import { createStorageService } from '@/lib/db/storageService';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import type { TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';
import type { DatabaseFile } from '@/types/storage';

import { createSamplePerson, getDaysAgo } from './samplePersons';
import type { Scenario } from './scenarios';

const SEEDED_QUERY_KEY = 'seededQuery';

/** Replaces the contents of `file` with the scenario's records. A reload with the same query keeps the records. */
export async function seedScenario(file: DatabaseFile, scenario: Scenario, query: URLSearchParams): Promise<void> {
  if (sessionStorage.getItem(SEEDED_QUERY_KEY) === query.toString()) return;

  const connection = await file.open();
  // Seeding runs thousands of transactions, and sample data does not need to survive a crash.
  await connection.execAsync('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY');
  const repository = await createStorageService({ ...file, open: async () => connection }).openRepository();
  await repository.deleteAllRecords();
  await repository.updateSettings({ textSize: query.get('textSize') === 'large' ? 'large' : 'normal' });
  if (scenario.seedRecords) await seedPerson(repository, scenario.seedRecords, query);
  await connection.closeAsync();
  sessionStorage.setItem(SEEDED_QUERY_KEY, query.toString());
}

async function seedPerson(
  repository: Repository,
  seedRecords: NonNullable<Scenario['seedRecords']>,
  query: URLSearchParams,
) {
  const recallMode = query.get('recallMode') === 'typed' ? 'typed' : 'grid';
  const personId = await createSamplePerson(repository, {
    name: query.get('name') ?? 'Margaret',
    dominantHand: query.get('hand') === 'left' ? 'left' : 'right',
    recallMode,
  });
  await seedRecords(repository, personId);
  await repository.updateSettings({ disclaimerAcceptedAt: getDaysAgo(0), activePersonId: personId });

  const nextTestKey = query.get('test') ?? (query.get('scenario') === 'open-session' ? 'reaction_time' : null);
  if (nextTestKey !== null) {
    const startedAt = new Date(Date.now() - Number(query.get('minutesAgo')) * 60_000).toISOString();
    await saveOpenSession(repository, { personId, recallMode, startedAt, nextTestKey: nextTestKey as TestKey });
  }
}
