import type { DatabaseFile } from './connection';
import { migrateDatabase } from './migrations';
import type { Repository } from './repository';
import { createTables } from './tables';
import { runInTransaction } from './transaction';

/** Each of these is off by default. The exclusive lock is safe because there is one connection. */
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

/** Opens and migrates the database. On failure the connection is closed and no record changes. */
export async function openSqliteRepository(databaseFile: DatabaseFile): Promise<Repository> {
  const connection = await databaseFile.openConnection();
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const tables = createTables(connection);
  let queueTail: Promise<unknown> = Promise.resolve();

  // A transaction would absorb any concurrent statement on its connection, so all are serialised.
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runQuery: (query) => enqueueTask(() => query(tables)),
    runTransaction: (operation) =>
      enqueueTask(() => runInTransaction(connection, () => operation(tables))),
    // The write-ahead log keeps old pages until it is truncated, so the checkpoint comes last.
    purgeDeletedData: () =>
      enqueueTask(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    closeConnection: () => enqueueTask(() => connection.closeAsync()),
  };
}
