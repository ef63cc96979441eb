import { selectSingleRow, type SqlConnection, type SqlValue } from '../connection';

/** A SELECT whose rows have the type `Row`. `sql` may use only unnumbered placeholders. */
export interface ListQuery<Row> {
  columns: (keyof Row & string)[];
  sql: string;
  parameters: SqlValue[];
}

/** Runs several queries as one statement, because each statement is a round trip to SQLite. */
export async function selectLists<Rows>(
  connection: SqlConnection,
  queries: { [Name in keyof Rows]: ListQuery<Rows[Name]> },
): Promise<{ [Name in keyof Rows]: Rows[Name][] }> {
  const namedQueries: [string, ListQuery<Record<string, SqlValue>>][] = Object.entries(queries);
  const listArguments = namedQueries.map(([name, { columns, sql }]) => {
    const rowArguments = columns.map((column) => `'${column}', ${column}`).join(', ');
    return `'${name}', json((SELECT json_group_array(json_object(${rowArguments})) FROM (${sql})))`;
  });
  const { listsJson } = await selectSingleRow<{ listsJson: string }>(
    connection,
    `SELECT json_object(${listArguments.join(', ')}) AS listsJson`,
    namedQueries.flatMap(([, { parameters }]) => parameters),
  );
  return JSON.parse(listsJson) as { [Name in keyof Rows]: Rows[Name][] };
}
