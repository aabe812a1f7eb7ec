import type { SqlConnection, SqlValue } from '@/types/storage';

/** Inserts `row`, whose keys are column names. Values are bound as parameters; booleans are stored as 0 or 1. */
export async function insertRow(
  connection: SqlConnection,
  table: string,
  row: Record<string, SqlValue | boolean>,
  conflictClause = '',
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')}) ${conflictClause}`,
    Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}
