import { selectSingleRow, type SqlConnection } from '../connection';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initial';

/** The script at index N upgrades `user_version` N to N + 1. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version is ${storedVersion}; this build supports ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration in its own transaction, together with its version bump. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const { user_version: storedVersion } = await selectSingleRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
