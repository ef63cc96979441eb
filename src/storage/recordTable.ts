import type { SqlConnection, SqlValue } from './connection';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type ColumnEncoding = 'plain' | 'boolean' | 'json';

interface TableDefinition<Item> {
  name: string;
  /** The primary key's columns, comma-separated. */
  primaryKey: string;
  /** One column for each field of the record, under the field's name. */
  columns: Record<keyof Item & string, ColumnEncoding>;
  /** Columns that are computed from the record on every write and never read back. */
  derivedColumns?: Record<string, (item: Item) => SqlValue>;
}

/** The operations that export, restore and erase need from every table. */
export interface BulkOperations<Item> {
  listAll(): Promise<Item[]>;
  insertMany(items: readonly Item[]): Promise<void>;
  deleteAll(): Promise<void>;
}

/** Keeps a multi-row INSERT below SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_INSERT = 250;

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (encoding === 'boolean') return value ? 1 : 0;
  if (encoding === 'json') return JSON.stringify(value);
  return value as SqlValue;
}

function decodeValue(value: unknown, encoding: ColumnEncoding): unknown {
  if (encoding === 'boolean') return value === 1;
  if (encoding === 'json') return JSON.parse(value as string);
  return value;
}

/**
 * Maps one record type to one table. Every `clause` is a constant of the calling module;
 * values are always bound through `parameters`.
 */
export function createRecordTable<Item>(
  connection: SqlConnection,
  { name, primaryKey, columns, derivedColumns = {} }: TableDefinition<Item>,
) {
  const fields = Object.keys(columns) as (keyof Item & string)[];
  const writtenColumns = [...fields, ...Object.keys(derivedColumns)];
  const insertPrefix = `INSERT INTO ${name} (${writtenColumns.join(', ')}) VALUES`;
  const rowPlaceholder = `(${writtenColumns.map(() => '?').join(', ')})`;

  function encodeRow(item: Item): SqlValue[] {
    return [
      ...fields.map((field) => encodeValue(item[field], columns[field])),
      ...Object.values(derivedColumns).map((deriveValue) => deriveValue(item)),
    ];
  }

  function decodeRow(row: Record<string, unknown>): Item {
    const entries = fields.map((field) => [field, decodeValue(row[field], columns[field])]);
    return Object.fromEntries(entries) as Item;
  }

  async function selectMany(clause: string, parameters: SqlValue[] = []): Promise<Item[]> {
    const sql = `SELECT ${fields.join(', ')} FROM ${name} ${clause}`;
    const rows = await connection.getAllAsync<Record<string, unknown>>(sql, parameters);
    return rows.map(decodeRow);
  }

  async function selectOne(clause: string, parameters: SqlValue[] = []): Promise<Item | null> {
    const [item] = await selectMany(`${clause} LIMIT 1`, parameters);
    return item ?? null;
  }

  async function upsertOne(item: Item): Promise<void> {
    const assignments = writtenColumns.map((column) => `${column} = excluded.${column}`);
    await connection.runAsync(
      `${insertPrefix} ${rowPlaceholder}
       ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(', ')}`,
      encodeRow(item),
    );
  }

  async function insertMany(items: readonly Item[]): Promise<void> {
    for (let offset = 0; offset < items.length; offset += ROWS_PER_INSERT) {
      const batch = items.slice(offset, offset + ROWS_PER_INSERT);
      const placeholders = batch.map(() => rowPlaceholder).join(', ');
      await connection.runAsync(`${insertPrefix} ${placeholders}`, batch.flatMap(encodeRow));
    }
  }

  async function deleteMany(clause: string, parameters: SqlValue[] = []): Promise<void> {
    await connection.runAsync(`DELETE FROM ${name} ${clause}`, parameters);
  }

  const bulkOperations: BulkOperations<Item> = {
    listAll: () => selectMany(''),
    insertMany,
    deleteAll: () => deleteMany(''),
  };

  return { selectMany, selectOne, upsertOne, deleteMany, bulkOperations };
}
