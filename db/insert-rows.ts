import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

/**
 * Inserts any number of complete rows with one statement. They are bound as a single JSON
 * parameter, which avoids SQLite's parameter limit and the cost of building one per value.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columnNames = Object.keys(getTableColumns(table));
  const rowsJson = JSON.stringify(rows.map((row) => columnNames.map((name) => row[name])));
  const selection = sql.raw(columnNames.map((_, index) => `value ->> ${index}`).join(', '));
  await database.insert(table).select(sql`SELECT ${selection} FROM json_each(${rowsJson})`);
}
