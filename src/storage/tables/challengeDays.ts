import type { PageRequest } from '../../types/paging';
import type { ChallengeDay } from '../../types/records';
import type { LocalDate } from '../../types/time';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createChallengeDaysTable(connection: SqlConnection) {
  const table = createRecordTable<ChallengeDay>(connection, {
    name: 'challenge_days',
    primaryKey: 'date',
    columns: {
      date: 'plain',
      challengeId: 'plain',
      done: 'boolean',
      note: 'plain',
      doneAt: 'plain',
      isGentler: 'boolean',
      expectedComfort: 'plain',
      fear: 'plain',
      actualComfort: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    saveDay: table.upsertOne,
    findByDate: (date: LocalDate) => table.selectOne('WHERE date = ?', [date]),
    listByDateRange: (firstDate: LocalDate, lastDate: LocalDate) =>
      table.selectMany('WHERE date BETWEEN ? AND ? ORDER BY date', [firstDate, lastDate]),

    /** Newest first. `today` is included only once it is done. */
    listHistoryPage(today: LocalDate, { lastItem, limit }: PageRequest<ChallengeDay>) {
      const cursorCondition = lastItem ? 'AND date < ?' : '';
      const cursor = lastItem ? [lastItem.date] : [];
      return table.selectMany(
        `WHERE (date <> ? OR done) ${cursorCondition} ORDER BY date DESC LIMIT ?`,
        [today, ...cursor, limit],
      );
    },
  };
}
