import { useState } from 'react';

import type { UnfinishedSession } from '@/db/records';
import { useUnfinishedSessionCache } from '@/hooks/use-database-queries';
import { useRuntime } from '@/hooks/use-runtime';
import { updateUnfinishedSession } from '@/lib/session/session-writes';

export interface SessionAutosave {
  saveSession: (session: UnfinishedSession) => void;
  hasFailed: boolean;
}

/** Each save writes the whole session, so a successful one makes up for earlier failures. */
export function useSessionAutosave(): SessionAutosave {
  const { database } = useRuntime();
  const cache = useUnfinishedSessionCache();
  const [hasFailed, setHasFailed] = useState(false);

  async function saveSession(session: UnfinishedSession): Promise<void> {
    cache.updateSession(session);
    try {
      await updateUnfinishedSession(database, session);
      setHasFailed(false);
    } catch (error) {
      console.warn(`Autosave of session ${session.id} failed`, error);
      setHasFailed(true);
    }
  }

  return { saveSession, hasFailed };
}
