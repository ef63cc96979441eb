import type { PageRequest } from '../../types/paging';
import type { PrepList } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createPrepListsTable(connection: SqlConnection) {
  const table = createRecordTable<PrepList>(connection, {
    name: 'prep_lists',
    primaryKey: 'id',
    columns: {
      id: 'plain',
      name: 'plain',
      topicIds: 'json',
      createdAt: 'plain',
      eventType: 'plain',
      notes: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    saveList: table.upsertOne,
    findById: (id: string) => table.selectOne('WHERE id = ?', [id]),
    deleteById: (id: string) => table.deleteMany('WHERE id = ?', [id]),

    /** Newest first. */
    listPage({ lastItem, limit }: PageRequest<PrepList>) {
      const cursorCondition = lastItem ? 'WHERE createdAt < ? OR (createdAt = ? AND id > ?) ' : '';
      const cursor = lastItem ? [lastItem.createdAt, lastItem.createdAt, lastItem.id] : [];
      return table.selectMany(`${cursorCondition}ORDER BY createdAt DESC, id LIMIT ?`, [
        ...cursor,
        limit,
      ]);
    },
  };
}
