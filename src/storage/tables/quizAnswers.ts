import type { QuizAnswer } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createQuizAnswersTable(connection: SqlConnection) {
  const table = createRecordTable<QuizAnswer>(connection, {
    name: 'quiz_answers',
    primaryKey: 'resultId, questionId',
    columns: {
      resultId: 'plain',
      questionId: 'plain',
      lessonId: 'plain',
      isCorrect: 'boolean',
      at: 'plain',
    },
  });

  return table.bulkOperations;
}
