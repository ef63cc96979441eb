import type { Tables } from './tables';

/**
 * The only access to stored data. Operations run one at a time in call order, so an operation
 * must use the `tables` that it receives and never call the repository itself.
 */
export interface Repository {
  runQuery<Result>(query: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Resolves after the commit. If `operation` or any statement fails, nothing is stored. */
  runTransaction<Result>(operation: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Rewrites the database files so that they hold no bytes of deleted rows. */
  purgeDeletedData(): Promise<void>;
  /** Empties the write-ahead log, which keeps old copies of changed pages, into the database. */
  checkpointLog(): Promise<void>;
  /** Idempotent. */
  closeConnection(): Promise<void>;
}
