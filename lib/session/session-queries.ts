import { eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { UnfinishedSession } from '@/db/records';
import { unfinishedSessions } from '@/db/schema';

export async function findUnfinishedSession(
  database: Database,
  horseId: string,
): Promise<UnfinishedSession | null> {
  const sessions = await database
    .select()
    .from(unfinishedSessions)
    .where(eq(unfinishedSessions.horseId, horseId));
  return sessions.at(0) ?? null;
}
