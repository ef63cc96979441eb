import type { SqlConnection } from './connection';

/** Commits if `operation` resolves, otherwise rolls back and rethrows the original error. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
