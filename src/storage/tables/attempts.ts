import type { Attempt } from '../../types/records';
import { selectSingleRow, type SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createAttemptsTable(connection: SqlConnection) {
  const table = createRecordTable<Attempt>(connection, {
    name: 'attempts',
    primaryKey: 'id',
    columns: {
      id: 'plain',
      scenarioId: 'plain',
      mode: 'plain',
      score: 'plain',
      maxScore: 'plain',
      startedAt: 'plain',
      finishedAt: 'plain',
      status: 'plain',
      currentNodeId: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    saveAttempt: table.upsertOne,
    findById: (id: string) => table.selectOne('WHERE id = ?', [id]),
    listInProgress: () => table.selectMany(`WHERE status = 'in_progress'`),
    findInProgress: (scenarioId: string) =>
      table.selectOne(`WHERE status = 'in_progress' AND scenarioId = ?`, [scenarioId]),

    async abandonInProgress(scenarioId: string): Promise<void> {
      await connection.runAsync(
        `UPDATE attempts SET status = 'abandoned' WHERE status = 'in_progress' AND scenarioId = ?`,
        [scenarioId],
      );
    },

    /** The best score among the scenario's other finished attempts, or 0 when there are none. */
    async getBestScoreExcluding({ id, scenarioId }: Attempt): Promise<number> {
      const { bestScore } = await selectSingleRow<{ bestScore: number }>(
        connection,
        `SELECT coalesce(max(score), 0) AS bestScore FROM attempts
         WHERE status = 'finished' AND scenarioId = ? AND id <> ?`,
        [scenarioId, id],
      );
      return bestScore;
    },

    /** The best finished score, keyed by scenario id. A scenario that was never finished is absent. */
    async getBestScores(): Promise<Map<string, number>> {
      const rows = await connection.getAllAsync<{ scenarioId: string; bestScore: number }>(
        `SELECT scenarioId, max(score) AS bestScore FROM attempts
         WHERE status = 'finished' GROUP BY scenarioId`,
        [],
      );
      return new Map(rows.map((row) => [row.scenarioId, row.bestScore]));
    },
  };
}
