import type {
  AppSettings,
  CompletedSession,
  IsoDateTime,
  Person,
  ReminderKind,
  ReminderSetting,
  RiskProfile,
  Screening,
  Session,
  SessionContext,
  SessionState,
  TestKey,
  TestResult,
  TestResultSummary,
} from './records';

export type NewSession = Pick<Session, 'id' | 'personId' | 'package' | 'assisted' | 'recallMode' | 'startedAt'>;

export interface SessionWithResults extends CompletedSession {
  results: TestResultSummary[];
}

/** A completed session and the sessions that its status is derived from. Both lists are in completion order. */
export interface SessionComparison {
  session: SessionWithResults;
  /** The person's first 3 completed sessions. Empty while `session.completionOrder` is below 3. */
  baselineSessions: SessionWithResults[];
  /** Up to 2 sessions completed immediately before `session`. */
  previousSessions: SessionWithResults[];
}

export interface TestHistoryEntry {
  result: TestResultSummary;
  session: Pick<CompletedSession, 'id' | 'package' | 'recallMode' | 'completedAt' | 'completionOrder'>;
}

export interface MonthlySessionQuery extends Pick<Session, 'personId' | 'assisted' | 'recallMode'> {
  earliestCount: number;
  latestCount: number;
}

/** Every stored record, for the export. */
export interface RecordSnapshot {
  settings: AppSettings;
  persons: Person[];
  sessions: (Session | CompletedSession)[];
  testResults: TestResult[];
  screenings: Screening[];
  riskProfiles: RiskProfile[];
  reminderSettings: ReminderSetting[];
}

export interface PersonRepository {
  /** In order of creation. */
  listPersons(): Promise<Person[]>;
  /** Inserts the person and makes them the active person. */
  createPerson(person: Person): Promise<void>;
  updatePerson(person: Person): Promise<void>;
  /** Deletes the person and their records. If they were active, the first remaining person (or null) becomes active. */
  deletePerson(personId: string): Promise<void>;
}

export interface SessionRepository {
  /** Inserts an `in_progress` session. Rejects if the person already has an open session. */
  createSession(session: NewSession): Promise<void>;
  getSession(sessionId: string): Promise<Session | null>;
  /** The person's `in_progress` or `paused` session. */
  getOpenSession(personId: string): Promise<Session | null>;
  /** Changes the state of an open session. Has no effect on a completed or abandoned session. */
  setSessionState(sessionId: string, state: Exclude<SessionState, 'completed'>): Promise<void>;
  markSessionInterrupted(sessionId: string): Promise<void>;
  /** Stores the person's word list cursor (initially 0) on the session, increments it, and returns the stored value. */
  advanceWordListCursor(sessionId: string): Promise<number>;
  /** Idempotent: a second result for the same session and test is ignored. */
  saveTestResult(result: TestResult): Promise<void>;
  /** In order of insertion. */
  listTestResults(sessionId: string): Promise<TestResultSummary[]>;
  /**
   * Stores state, domain scores, composite and status in one transaction. `completedAt` is that of the last result.
   * Idempotent for a completed session. Rejects if the session is abandoned or a result of its package is missing.
   */
  completeSession(sessionId: string): Promise<void>;
  saveSessionContext(sessionId: string, context: SessionContext): Promise<void>;
  /** Deletes the session, then renumbers the person's sessions and recomputes their statuses, in one transaction. */
  deleteSession(sessionId: string): Promise<void>;
}

/** Read-only queries over finished sessions. None of them reads `trialsJson`. */
export interface HistoryRepository {
  /** Its `completionOrder` is the number of completed sessions. Reads a bounded number of rows. */
  getLatestCompletedSession(personId: string): Promise<CompletedSession | null>;
  /** Null unless the session exists and is completed. Reads a bounded number of rows. */
  getSessionComparison(sessionId: string): Promise<SessionComparison | null>;
  /** In completion order. `since` is inclusive; null selects all. */
  listCompletedSessions(personId: string, since: IsoDateTime | null): Promise<CompletedSession[]>;
  /** Oldest first by `startedAt`. */
  listAbandonedSessions(personId: string, since: IsoDateTime | null): Promise<Session[]>;
  /** One test's results from completed sessions, in completion order. */
  listTestHistory(personId: string, testKey: TestKey): Promise<TestHistoryEntry[]>;
  /**
   * Among uninterrupted completed sessions that match the query, the first of each local calendar month: the earliest
   * `earliestCount` and the latest `latestCount` months, without duplicates, in completion order.
   */
  listMonthlySessions(query: MonthlySessionQuery): Promise<SessionWithResults[]>;
}

export interface ScreeningRepository {
  saveScreening(screening: Screening): Promise<void>;
  getScreening(screeningId: string): Promise<Screening | null>;
  /** The most recently inserted screening, optionally of one respondent. */
  getLatestScreening(personId: string, respondent?: Screening['respondent']): Promise<Screening | null>;
  /** In order of insertion. */
  listScreenings(personId: string, since: IsoDateTime | null): Promise<Screening[]>;
  deleteScreening(screeningId: string): Promise<void>;
}

export interface RiskProfileRepository {
  saveRiskProfile(profile: RiskProfile): Promise<void>;
  /** The `limit` most recently inserted profiles, newest first. */
  listLatestRiskProfiles(personId: string, limit: number): Promise<RiskProfile[]>;
}

export interface SettingsRepository {
  getSettings(): Promise<AppSettings>;
  updateSettings(changes: Partial<AppSettings>): Promise<void>;
  /** The stored reminder settings of all persons. */
  listReminderSettings(): Promise<ReminderSetting[]>;
  /** Inserts or updates the setting for its person and kind. Keeps the stored `notificationId`. */
  saveReminderSetting(setting: Omit<ReminderSetting, 'notificationId'>): Promise<void>;
  /** Has no effect if the setting does not exist. */
  setReminderNotificationId(personId: string, kind: ReminderKind, notificationId: string | null): Promise<void>;
}

/** A method that fails in the database rejects with a `StorageError` and changes nothing. */
export interface Repository
  extends
    PersonRepository,
    SessionRepository,
    HistoryRepository,
    ScreeningRepository,
    RiskProfileRepository,
    SettingsRepository {
  readSnapshot(): Promise<RecordSnapshot>;
  /** Deletes every record and resets the settings to their defaults. */
  deleteAllRecords(): Promise<void>;
}
