import type { Profile } from '../../types/records';
import type { SqlConnection } from '../connection';
import { createRecordTable } from '../recordTable';

export function createProfileTable(connection: SqlConnection) {
  const table = createRecordTable<Profile>(connection, {
    name: 'profile',
    primaryKey: 'id',
    columns: {
      displayName: 'plain',
      goal: 'plain',
      reminderEnabled: 'boolean',
      reminderTime: 'plain',
      onboardedAt: 'plain',
      appearance: 'plain',
      hapticsEnabled: 'boolean',
      introduction: 'plain',
      lastExportAt: 'plain',
      exportPromptDismissedAt: 'plain',
    },
  });

  return {
    ...table.bulkOperations,
    /** Resolves to null before onboarding. */
    findProfile: () => table.selectOne(''),
    saveProfile: table.upsertOne,
  };
}
