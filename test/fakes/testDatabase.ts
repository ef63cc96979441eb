import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)/;
const READ_STATEMENT = /^\s*(SELECT|WITH)/;

/**
 * A `DatabaseFile` on real SQLite that can be told to fail a statement. Without `filePath` it is
 * in memory, and keeps its contents when a connection closes, as a file would.
 */
export function createTestDatabase(filePath?: string) {
  let database: Database | null = null;
  let shouldFail: ((sql: string) => boolean) | null = null;
  let isConnectionOpen = false;
  const executedStatements: string[] = [];

  function getDatabase() {
    database ??= new Database(filePath);
    return database;
  }

  function closeDatabase() {
    database?.close();
    database = null;
  }

  function interceptStatement(sql: string) {
    executedStatements.push(sql);
    if (shouldFail?.(sql)) {
      shouldFail = null;
      throw new Error('SQLITE_FULL: database or disk is full');
    }
    return getDatabase();
  }

  /** Fails the next statement for which `predicate` returns true, once. */
  function failNextStatement(predicate: (sql: string) => boolean) {
    shouldFail = predicate;
  }

  return {
    async openConnection() {
      isConnectionOpen = true;
      return {
        execAsync: async (sql) => interceptStatement(sql).exec(sql),
        runAsync: async (sql, parameters) => interceptStatement(sql).run(sql, parameters),
        getAllAsync: async (sql, parameters) => interceptStatement(sql).all(sql, parameters),
        async closeAsync() {
          isConnectionOpen = false;
          if (filePath) closeDatabase();
        },
      };
    },
    async deleteFile() {
      // expo-sqlite refuses in the same way.
      if (isConnectionOpen) throw new Error('Unable to delete a database that is open');
      closeDatabase();
      if (!filePath) return;
      for (const suffix of ['', '-wal', '-shm', '-journal'])
        rmSync(filePath + suffix, { force: true });
    },

    executedStatements,
    failNextStatement,
    failNextWrite: () => failNextStatement((sql) => WRITE_STATEMENT.test(sql)),
    failNextRead: () => failNextStatement((sql) => READ_STATEMENT.test(sql)),
    /** Runs SQL directly, bypassing the repository and any scripted failure. */
    queryRows: (sql, parameters?) => getDatabase().all(sql, parameters),
  };
}
