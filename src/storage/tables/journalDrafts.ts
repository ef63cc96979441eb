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
  };
}
