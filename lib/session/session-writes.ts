import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';

import type { Database } from '@/db/database';
import type { UnfinishedSession } from '@/db/records';
import { unfinishedSessions } from '@/db/schema';
import { runAuthorizedWrite } from '@/lib/access/access-queries';
import type { AccessRequest } from '@/lib/access/access-rules';

import type { SessionOutline } from './session-outline';
import { createSteps } from './session-rules';

export function toAccessRequest(horseId: string, outline: SessionOutline): AccessRequest {
  return {
    horseId,
    feature: outline.source === 'plan' ? 'plan' : undefined,
    programSessionId: outline.programSessionId,
    exerciseIds: outline.items.map((item) => item.exerciseId),
  };
}

/** Replaces the horse's unfinished session, if it has one. */
export function startSession(
  database: Database,
  horseId: string,
  outline: SessionOutline,
): Promise<UnfinishedSession> {
  const session: UnfinishedSession = {
    id: nanoid(),
    horseId,
    source: outline.source,
    programSessionId: outline.programSessionId,
    steps: createSteps(outline.items),
    stepIndex: 0,
    startedAt: Date.now(),
    elapsedMs: 0,
    lastActiveAt: Date.now(),
    isAwaitingLog: false,
    logDraft: null,
  };
  return runAuthorizedWrite(database, toAccessRequest(horseId, outline), async (transaction) => {
    await transaction.delete(unfinishedSessions).where(eq(unfinishedSessions.horseId, horseId));
    await transaction.insert(unfinishedSessions).values(session);
    return session;
  });
}

/** Does nothing once the session is logged or discarded, so a late write cannot recreate it. */
export async function updateUnfinishedSession(
  database: Database,
  session: UnfinishedSession,
): Promise<void> {
  await database
    .update(unfinishedSessions)
    .set(session)
    .where(eq(unfinishedSessions.id, session.id));
}

export async function deleteUnfinishedSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.delete(unfinishedSessions).where(eq(unfinishedSessions.id, sessionId));
}
