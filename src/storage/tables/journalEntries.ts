import { normalizeSearchText, splitSearchTerms } from '../../lib/searchText';
import type { PageRequest } from '../../types/paging';
import type { JournalEntry } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

/**
 * Takes the first term, which rejects most rows without the subquery, then a JSON array of all
 * terms. Unlike LIKE, `instr` has no wildcard characters.
 */
const CONTAINS_EVERY_TERM = `instr(searchText, ?) > 0
  AND NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)`;
const NEWEST_FIRST = 'ORDER BY date DESC, createdAt DESC, id DESC';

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
    findById: (id: string) => table.selectOne('WHERE id = ?', [id]),
    deleteById: (id: string) => table.deleteMany('WHERE id = ?', [id]),

    /** Newest first. A blank `searchText` matches every entry. */
    listPage(searchText: string, { lastItem, limit }: PageRequest<JournalEntry>) {
      const terms = splitSearchTerms(searchText);
      const cursorCondition = lastItem ? 'AND (date, createdAt, id) < (?, ?, ?)' : '';
      const cursor = lastItem ? [lastItem.date, lastItem.createdAt, lastItem.id] : [];
      return table.selectMany(
        `WHERE ${CONTAINS_EVERY_TERM} ${cursorCondition} ${NEWEST_FIRST} LIMIT ?`,
        [terms[0] ?? '', JSON.stringify(terms), ...cursor, limit],
      );
    },
  };
}
