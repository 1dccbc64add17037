import { initializeDatabase } from '@/db/database';
import { restoreRecords } from '@/lib/transfer/restore-backup';
import { createNodeSqlite } from '@/test/stand-ins/node-sqlite';
import { NO_ENTITLEMENT } from '@/lib/purchase/entitlement-rules';
import { saveEntitlement } from '@/lib/purchase/entitlement-writes';

import { buildBackup } from './records';

/** A migrated SQLite database. By default it has one horse and no purchase. */
export async function createTestDatabase({ isPurchased = false, ...records } = {}) {
  const sqlite = createNodeSqlite();
  const database = await initializeDatabase(sqlite.execute);
  await restoreRecords(database, buildBackup(records), () => {});
  if (isPurchased) {
    await saveEntitlement(database, {
      ...NO_ENTITLEMENT,
      fullUnlocked: true,
      verifiedAt: Date.now(),
    });
  }
  return { sqlite, database };
}
