/** Schema version 1. A released migration is never edited; append a new one instead. */
export const INITIAL_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY DEFAULT 1 CHECK (id = 1),
  displayName TEXT CHECK (length(displayName) <= 30),
  goal TEXT NOT NULL CHECK (goal IN ('networking', 'anxiety', 'friends', 'preparation', 'general')),
  reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
  reminderTime TEXT CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  onboardedAt TEXT NOT NULL,
  appearance TEXT NOT NULL CHECK (appearance IN ('system', 'light', 'dark')),
  hapticsEnabled INTEGER NOT NULL CHECK (hapticsEnabled IN (0, 1)),
  introduction TEXT NOT NULL CHECK (length(introduction) <= 2000),
  lastExportAt TEXT,
  exportPromptDismissedAt TEXT,
  CHECK (reminderEnabled = 0 OR reminderTime IS NOT NULL)
) STRICT, WITHOUT ROWID;

CREATE TABLE milestones (
  id INTEGER PRIMARY KEY DEFAULT 1 CHECK (id = 1),
  longestStreak INTEGER NOT NULL CHECK (longestStreak >= 0),
  highestLevel INTEGER NOT NULL CHECK (highestLevel >= 1)
) STRICT, WITHOUT ROWID;

CREATE TABLE lesson_progress (
  lessonId TEXT PRIMARY KEY,
  completedAt TEXT NOT NULL
) STRICT;

CREATE TABLE attempts (
  id TEXT PRIMARY KEY,
  scenarioId TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('tap', 'voice')),
  score INTEGER NOT NULL CHECK (score BETWEEN 0 AND maxScore),
  maxScore INTEGER NOT NULL,
  startedAt TEXT NOT NULL,
  finishedAt TEXT,
  status TEXT NOT NULL CHECK (status IN ('in_progress', 'finished', 'abandoned')),
  currentNodeId TEXT NOT NULL,
  CHECK ((status = 'finished') = (finishedAt IS NOT NULL))
) STRICT;
CREATE UNIQUE INDEX attempts_in_progress ON attempts (scenarioId) WHERE status = 'in_progress';
CREATE INDEX attempts_by_status ON attempts (status, scenarioId, score, maxScore);

CREATE TABLE attempt_turns (
  attemptId TEXT NOT NULL REFERENCES attempts (id) ON DELETE CASCADE,
  turnIndex INTEGER NOT NULL CHECK (turnIndex >= 0),
  nodeId TEXT NOT NULL,
  optionIndex INTEGER NOT NULL CHECK (optionIndex >= 0),
  inputMethod TEXT NOT NULL CHECK (inputMethod IN ('tap', 'voice', 'text')),
  replyText TEXT NOT NULL,
  points INTEGER NOT NULL CHECK (points BETWEEN 0 AND 12),
  rating TEXT CHECK (rating IN ('good', 'okay', 'weak')),
  lessonId TEXT NOT NULL,
  at TEXT NOT NULL,
  PRIMARY KEY (attemptId, turnIndex)
) STRICT;
CREATE INDEX attempt_turns_by_time ON attempt_turns (at);
CREATE INDEX attempt_turns_spoken ON attempt_turns (inputMethod) WHERE inputMethod = 'voice';

CREATE TABLE quiz_results (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('quiz', 'open_closed')),
  correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND total),
  total INTEGER NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX quiz_results_by_kind ON quiz_results (kind, correct, total);

CREATE TABLE quiz_answers (
  resultId TEXT NOT NULL REFERENCES quiz_results (id) ON DELETE CASCADE,
  questionId TEXT NOT NULL,
  lessonId TEXT NOT NULL,
  isCorrect INTEGER NOT NULL CHECK (isCorrect IN (0, 1)),
  at TEXT NOT NULL,
  PRIMARY KEY (resultId, questionId)
) STRICT;
CREATE INDEX quiz_answers_by_time ON quiz_answers (at);

CREATE TABLE review_cards (
  questionId TEXT PRIMARY KEY,
  lessonId TEXT NOT NULL,
  dueDate TEXT NOT NULL CHECK (dueDate IS date(dueDate)),
  lastReviewDate TEXT NOT NULL CHECK (lastReviewDate IS date(lastReviewDate)),
  wasLastCorrect INTEGER NOT NULL CHECK (wasLastCorrect IN (0, 1)),
  stability REAL NOT NULL CHECK (stability > 0),
  difficulty REAL NOT NULL CHECK (difficulty BETWEEN 1 AND 10),
  reviewCount INTEGER NOT NULL CHECK (reviewCount >= 1),
  lapseCount INTEGER NOT NULL CHECK (lapseCount >= 0)
) STRICT, WITHOUT ROWID;

CREATE TABLE challenge_days (
  date TEXT PRIMARY KEY CHECK (date IS date(date)),
  challengeId TEXT NOT NULL,
  done INTEGER NOT NULL CHECK (done = (doneAt IS NOT NULL)),
  note TEXT CHECK (length(note) <= 2000),
  doneAt TEXT,
  isGentler INTEGER NOT NULL CHECK (isGentler IN (0, 1)),
  expectedComfort INTEGER CHECK (expectedComfort BETWEEN 1 AND 5),
  fear TEXT CHECK (length(fear) <= 2000),
  actualComfort INTEGER CHECK (actualComfort BETWEEN 1 AND 5)
) STRICT;
CREATE INDEX challenge_days_by_done ON challenge_days (done, expectedComfort, actualComfort);

CREATE TABLE journal_entries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL CHECK (date IS date(date)),
  setting TEXT NOT NULL
    CHECK (setting IN ('work', 'party', 'conference', 'date', 'neighbour', 'family', 'general')),
  who TEXT CHECK (length(who) <= 2000),
  wentWell TEXT NOT NULL CHECK (length(wentWell) <= 2000),
  improve TEXT NOT NULL CHECK (length(improve) <= 2000),
  comfort INTEGER NOT NULL CHECK (comfort BETWEEN 1 AND 5),
  techniqueLessonIds TEXT NOT NULL CHECK (json_type(techniqueLessonIds) = 'array'),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  searchText TEXT NOT NULL,
  CHECK (wentWell <> '' OR improve <> '')
) STRICT;
CREATE INDEX journal_entries_by_date ON journal_entries (date, createdAt, id);
CREATE INDEX journal_entries_by_creation ON journal_entries (createdAt);

-- Drafts hold invalid input too, so their text has no length constraint.
CREATE TABLE journal_drafts (
  entryId TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  setting TEXT NOT NULL,
  who TEXT NOT NULL,
  wentWell TEXT NOT NULL,
  improve TEXT NOT NULL,
  comfort INTEGER,
  techniqueLessonIds TEXT NOT NULL CHECK (json_type(techniqueLessonIds) = 'array'),
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE prep_lists (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  topicIds TEXT NOT NULL CHECK (json_type(topicIds) = 'array'),
  createdAt TEXT NOT NULL,
  eventType TEXT NOT NULL
    CHECK (eventType IN ('work', 'party', 'conference', 'date', 'neighbour', 'family', 'general')),
  notes TEXT NOT NULL CHECK (length(notes) <= 2000)
) STRICT;

CREATE TABLE xp_events (
  id TEXT PRIMARY KEY,
  source TEXT NOT NULL
    CHECK (source IN ('lesson', 'scenario', 'quiz', 'game', 'challenge', 'journal')),
  refId TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  at TEXT NOT NULL,
  localDate TEXT NOT NULL CHECK (localDate IS date(localDate)),
  UNIQUE (source, refId)
) STRICT;
CREATE INDEX xp_events_by_date ON xp_events (localDate, source);

CREATE TABLE earned_badges (
  badgeId TEXT PRIMARY KEY,
  earnedAt TEXT NOT NULL
) STRICT;

-- Derived from xp_events by triggers: one row for each date that has XP.
CREATE TABLE daily_xp (
  localDate TEXT PRIMARY KEY,
  amount INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER xp_events_after_insert AFTER INSERT ON xp_events BEGIN
  INSERT INTO daily_xp VALUES (new.localDate, new.amount)
    ON CONFLICT (localDate) DO UPDATE SET amount = amount + new.amount;
END;
CREATE TRIGGER xp_events_after_delete AFTER DELETE ON xp_events BEGIN
  UPDATE daily_xp SET amount = amount - old.amount WHERE localDate = old.localDate;
  DELETE FROM daily_xp WHERE localDate = old.localDate AND amount = 0;
END;
`;
