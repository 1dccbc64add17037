import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';

import type { SqlExecutor } from './sql-executor';

export async function openExpoSqlite(): Promise<SqlExecutor> {
  const connection = await openDatabaseAsync('kavio.db');
  return async (sql, parameters) => {
    const statement = await connection.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(parameters as SQLiteBindValue[]);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement rejects too, which would replace the original error.
      await statement.finalizeAsync().catch(() => undefined);
    }
  };
}
