import type { Comfort, Setting } from '../../types/enums';
import type { LocalDate } from '../../types/time';
import type { SqlConnection } from '../connection';
import { selectLists, type ListQuery } from './selectLists';

export interface ComfortAverage {
  averageComfort: number;
  entryCount: number;
}

export interface WeekComfort extends ComfortAverage {
  /** A Monday. */
  weekStart: LocalDate;
}

export interface SettingComfort extends ComfortAverage {
  setting: Setting;
}

export interface TechniqueUse {
  lessonId: string;
  useCount: number;
}

/** The number of done challenges that have one pair of ratings. */
export interface PredictionGroup {
  expectedComfort: Comfort;
  actualComfort: Comfort;
  challengeCount: number;
}

const LATEST_ENTRIES_CLAUSE = 'FROM journal_entries ORDER BY date DESC, createdAt DESC LIMIT ?';

const PREDICTIONS_QUERY: ListQuery<PredictionGroup> = {
  columns: ['expectedComfort', 'actualComfort', 'challengeCount'],
  sql: `SELECT expectedComfort, actualComfort, count(*) AS challengeCount FROM challenge_days
    WHERE done = 1 AND expectedComfort > 0 AND actualComfort > 0
    GROUP BY expectedComfort, actualComfort`,
  parameters: [],
};

/** Covers the `weekCount` weeks that end with the newest entry's. Empty weeks are absent. */
function buildWeekComfortQuery(weekCount: number): ListQuery<WeekComfort> {
  return {
    columns: ['weekStart', 'averageComfort', 'entryCount'],
    // 'weekday 1' advances to the next Monday, unless the date is one already.
    sql: `SELECT date(date, '-6 days', 'weekday 1') AS weekStart,
        avg(comfort) AS averageComfort, count(*) AS entryCount
      FROM journal_entries
      WHERE date >= date((SELECT max(date) FROM journal_entries), ?, 'weekday 1')
      GROUP BY weekStart`,
    parameters: [`-${7 * weekCount - 1} days`],
  };
}

export function buildSettingComfortQuery(entryLimit: number): ListQuery<SettingComfort> {
  return {
    columns: ['setting', 'averageComfort', 'entryCount'],
    sql: `SELECT setting, avg(comfort) AS averageComfort, count(*) AS entryCount
      FROM (SELECT setting, comfort ${LATEST_ENTRIES_CLAUSE}) GROUP BY setting`,
    parameters: [entryLimit],
  };
}

function buildTechniqueUseQuery(entryLimit: number): ListQuery<TechniqueUse> {
  return {
    columns: ['lessonId', 'useCount'],
    sql: `SELECT value AS lessonId, count(*) AS useCount
      FROM (SELECT techniqueLessonIds ${LATEST_ENTRIES_CLAUSE}), json_each(techniqueLessonIds)
      GROUP BY lessonId`,
    parameters: [entryLimit],
  };
}

export function createInsightReports(connection: SqlConnection) {
  return {
    /** Settings and techniques are counted over the latest `entryLimit` entries. */
    getInsightTotals: (weekCount: number, entryLimit: number) =>
      selectLists(connection, {
        weeks: buildWeekComfortQuery(weekCount),
        settings: buildSettingComfortQuery(entryLimit),
        techniques: buildTechniqueUseQuery(entryLimit),
        predictions: PREDICTIONS_QUERY,
      }),
  };
}
