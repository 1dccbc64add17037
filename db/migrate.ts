import generated from '@/drizzle/migrations';

import type { SqlExecutor } from './sql-executor';

/** `PRAGMA user_version` holds the number of these that have been applied. */
export const MIGRATIONS: readonly string[] = Object.values(generated.migrations);

export class NewerDatabaseError extends Error {}

export class MigrationError extends Error {}

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateDatabase(
  execute: SqlExecutor,
  migrations: readonly string[],
): Promise<void> {
  const [[userVersion]] = await execute('PRAGMA user_version', []);
  const version = Number(userVersion);
  if (version === migrations.length) return;
  if (version > migrations.length) {
    throw new NewerDatabaseError(`user_version ${version} exceeds ${migrations.length}`);
  }

  const statements = migrations
    .slice(version)
    .flatMap((migration) => migration.split('--> statement-breakpoint'));
  try {
    await execute('BEGIN', []);
    for (const statement of statements) await execute(statement, []);
    await execute(`PRAGMA user_version = ${migrations.length}`, []);
    await execute('COMMIT', []);
  } catch (cause) {
    // ROLLBACK rejects when SQLite has already rolled back, as it does on a full disk.
    await execute('ROLLBACK', []).catch(() => undefined);
    throw new MigrationError(`Migration from user_version ${version} failed`, { cause });
  }
}
