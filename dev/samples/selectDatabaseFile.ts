import type { DatabaseFile } from '../../src/storage/connection';
import { createExpoDatabaseFile } from '../../src/storage/expoDatabaseFile';

export async function selectDatabaseFile(): Promise<DatabaseFile> {
  return createExpoDatabaseFile();
}
