import type { JournalEntry } from '../../types/records';
import { normalizeSearchText } from '../../lib/searchText';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createJournalEntriesTable(connection: SqlConnection) {
  const table = createRecordTable<JournalEntry>(connection, {
    name: 'journal_entries',
    primaryKey: 'id',
    columns: {
      id: 'plain',
      date: 'plain',
      setting: 'plain',
      who: 'plain',
      wentWell: 'plain',
      improve: 'plain',
      comfort: 'plain',
      techniqueLessonIds: 'json',
      createdAt: 'plain',
      updatedAt: 'plain',
    },
    derivedColumns: {
      searchText: (entry) =>
        normalizeSearchText([entry.who, entry.wentWell, entry.improve].join(' ')),
    },
  });

  return {
    ...table.bulkOperations,
    saveEntry: table.upsertOne,
  };
}
