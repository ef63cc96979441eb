import type { LessonProgress } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createLessonProgressTable(connection: SqlConnection) {
  const table = createRecordTable<LessonProgress>(connection, {
    name: 'lesson_progress',
    primaryKey: 'lessonId',
    columns: { lessonId: 'plain', completedAt: 'plain' },
  });

  return {
    ...table.bulkOperations,
    findByLessonId: (lessonId: string) => table.selectOne('WHERE lessonId = ?', [lessonId]),
    saveProgress: table.upsertOne,
  };
}
