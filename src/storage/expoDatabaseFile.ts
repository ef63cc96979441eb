import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFile } from './connection';

export function createExpoDatabaseFile(fileName = 'thaw.db'): DatabaseFile {
  return {
    openConnection: () => openDatabaseAsync(fileName),
    deleteFile: () => deleteDatabaseAsync(fileName),
  };
}
