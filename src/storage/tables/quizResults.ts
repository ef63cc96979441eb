import type { QuizResult } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createQuizResultsTable(connection: SqlConnection) {
  const table = createRecordTable<QuizResult>(connection, {
    name: 'quiz_results',
    primaryKey: 'id',
    columns: { id: 'plain', kind: 'plain', correct: 'plain', total: 'plain', at: 'plain' },
  });

  return {
    ...table.bulkOperations,
    saveResult: table.upsertOne,
    findById: (id: string) => table.selectOne('WHERE id = ?', [id]),
    findBestGame: () => table.selectOne(`WHERE kind = 'open_closed' ORDER BY correct DESC`),
  };
}
