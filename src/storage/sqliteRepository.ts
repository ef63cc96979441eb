import type { DatabaseFile, SqlConnection } from './connection';
import { migrateDatabase } from './migrations';
import type { Repository } from './repository';
import { createTables } from './tables';
import { runInTransaction } from './transaction';

/** None of these writes to the file. */
const CONNECTION_PRAGMAS = [
  // Safe because there is one connection.
  'PRAGMA locking_mode = EXCLUSIVE',
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  // Keeps records out of temporary files, which no purge would reach.
  'PRAGMA temp_store = MEMORY',
  // Up to 64 MiB, allocated on demand. The default 2 MiB makes a large restore thrash.
  'PRAGMA cache_size = -65536',
].join('; ');

const CHECKPOINT_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite has no result code field. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/;

interface RepositoryOptions {
  /** Defaults to the app's migrations. */
  migrations?: readonly string[];
  /** Called when an operation finds damage. Opening reads too few pages to find all of it. */
  onCorruption?(error: unknown): void;
}

export function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_PATTERN.test(String(error));
}

async function openMigratedConnection(
  databaseFile: DatabaseFile,
  migrations?: readonly string[],
): Promise<SqlConnection> {
  const connection = await databaseFile.openConnection();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection, migrations);
    // This pragma can rewrite the file header, so it follows the version check.
    await connection.execAsync('PRAGMA journal_mode = WAL');
    return connection;
  } catch (error) {
    await Promise.allSettled([connection.closeAsync()]);
    throw error;
  }
}

/** Opens and migrates the database. On failure the connection is closed and no record changes. */
export async function openSqliteRepository(
  databaseFile: DatabaseFile,
  { migrations, onCorruption }: RepositoryOptions = {},
): Promise<Repository> {
  const connection = await openMigratedConnection(databaseFile, migrations);
  const tables = createTables(connection);
  let queueTail: Promise<unknown> = Promise.resolve();
  let pendingClose: Promise<void> | undefined;

  // A transaction would absorb any concurrent statement on its connection, so all are serialised.
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch((error: unknown) => {
      if (isCorruptionError(error)) onCorruption?.(error);
    });
    return result;
  }

  async function purgeDeletedData(): Promise<void> {
    try {
      await connection.execAsync('VACUUM');
    } finally {
      // VACUUM needs free disk space. Without it, the checkpoint still applies `secure_delete`.
      await connection.execAsync(CHECKPOINT_SQL);
    }
  }

  return {
    runQuery: (query) => enqueueTask(() => query(tables)),
    runTransaction: (operation) =>
      enqueueTask(() => runInTransaction(connection, () => operation(tables))),
    purgeDeletedData: () => enqueueTask(purgeDeletedData),
    checkpointLog: () => enqueueTask(() => connection.execAsync(CHECKPOINT_SQL)),
    closeConnection: () => (pendingClose ??= enqueueTask(() => connection.closeAsync())),
  };
}
