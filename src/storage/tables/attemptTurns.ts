import type { AttemptTurn } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createAttemptTurnsTable(connection: SqlConnection) {
  const table = createRecordTable<AttemptTurn>(connection, {
    name: 'attempt_turns',
    primaryKey: 'attemptId, turnIndex',
    columns: {
      attemptId: 'plain',
      turnIndex: 'plain',
      nodeId: 'plain',
      optionIndex: 'plain',
      inputMethod: 'plain',
      replyText: 'plain',
      points: 'plain',
      rating: 'plain',
      lessonId: 'plain',
      at: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    listByAttemptId: (attemptId: string) =>
      table.selectMany('WHERE attemptId = ? ORDER BY turnIndex', [attemptId]),
  };
}
