import { findQuizQuestion } from '../../content/quiz';
import type { ReviewCard } from '../../types/records';
import type { LocalDate } from '../../types/time';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

const QUESTION_IDS_CLAUSE = 'WHERE questionId IN (SELECT value FROM json_each(?))';

export function createReviewCardsTable(connection: SqlConnection) {
  const table = createRecordTable<ReviewCard>(connection, {
    name: 'review_cards',
    primaryKey: 'questionId',
    columns: {
      questionId: 'plain',
      lessonId: 'plain',
      dueDate: 'plain',
      lastReviewDate: 'plain',
      wasLastCorrect: 'boolean',
      stability: 'plain',
      difficulty: 'plain',
      reviewCount: 'plain',
      lapseCount: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    listByQuestionIds: (questionIds: readonly string[]) =>
      table.selectMany(QUESTION_IDS_CLAUSE, [JSON.stringify(questionIds)]),

    /** Must run inside a transaction. */
    async replaceCards(cards: readonly ReviewCard[]): Promise<void> {
      const questionIds = cards.map(({ questionId }) => questionId);
      await table.deleteMany(QUESTION_IDS_CLAUSE, [JSON.stringify(questionIds)]);
      await table.bulkOperations.insertMany(cards);
    },

    /**
     * Counts the cards due on or before `date` that a quiz can ask: the lesson is completed and
     * this version has the question.
     */
    async countDueCards(date: LocalDate): Promise<number> {
      const rows = await connection.getAllAsync<Pick<ReviewCard, 'questionId' | 'lessonId'>>(
        'SELECT questionId, lessonId FROM review_cards JOIN lesson_progress USING (lessonId) WHERE dueDate <= ?',
        [date],
      );
      return rows.filter((row) => findQuizQuestion(row.questionId)?.lessonId === row.lessonId)
        .length;
    },
  };
}
