import type { SqlConnection, SqlValue } from '@/types/storage';

import { StorageError } from './storageError';

export type SqlRow = Record<string, SqlValue>;

/** How the records of one type are read from a table. */
export interface RecordSource<Item> {
  table: string;
  /** A SELECT list that aliases each column to its field name. */
  columns: string;
  parseRow(row: SqlRow): Item;
}

/** Runs `SELECT <columns> FROM <table> <clauses>`. */
export async function selectRecords<Item>(
  connection: SqlConnection,
  source: RecordSource<Item>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const sql = `SELECT ${source.columns} FROM ${source.table} ${clauses}`;
  const rows = await connection.getAllAsync<SqlRow>(sql, parameters);
  return rows.map(source.parseRow);
}

/** The first record that `selectRecords` returns, or null. */
export async function selectRecord<Item>(
  connection: SqlConnection,
  source: RecordSource<Item>,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Item | null> {
  const [record] = await selectRecords(connection, source, `${clauses} LIMIT 1`, parameters);
  return record ?? null;
}

/** Returns a `parseRow` that converts the fields whose type SQLite lacks. The schema guarantees the other types. */
export function createRowParser<Item>(
  options: { booleanFields?: (keyof Item & string)[]; jsonFields?: (keyof Item & string)[] } = {},
): (row: SqlRow) => Item {
  const { booleanFields = [], jsonFields = [] } = options;
  return (row) => {
    const record: Record<string, unknown> = { ...row };
    for (const field of booleanFields) record[field] = row[field] === 1;
    for (const field of jsonFields) record[field] = parseJsonField(field, row[field]);
    return record as Item;
  };
}

function parseJsonField(field: string, value: SqlValue): unknown {
  try {
    return JSON.parse(String(value));
  } catch (error) {
    throw new StorageError('corrupt', `stored field "${field}" is not valid JSON`, { cause: error });
  }
}
