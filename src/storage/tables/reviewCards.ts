import type { ReviewCard } from '../../types/records';
import type { LocalDate } from '../../types/time';
import { selectSingleRow, type SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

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
    saveCard: table.upsertOne,

    /** Counts the cards due on or before `date` that belong to a completed lesson. */
    async countDueCards(date: LocalDate): Promise<number> {
      const { cardCount } = await selectSingleRow<{ cardCount: number }>(
        connection,
        'SELECT count(*) AS cardCount FROM review_cards JOIN lesson_progress USING (lessonId) WHERE dueDate <= ?',
        [date],
      );
      return cardCount;
    },
  };
}
