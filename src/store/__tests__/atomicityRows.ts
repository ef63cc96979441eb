/** Raw table rows, read without the repository, and the values that must follow from them. */
import { normalizeSearchText } from '../../lib/searchText';
import { sumBy } from '../../lib/sums';

/**
 * Reopens a copy of the files as a killed app would leave them, and resolves to every table's rows,
 * keyed by table name. XP event ids are omitted, because each try of a write creates a new one.
 */
export async function readCommittedRows(database) {
  const connection = await database.createCrashCopy().openConnection();
  // This SQLite build has no shared memory, so it opens a WAL database only with this lock.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = {};
  for (const { name } of tables) rows[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
  await connection.closeAsync();
  return { ...rows, xp_events: rows.xp_events.map(({ id, ...event }) => event) };
}

const sumAmounts = (events) => sumBy(events, ({ amount }) => amount);

export function getStoredDerivedData(rows) {
  return {
    dailyXp: Object.fromEntries(rows.daily_xp.map(({ localDate, amount }) => [localDate, amount])),
    searchTexts: rows.journal_entries.map(({ searchText }) => searchText),
  };
}

export function recomputeDerivedData({ xp_events: events, journal_entries: entries }) {
  const sumForDate = (date) => sumAmounts(events.filter(({ localDate }) => localDate === date));
  return {
    dailyXp: Object.fromEntries(events.map(({ localDate }) => [localDate, sumForDate(localDate)])),
    searchTexts: entries.map(({ who, wentWell, improve }) =>
      normalizeSearchText([who, wentWell, improve].join(' ')),
    ),
  };
}

function encodeBooleans(record) {
  const encodeValue = (value) => (typeof value === 'boolean' ? Number(value) : value);
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, encodeValue(value)]),
  );
}

/** Everything in `state` that the learner sees as saved, encoded like table rows. */
export function getShownValues({ profile, progress, today, scenarioSession }) {
  const sessions = Object.values(scenarioSession);
  return {
    profiles: profile ? [{ id: 1, ...encodeBooleans(profile) }] : [],
    totalXp: progress.totalXp,
    longestStreak: progress.longestStreak,
    lessonIds: new Set(progress.completedLessonIds),
    badges: new Set(progress.earnedBadges),
    challengeDay: today.challengeDay && encodeBooleans(today.challengeDay),
    turns: sessions.flatMap(({ turns }) => turns),
  };
}

/** The stored counterpart of `getShownValues`, for the challenge and the scenarios that are open. */
export function getStoredValues(rows, { today, scenarioSession }) {
  const openAttemptIds = rows.attempts
    .filter(({ scenarioId, status }) => scenarioId in scenarioSession && status !== 'abandoned')
    .map(({ id }) => id);
  return {
    profiles: rows.profile,
    totalXp: sumAmounts(rows.xp_events),
    longestStreak: rows.milestones[0]?.longestStreak ?? 0,
    lessonIds: new Set(rows.lesson_progress.map(({ lessonId }) => lessonId)),
    badges: new Set(rows.earned_badges),
    challengeDay: today.challengeDay && rows.challenge_days.find(({ date }) => date === today.date),
    turns: rows.attempt_turns.filter(({ attemptId }) => openAttemptIds.includes(attemptId)),
  };
}
