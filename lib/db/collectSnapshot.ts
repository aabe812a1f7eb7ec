import { DEFAULT_SETTINGS } from '@/constants/settings';
import { DOMAINS } from '@/constants/tests';
import type { CompletedSession, DomainScores, Session } from '@/types/records';
import type { SalvagedRecords } from '@/types/storage';

import {
  APP_SETTINGS,
  DOMAIN_SCORES,
  PERSONS,
  REMINDER_SETTINGS,
  RISK_PROFILES,
  SCREENINGS,
  SESSIONS,
  TEST_RESULTS,
  TEST_TRIALS,
} from './recordSources';
import type { RecordSource } from './selectRecords';

type TableReader = <Item>(source: RecordSource<Item>) => Promise<Item[]>;

const MISSING_TRIALS_JSON = 'null';

/**
 * Reads each table separately and joins in memory, so that a damaged table costs only its own rows.
 * `isComplete` is false if a join found no settings, domain score or trials row.
 */
export async function collectSnapshot(readTable: TableReader): Promise<SalvagedRecords> {
  const storedSettings = await readTable(APP_SETTINGS);
  const snapshot = {
    settings: storedSettings[0] ?? DEFAULT_SETTINGS,
    persons: await readTable(PERSONS),
    sessions: await readSessions(readTable),
    testResults: await readTestResults(readTable),
    screenings: await readTable(SCREENINGS),
    riskProfiles: await readTable(RISK_PROFILES),
    reminderSettings: await readTable(REMINDER_SETTINGS),
  };
  const isComplete =
    storedSettings.length === 1 &&
    snapshot.sessions.every((session) => session.state !== 'completed' || 'domainScores' in session) &&
    snapshot.testResults.every((result) => result.trialsJson !== MISSING_TRIALS_JSON);
  return { snapshot, isComplete };
}

async function readSessions(readTable: TableReader): Promise<(Session | CompletedSession)[]> {
  const scoresBySessionId = new Map<string, Partial<DomainScores>>();
  for (const { sessionId, domain, score } of await readTable(DOMAIN_SCORES)) {
    scoresBySessionId.set(sessionId, { ...scoresBySessionId.get(sessionId), [domain]: score });
  }
  return (await readTable(SESSIONS)).map((session) => {
    const domainScores = scoresBySessionId.get(session.id) ?? {};
    return DOMAINS.every((domain) => domain in domainScores) ? { ...session, domainScores } : session;
  });
}

async function readTestResults(readTable: TableReader) {
  const getKey = (row: { sessionId: string; testKey: string }) => `${row.sessionId}/${row.testKey}`;
  const trialsByKey = new Map((await readTable(TEST_TRIALS)).map((row) => [getKey(row), row.trialsJson]));
  return (await readTable(TEST_RESULTS)).map((result) => ({
    ...result,
    trialsJson: trialsByKey.get(getKey(result)) ?? MISSING_TRIALS_JSON,
  }));
}
