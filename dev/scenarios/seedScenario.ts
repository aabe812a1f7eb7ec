import { Asset } from 'expo-asset';
import { backupDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js';
import sqlJsWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { createStorageService } from '@/lib/db/storageService';
import { saveOpenSession } from '@/test/builders/saveOpenSession';
import { createSqlJsDatabaseFile } from '@/test/fakes/sqlJsDatabaseFile';
import type { TestKey } from '@/types/records';
import type { Repository } from '@/types/repository';

import { createSamplePerson, getDaysAgo } from './samplePersons';
import type { Scenario } from './scenarios';

const SEEDED_QUERY_KEY = 'seededQuery';

/**
 * Replaces the contents of the database `fileName` with the scenario's records. A reload with the same query keeps the
 * records. They are built on sql.js and copied whole: a statement in expo-sqlite's worker takes too long for thousands.
 */
export async function seedScenario(fileName: string, scenario: Scenario, query: URLSearchParams): Promise<void> {
  if (sessionStorage.getItem(SEEDED_QUERY_KEY) === query.toString()) return;

  // sql.js caches its first initialisation, so this call also configures createSqlJsDatabaseFile.
  await initSqlJs({ locateFile: () => Asset.fromModule(sqlJsWasm).uri });
  const seedFile = createSqlJsDatabaseFile();
  const repository = await createStorageService(seedFile).openRepository();
  seedFile.selectRows('PRAGMA locking_mode = EXCLUSIVE');
  seedFile.selectRows('PRAGMA journal_mode = MEMORY');
  await repository.updateSettings({ textSize: query.get('textSize') === 'large' ? 'large' : 'normal' });
  if (scenario.seedRecords) await seedPerson(repository, scenario.seedRecords, query);

  const sourceDatabase = await deserializeDatabaseAsync(seedFile.readBytes());
  const destDatabase = await openDatabaseAsync(fileName);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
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
