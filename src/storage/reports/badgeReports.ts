import { listScenarioSummaries } from '../../content/scenarios';
import type { BadgeKind } from '../../content/types';
import { selectSingleRow, type SqlConnection } from '../connection';

/** The badge metrics that are counted from records. The others follow from `ProgressTotals`. */
const METRIC_QUERIES: Partial<Record<BadgeKind, string>> = {
  scenarios_finished: `SELECT count(DISTINCT scenarioId) FROM attempts WHERE status = 'finished'`,
  advanced_score_percent: `SELECT max(100 * score / maxScore) FROM attempts
    WHERE status = 'finished' AND scenarioId IN advanced_scenarios`,
  journal_entries: 'SELECT count(*) FROM journal_entries',
  spoken_replies: `SELECT count(*) FROM attempt_turns WHERE inputMethod = 'voice'`,
  challenges_done: 'SELECT count(*) FROM challenge_days WHERE done = 1',
  predictions_checked: `SELECT count(*) FROM challenge_days
    WHERE done = 1 AND expectedComfort > 0 AND actualComfort > 0`,
  perfect_quizzes: `SELECT count(*) FROM quiz_results WHERE kind = 'quiz' AND correct = total`,
  game_best_score: `SELECT max(correct) FROM quiz_results WHERE kind = 'open_closed'`,
  prep_lists: 'SELECT count(*) FROM prep_lists',
};

export function createBadgeReports(connection: SqlConnection) {
  return {
    /** Counts only the requested `kinds`, so a badge that is already earned costs nothing. */
    async getCountedMetrics(kinds: BadgeKind[]): Promise<Partial<Record<BadgeKind, number>>> {
      const columns = [...new Set(kinds)]
        .filter((kind) => kind in METRIC_QUERIES)
        .map((kind) => `coalesce((${METRIC_QUERIES[kind]}), 0) AS ${kind}`);
      if (columns.length === 0) return {};

      const advancedScenarioIds = listScenarioSummaries()
        .filter((scenario) => scenario.difficulty === 'advanced')
        .map((scenario) => scenario.id);
      return selectSingleRow(
        connection,
        `WITH advanced_scenarios AS (SELECT value FROM json_each(?)) SELECT ${columns.join(', ')}`,
        [JSON.stringify(advancedScenarioIds)],
      );
    },
  };
}
