import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase, MIGRATIONS } from './migrate';
import * as schema from './schema';
import type { SqlExecutor } from './sql-executor';

/** A connection, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult, typeof schema>;

function createDrizzleClient(execute: SqlExecutor): Database {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await execute(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    { schema },
  );
}

/**
 * Migrates the connection and returns a client that runs one statement or transaction at a time.
 * A transaction callback must use its own argument: using the outer client there deadlocks.
 */
export async function initializeDatabase(execute: SqlExecutor): Promise<Database> {
  await migrateDatabase(execute, MIGRATIONS);
  // Enabled after migrating, because rebuilding a table would otherwise cascade to its children.
  await execute('PRAGMA foreign_keys = ON', []);

  const mutex = new Mutex();
  const unlockedClient = createDrizzleClient(execute);
  const client = createDrizzleClient((sql, parameters) =>
    mutex.runExclusive(() => execute(sql, parameters)),
  );
  client.transaction = (callback) => mutex.runExclusive(() => unlockedClient.transaction(callback));
  return client;
}
