import { openDatabaseAsync, type SQLiteBindValue, type SQLiteStatement } from 'expo-sqlite';

import type { SqlExecutor } from './sql-executor';

/** Calls must not overlap, because prepared statements are reused. The app has a few dozen. */
export async function openExpoSqlite(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync('kavio.db');
  const statementsBySql = new Map<string, SQLiteStatement>();

  return async (sql, parameters) => {
    const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
      return await result.getAllAsync();
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing a failed statement rejects too, which would replace the original error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
}
