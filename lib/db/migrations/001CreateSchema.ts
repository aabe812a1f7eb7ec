/** Every table has a rowid: it is the order of insertion, and the key by which a corrupt table is salvaged. */
export const CREATE_SCHEMA = `
CREATE TABLE persons (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  birth_year INTEGER NOT NULL,
  dominant_hand TEXT NOT NULL CHECK (dominant_hand IN ('left', 'right')),
  recall_mode TEXT NOT NULL CHECK (recall_mode IN ('grid', 'typed')),
  word_list_cursor INTEGER NOT NULL DEFAULT 0 CHECK (word_list_cursor >= 0),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES persons ON DELETE CASCADE,
  package TEXT NOT NULL CHECK (package IN ('quick', 'standard')),
  assisted INTEGER NOT NULL CHECK (assisted IN (0, 1)),
  recall_mode TEXT NOT NULL CHECK (recall_mode IN ('grid', 'typed')),
  state TEXT NOT NULL DEFAULT 'in_progress' CHECK (state IN ('in_progress', 'paused', 'completed', 'abandoned')),
  started_at TEXT NOT NULL,
  completed_at TEXT,
  completion_month TEXT,
  completion_order INTEGER CHECK (completion_order >= 1),
  composite_score REAL CHECK (composite_score BETWEEN 0 AND 100),
  status TEXT CHECK (status IN ('no_baseline', 'stable', 'improving', 'attention')),
  word_list_cursor INTEGER CHECK (word_list_cursor >= 0),
  interrupted INTEGER NOT NULL DEFAULT 0 CHECK (interrupted IN (0, 1)),
  context_tags_json TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(context_tags_json)),
  note TEXT NOT NULL DEFAULT '',
  CHECK ((state = 'completed') = (completed_at IS NOT NULL)),
  CHECK ((state = 'completed') = (completion_month IS NOT NULL)),
  CHECK ((state = 'completed') = (completion_order IS NOT NULL)),
  CHECK ((state = 'completed') = (composite_score IS NOT NULL)),
  CHECK ((state = 'completed') = (status IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX sessions_open ON sessions (person_id) WHERE state IN ('in_progress', 'paused');
CREATE INDEX sessions_by_order ON sessions (person_id, completion_order);
CREATE INDEX sessions_by_month ON sessions (
  person_id, assisted, recall_mode, interrupted, completion_month, completion_order
);

CREATE TABLE test_results (
  id TEXT PRIMARY KEY,
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  test_key TEXT NOT NULL,
  domain TEXT NOT NULL CHECK (domain IN ('memory', 'attention', 'planning', 'orientation', 'emotions')),
  raw_value REAL NOT NULL,
  raw_unit TEXT NOT NULL CHECK (raw_unit IN ('ms', 's', 'count', 'ratio')),
  errors INTEGER NOT NULL CHECK (errors >= 0),
  scaled REAL NOT NULL CHECK (scaled BETWEEN 0 AND 100),
  duration_ms REAL,
  completed_at TEXT NOT NULL,
  UNIQUE (session_id, test_key)
) STRICT;

CREATE TABLE test_trials (
  session_id TEXT NOT NULL,
  test_key TEXT NOT NULL,
  trials_json TEXT NOT NULL,
  PRIMARY KEY (session_id, test_key),
  FOREIGN KEY (session_id, test_key) REFERENCES test_results (session_id, test_key) ON DELETE CASCADE
) STRICT;

CREATE TABLE domain_scores (
  session_id TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  domain TEXT NOT NULL CHECK (domain IN ('memory', 'attention', 'planning', 'orientation', 'emotions')),
  score REAL NOT NULL CHECK (score BETWEEN 0 AND 100),
  PRIMARY KEY (session_id, domain)
) STRICT;

CREATE TABLE screenings (
  id TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES persons ON DELETE CASCADE,
  taken_at TEXT NOT NULL,
  respondent TEXT NOT NULL CHECK (respondent IN ('self', 'observer')),
  answers_json TEXT NOT NULL CHECK (json_array_length(answers_json) = 11),
  flagged_count INTEGER NOT NULL CHECK (flagged_count BETWEEN 0 AND 11)
) STRICT;
CREATE INDEX screenings_by_person ON screenings (person_id);
CREATE INDEX screenings_by_respondent ON screenings (person_id, respondent);

CREATE TABLE risk_profiles (
  id TEXT PRIMARY KEY,
  person_id TEXT NOT NULL REFERENCES persons ON DELETE CASCADE,
  saved_at TEXT NOT NULL,
  age INTEGER NOT NULL,
  education_years INTEGER NOT NULL CHECK (education_years BETWEEN 0 AND 30),
  family_history TEXT NOT NULL CHECK (family_history IN ('none', 'one', 'more')),
  hypertension INTEGER NOT NULL CHECK (hypertension IN (0, 1)),
  diabetes INTEGER NOT NULL CHECK (diabetes IN (0, 1)),
  cholesterol INTEGER NOT NULL CHECK (cholesterol IN (0, 1)),
  hearing_loss INTEGER NOT NULL CHECK (hearing_loss IN (0, 1)),
  smoker INTEGER NOT NULL CHECK (smoker IN (0, 1)),
  depression INTEGER NOT NULL CHECK (depression IN (0, 1)),
  activity_days INTEGER NOT NULL CHECK (activity_days BETWEEN 0 AND 7),
  bmi_category TEXT NOT NULL CHECK (bmi_category IN ('under', 'normal', 'over', 'obese')),
  sleep_hours REAL NOT NULL CHECK (sleep_hours BETWEEN 0 AND 24),
  points INTEGER NOT NULL CHECK (points >= 0),
  risk_index TEXT NOT NULL CHECK (risk_index IN ('low', 'moderate', 'high')),
  factors_json TEXT NOT NULL
) STRICT;
CREATE INDEX risk_profiles_by_person ON risk_profiles (person_id);

CREATE TABLE reminder_settings (
  person_id TEXT NOT NULL REFERENCES persons ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('monthly_test', 'annual_profile')),
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  day_of_month INTEGER NOT NULL CHECK (day_of_month BETWEEN 1 AND 28),
  time TEXT NOT NULL CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  notification_id TEXT,
  PRIMARY KEY (person_id, kind)
) STRICT;

CREATE TABLE app_settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  disclaimer_accepted_at TEXT,
  active_person_id TEXT REFERENCES persons ON DELETE SET NULL,
  text_size TEXT NOT NULL DEFAULT 'normal' CHECK (text_size IN ('normal', 'large')),
  appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
  seasons TEXT CHECK (seasons IN ('northern', 'southern', 'none')),
  last_export_at TEXT
) STRICT;
INSERT INTO app_settings DEFAULT VALUES;
`;
