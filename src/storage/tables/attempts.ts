import type { Attempt } from '../../types/records';
import type { SqlConnection } from '../connection';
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
