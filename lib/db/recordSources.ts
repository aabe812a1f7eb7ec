import { DOMAINS } from '@/constants/tests';
import { createDomainScores } from '@/lib/scoring/sessionScores';
import type {
  AppSettings,
  CompletedSession,
  Domain,
  Person,
  ReminderSetting,
  RiskProfile,
  Screening,
  Session,
  TestResult,
  TestResultSummary,
} from '@/types/records';

import { createRowParser, type RecordSource } from './selectRecords';
import { StorageError } from './storageError';

export const PERSONS: RecordSource<Person> = {
  table: 'persons',
  columns: `id, name, birth_year AS birthYear, dominant_hand AS dominantHand, recall_mode AS recallMode,
    created_at AS createdAt`,
  parseRow: createRowParser(),
};

export const SESSIONS: RecordSource<Session> = {
  table: 'sessions',
  columns: `id, person_id AS personId, package, assisted, recall_mode AS recallMode, state, started_at AS startedAt,
    completed_at AS completedAt, completion_order AS completionOrder, composite_score AS compositeScore, status,
    word_list_cursor AS wordListCursor, interrupted, context_tags_json AS contextTags, note`,
  parseRow: createRowParser<Session>({ booleanFields: ['assisted', 'interrupted'], jsonFields: ['contextTags'] }),
};

const DOMAIN_SCORE_COLUMNS = DOMAINS.map(
  (domain) => `(SELECT score FROM domain_scores WHERE session_id = sessions.id AND domain = '${domain}') AS ${domain}`,
).join(', ');

/** One row a session, with the domain scores as columns. The query must select completed sessions only. */
export const COMPLETED_SESSIONS: RecordSource<CompletedSession> = {
  table: 'sessions',
  columns: `${SESSIONS.columns}, ${DOMAIN_SCORE_COLUMNS}`,
  parseRow(row) {
    const { memory, attention, planning, orientation, emotions, ...sessionRow } = row;
    const storedScores = { memory, attention, planning, orientation, emotions };
    const domainScores = createDomainScores((domain) => {
      const score = storedScores[domain];
      if (typeof score !== 'number') {
        throw new StorageError('corrupt', `completed session "${row.id}" has no score for domain "${domain}"`);
      }
      return score;
    });
    return Object.assign(SESSIONS.parseRow(sessionRow), { domainScores }) as CompletedSession;
  },
};

export const DOMAIN_SCORES: RecordSource<{ sessionId: string; domain: Domain; score: number }> = {
  table: 'domain_scores',
  columns: 'session_id AS sessionId, domain, score',
  parseRow: createRowParser(),
};

export const TEST_RESULTS: RecordSource<TestResultSummary> = {
  table: 'test_results',
  columns: `test_results.id AS id, session_id AS sessionId, test_key AS testKey, domain, raw_value AS rawValue,
    raw_unit AS rawUnit, errors, scaled, duration_ms AS durationMs, test_results.completed_at AS completedAt`,
  parseRow: createRowParser(),
};

export const TEST_TRIALS: RecordSource<Pick<TestResult, 'sessionId' | 'testKey' | 'trialsJson'>> = {
  table: 'test_trials',
  columns: 'session_id AS sessionId, test_key AS testKey, trials_json AS trialsJson',
  parseRow: createRowParser(),
};

export const SCREENINGS: RecordSource<Screening> = {
  table: 'screenings',
  columns: `id, person_id AS personId, taken_at AS takenAt, respondent, answers_json AS answers,
    flagged_count AS flaggedCount`,
  parseRow: createRowParser<Screening>({ jsonFields: ['answers'] }),
};

export const RISK_PROFILES: RecordSource<RiskProfile> = {
  table: 'risk_profiles',
  columns: `id, person_id AS personId, saved_at AS savedAt, age, education_years AS educationYears,
    family_history AS familyHistory, hypertension, diabetes, cholesterol, hearing_loss AS hearingLoss, smoker,
    depression, activity_days AS activityDays, bmi_category AS bmiCategory, sleep_hours AS sleepHours, points,
    risk_index AS "index", factors_json AS factorsJson`,
  parseRow: createRowParser<RiskProfile>({
    booleanFields: ['hypertension', 'diabetes', 'cholesterol', 'hearingLoss', 'smoker', 'depression'],
  }),
};

export const REMINDER_SETTINGS: RecordSource<ReminderSetting> = {
  table: 'reminder_settings',
  columns: 'person_id AS personId, kind, enabled, day_of_month AS dayOfMonth, time, notification_id AS notificationId',
  parseRow: createRowParser<ReminderSetting>({ booleanFields: ['enabled'] }),
};

export const APP_SETTINGS: RecordSource<AppSettings> = {
  table: 'app_settings',
  columns: `disclaimer_accepted_at AS disclaimerAcceptedAt, active_person_id AS activePersonId, text_size AS textSize,
    appearance, seasons, last_export_at AS lastExportAt`,
  parseRow: createRowParser(),
};
