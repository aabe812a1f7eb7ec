/** An ISO 8601 instant in UTC, as returned by `Date.prototype.toISOString`. */
export type IsoDateTime = string;

export type Domain = 'memory' | 'attention' | 'planning' | 'orientation' | 'emotions';
export type DomainScores = Record<Domain, number>;

export type TestKey =
  | 'reaction_time'
  | 'go_no_go'
  | 'trail_making_a'
  | 'trail_making_b'
  | 'sequential_planning'
  | 'word_recall_immediate'
  | 'word_recall_delayed'
  | 'digit_span'
  | 'orientation'
  | 'emotion_recognition';

export type Hand = 'left' | 'right';
export type RecallMode = 'grid' | 'typed';

export interface Person {
  id: string;
  name: string;
  birthYear: number;
  dominantHand: Hand;
  recallMode: RecallMode;
  createdAt: IsoDateTime;
}

export type PackageKey = 'quick' | 'standard';
export type SessionState = 'in_progress' | 'paused' | 'completed' | 'abandoned';
export type SessionStatus = 'no_baseline' | 'stable' | 'improving' | 'attention';
export type ContextTag = 'slept_badly' | 'unwell' | 'new_medicine' | 'no_glasses' | 'distracted';

/** The answer to "Anything unusual today?". It changes no score. */
export interface SessionContext {
  contextTags: ContextTag[];
  note: string;
}

export interface Session extends SessionContext {
  id: string;
  personId: string;
  package: PackageKey;
  assisted: boolean;
  recallMode: RecallMode;
  state: SessionState;
  startedAt: IsoDateTime;
  completedAt: IsoDateTime | null;
  /** 1-based, gapless rank among the person's completed sessions. Independent of the device clock. */
  completionOrder: number | null;
  compositeScore: number | null;
  status: SessionStatus | null;
  /** The number of study phases that the person started before this session's. Null until the study phase starts. */
  wordListCursor: number | null;
  /** True when the words were shown again after a late resume. */
  interrupted: boolean;
}

export interface CompletedSession extends Session {
  state: 'completed';
  completedAt: IsoDateTime;
  completionOrder: number;
  compositeScore: number;
  status: SessionStatus;
  domainScores: DomainScores;
}

export type RawUnit = 'ms' | 's' | 'count' | 'ratio';

export interface TestScore {
  rawValue: number;
  rawUnit: RawUnit;
  errors: number;
  /** 0–100, unrounded. Higher is better. */
  scaled: number;
  /** Time on task, for a test that scores time in addition to `rawValue` (Sequential Planning). Otherwise null. */
  durationMs: number | null;
}

/** A test result without its trials. */
export interface TestResultSummary extends TestScore {
  id: string;
  sessionId: string;
  testKey: TestKey;
  domain: Domain;
  completedAt: IsoDateTime;
}

export interface TestResult extends TestResultSummary {
  trialsJson: string;
}

export type Respondent = 'self' | 'observer';
export type ScreeningAnswer = 'yes' | 'sometimes' | 'no';

export interface Screening {
  id: string;
  personId: string;
  takenAt: IsoDateTime;
  respondent: Respondent;
  /** Exactly 11 answers, in question order. */
  answers: ScreeningAnswer[];
  flaggedCount: number;
}

export type FamilyHistory = 'none' | 'one' | 'more';
export type BmiCategory = 'under' | 'normal' | 'over' | 'obese';
export type RiskIndex = 'low' | 'moderate' | 'high';

export interface RiskInput {
  age: number;
  educationYears: number;
  familyHistory: FamilyHistory;
  hypertension: boolean;
  diabetes: boolean;
  cholesterol: boolean;
  hearingLoss: boolean;
  smoker: boolean;
  depression: boolean;
  activityDays: number;
  bmiCategory: BmiCategory;
  sleepHours: number;
}

export interface RiskProfile extends RiskInput {
  id: string;
  personId: string;
  savedAt: IsoDateTime;
  points: number;
  index: RiskIndex;
  factorsJson: string;
}

export type ReminderKind = 'monthly_test' | 'annual_profile';

export interface ReminderSetting {
  personId: string;
  kind: ReminderKind;
  enabled: boolean;
  /** 1–28. Ignored by `annual_profile`. */
  dayOfMonth: number;
  /** Local wall-clock time as `HH:mm`. */
  time: string;
  notificationId: string | null;
}

export type TextSize = 'normal' | 'large';
export type Appearance = 'system' | 'light' | 'dark';
export type Seasons = 'northern' | 'southern' | 'none';

export interface AppSettings {
  disclaimerAcceptedAt: IsoDateTime | null;
  activePersonId: string | null;
  textSize: TextSize;
  appearance: Appearance;
  /** Null means: derive from the device time zone. */
  seasons: Seasons | null;
  lastExportAt: IsoDateTime | null;
}
