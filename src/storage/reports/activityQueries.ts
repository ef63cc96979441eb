import { listScenarioSummaries } from '../../content/scenarios';
import type { QuizKind } from '../../types/enums';
import type { LocalDate, Timestamp } from '../../types/time';
import type { ListQuery } from './selectLists';

/** Scenario replies or quiz answers for one lesson. A success is a good reply or a right answer. */
export interface LessonResult {
  lessonId: string;
  totalCount: number;
  successCount: number;
}

export interface DoneChallenge {
  date: LocalDate;
  challengeId: string;
  /** 1 if comfort was rated both before and after, otherwise 0. */
  predictionCount: number;
}

/** One technique of one journal entry. */
export interface EntryTechnique {
  date: LocalDate;
  lessonId: string;
}

export interface DailyXp {
  localDate: LocalDate;
  amount: number;
}

export type ActivityKind = QuizKind | 'lesson' | 'prep_list';

/** quiz_results has no index on its time, so only this many of its newest rows are searched. */
const QUIZ_RESULT_SEARCH_LIMIT = 100;

/** A reply that matched no option has no rating and is left out. */
export function buildReplyResultQuery(since: Timestamp): ListQuery<LessonResult> {
  return {
    columns: ['lessonId', 'totalCount', 'successCount'],
    sql: `SELECT lessonId, count(*) AS totalCount, sum(rating = 'good') AS successCount
      FROM attempt_turns WHERE at >= ? AND rating IS NOT NULL GROUP BY lessonId`,
    parameters: [since],
  };
}

export function buildAnswerResultQuery(since: Timestamp): ListQuery<LessonResult> {
  return {
    columns: ['lessonId', 'totalCount', 'successCount'],
    sql: `SELECT lessonId, count(*) AS totalCount, sum(isCorrect) AS successCount
      FROM quiz_answers WHERE at >= ? GROUP BY lessonId`,
    parameters: [since],
  };
}

export function buildDoneChallengeQuery(firstDate: LocalDate): ListQuery<DoneChallenge> {
  return {
    columns: ['date', 'challengeId', 'predictionCount'],
    sql: `SELECT date, challengeId,
        expectedComfort IS NOT NULL AND actualComfort IS NOT NULL AS predictionCount
      FROM challenge_days WHERE date >= ? AND doneAt IS NOT NULL`,
    parameters: [firstDate],
  };
}

export function buildEntryTechniqueQuery(firstDate: LocalDate): ListQuery<EntryTechnique> {
  return {
    columns: ['date', 'lessonId'],
    sql: `SELECT date, value AS lessonId FROM journal_entries, json_each(techniqueLessonIds)
      WHERE date >= ?`,
    parameters: [firstDate],
  };
}

/** Dates without XP are absent. */
export function buildDailyXpQuery(firstDate: LocalDate): ListQuery<DailyXp> {
  return {
    columns: ['localDate', 'amount'],
    sql: 'SELECT localDate, amount FROM daily_xp WHERE localDate >= ?',
    parameters: [firstDate],
  };
}

/** One index look-up for each bundled scenario, so scenarios that this version lacks are absent. */
export function buildFinishedScenarioQuery(): ListQuery<{ scenarioId: string }> {
  return {
    columns: ['scenarioId'],
    sql: `SELECT value AS scenarioId FROM json_each(?) WHERE EXISTS
      (SELECT 1 FROM attempts WHERE status = 'finished' AND attempts.scenarioId = value)`,
    parameters: [JSON.stringify(listScenarioSummaries().map(({ id }) => id))],
  };
}

/** Finds attempts through their turns, because only turns have an index on their time. */
export function buildRecentScenarioQuery(since: Timestamp): ListQuery<{ scenarioId: string }> {
  return {
    columns: ['scenarioId'],
    sql: `SELECT DISTINCT scenarioId FROM attempts
      WHERE id IN (SELECT attemptId FROM attempt_turns WHERE at >= ?) AND finishedAt IS NOT NULL`,
    parameters: [since],
  };
}

export function buildRecentActivityQuery(since: Timestamp): ListQuery<{ kind: ActivityKind }> {
  return {
    columns: ['kind'],
    sql: `SELECT kind FROM (SELECT kind, at FROM quiz_results ORDER BY rowid DESC LIMIT ?)
        WHERE at >= ?
      UNION SELECT 'lesson' FROM lesson_progress WHERE completedAt >= ?
      UNION SELECT 'prep_list' FROM prep_lists WHERE createdAt >= ?`,
    parameters: [QUIZ_RESULT_SEARCH_LIMIT, since, since, since],
  };
}

export const ANY_PREP_LIST_QUERY: ListQuery<{ id: string }> = {
  columns: ['id'],
  sql: 'SELECT id FROM prep_lists LIMIT 1',
  parameters: [],
};
