import { DEFAULT_SETTINGS } from '@/constants/settings';
import { StorageError } from '@/lib/db/storageError';
import type { CompletedSession, Session, TestResultSummary } from '@/types/records';
import type { RecordSnapshot } from '@/types/repository';

/** The state of the in-memory repository. Arrays are in order of insertion. */
export interface InMemoryRecords extends RecordSnapshot {
  wordListCursorByPersonId: Record<string, number>;
}

export function createEmptyRecords(): InMemoryRecords {
  return {
    settings: { ...DEFAULT_SETTINGS },
    persons: [],
    sessions: [],
    testResults: [],
    screenings: [],
    riskProfiles: [],
    reminderSettings: [],
    wordListCursorByPersonId: {},
  };
}

export function assertConstraint(condition: unknown, message: string): asserts condition {
  if (!condition) throw new StorageError('unknown', message);
}

export function assertUniqueId(items: { id: string }[], id: string): void {
  assertConstraint(!items.some((item) => item.id === id), `id "${id}" already exists`);
}

/** Throws like a foreign key constraint if no item has `id`. */
export function getRequiredRecord<Item extends { id: string }>(items: Item[], id: string): Item {
  const record = items.find((item) => item.id === id);
  assertConstraint(record, `id "${id}" does not exist`);
  return record;
}

export function listCompletedSessions(records: InMemoryRecords, personId: string): CompletedSession[] {
  return records.sessions
    .filter((session): session is CompletedSession => session.personId === personId && session.state === 'completed')
    .sort((first, second) => first.completionOrder - second.completionOrder);
}

export function listResultSummaries(records: InMemoryRecords, sessionId: string): TestResultSummary[] {
  return records.testResults
    .filter((result) => result.sessionId === sessionId)
    .map(({ trialsJson: _trialsJson, ...summary }) => summary);
}

export function removeSessions(records: InMemoryRecords, isRemoved: (session: Session) => boolean): void {
  const removedIds = new Set(records.sessions.filter(isRemoved).map((session) => session.id));
  records.sessions = records.sessions.filter((session) => !removedIds.has(session.id));
  records.testResults = records.testResults.filter((result) => !removedIds.has(result.sessionId));
}

export function isWithinRange(timestamp: string, since: string | null): boolean {
  return since === null || timestamp >= since;
}
