import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { insertRows } from '@/db/insert-rows';
import type { SessionLog } from '@/db/records';
import { logItems, sessionLogs } from '@/db/schema';
import { runAuthorizedWrite } from '@/lib/access/access-queries';
import { deleteUnfinishedSession } from '@/lib/session/session-writes';

export async function insertLogs(
  transaction: Database,
  logs: readonly SessionLog[],
): Promise<void> {
  await insertRows(transaction, sessionLogs, logs);
  await insertRows(
    transaction,
    logItems,
    logs.flatMap((log) => log.items.map((item, order) => ({ ...item, logId: log.id, order }))),
  );
}

/**
 * Creates or replaces `log`. The unfinished session with the same id is deleted in the same
 * transaction, so a session is logged exactly once.
 */
export function saveLog(database: Database, log: SessionLog): Promise<void> {
  return runAuthorizedWrite(database, { horseId: log.horseId }, async (transaction) => {
    await transaction.delete(sessionLogs).where(eq(sessionLogs.id, log.id));
    await insertLogs(transaction, [log]);
    await deleteUnfinishedSession(transaction, log.id);
  });
}

export function deleteLog(database: Database, log: SessionLog): Promise<void> {
  return runAuthorizedWrite(database, { horseId: log.horseId }, async (transaction) => {
    await transaction.delete(sessionLogs).where(eq(sessionLogs.id, log.id));
  });
}
