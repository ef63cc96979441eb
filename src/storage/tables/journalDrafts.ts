import type { JournalDraft } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createJournalDraftsTable(connection: SqlConnection) {
  const table = createRecordTable<JournalDraft>(connection, {
    name: 'journal_drafts',
    primaryKey: 'entryId',
    columns: {
      entryId: 'plain',
      date: 'plain',
      setting: 'plain',
      who: 'plain',
      wentWell: 'plain',
      improve: 'plain',
      comfort: 'plain',
      techniqueLessonIds: 'json',
      updatedAt: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    saveDraft: table.upsertOne,
    findByEntryId: (entryId: string) => table.selectOne('WHERE entryId = ?', [entryId]),
    deleteByEntryId: (entryId: string) => table.deleteMany('WHERE entryId = ?', [entryId]),
    listLatest: (limit: number) => table.selectMany('ORDER BY updatedAt DESC LIMIT ?', [limit]),
    /** The latest draft that is not an edit of a saved entry. */
    findLatestWithoutEntry: () =>
      table.selectOne(
        `WHERE NOT EXISTS (SELECT 1 FROM journal_entries WHERE id = entryId)
         ORDER BY updatedAt DESC`,
      ),
  };
}
