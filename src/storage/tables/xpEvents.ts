import type { XpEvent } from '../../types/records';
import type { XpSource } from '../../types/enums';
import type { LocalDate } from '../../types/time';
import { selectSingleRow, type SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createXpEventsTable(connection: SqlConnection) {
  const table = createRecordTable<XpEvent>(connection, {
    name: 'xp_events',
    primaryKey: 'id',
    columns: {
      id: 'plain',
      source: 'plain',
      refId: 'plain',
      amount: 'plain',
      at: 'plain',
      localDate: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    insertEvent: (event: XpEvent) => table.bulkOperations.insertMany([event]),
    findByReference: (source: XpSource, refId: string) =>
      table.selectOne('WHERE source = ? AND refId = ?', [source, refId]),
    deleteById: (id: string) => table.deleteMany('WHERE id = ?', [id]),

    async sumAmountForDate(source: XpSource, localDate: LocalDate): Promise<number> {
      const { amount } = await selectSingleRow<{ amount: number }>(
        connection,
        'SELECT coalesce(sum(amount), 0) AS amount FROM xp_events WHERE localDate = ? AND source = ?',
        [localDate, source],
      );
      return amount;
    },
  };
}
