export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** One SQLite database on disk. Injected by the entry point. */
export interface DatabaseFile {
  openConnection(): Promise<SqlConnection>;
  /** Deletes the database and its sidecar files. Every connection must be closed first. */
  deleteFile(): Promise<void>;
}

/** Runs a query that always returns exactly one row, such as an aggregate or a pragma. */
export async function selectSingleRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await connection.getAllAsync<Row>(sql, parameters);
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}
