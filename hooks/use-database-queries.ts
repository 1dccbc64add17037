import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { SessionLog, UnfinishedSession } from '@/db/records';
import type { DateRange } from '@/lib/dates/local-date';
import {
  findLog,
  getNextCursor,
  listLoggedProgramSessionIds,
  listLogPage,
  listLogsInRange,
  type LogCursor,
} from '@/lib/logs/log-queries';
import { readCalendar, type Calendar } from '@/lib/plan/plan-queries';
import { listEnabledReminders } from '@/lib/reminders/reminder-queries';
import type { HorseSchedule } from '@/lib/reminders/reminder-rules';
import { findUnfinishedSession } from '@/lib/session/session-queries';

import { useRuntime } from './use-runtime';

const LOG_PAGE_SIZE = 20;
const SESSION_KEY = 'unfinishedSession';

// Every key starts with 'database', which is what `refreshData` invalidates after a write.

function useDatabaseQuery<Data>(
  key: readonly unknown[],
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntime();
  return useQuery({ queryKey: ['database', ...key], queryFn: () => read(database) });
}

export function useCalendarQuery(horseId: string, range: DateRange): UseQueryResult<Calendar> {
  return useDatabaseQuery(['calendar', horseId, range], (database) =>
    readCalendar(database, horseId, range),
  );
}

export function useLogQuery(logId: string): UseQueryResult<SessionLog | null> {
  return useDatabaseQuery(['log', logId], (database) => findLog(database, logId));
}

export function useLogRangeQuery(horseId: string, range: DateRange): UseQueryResult<SessionLog[]> {
  return useDatabaseQuery(['logRange', horseId, range], (database) =>
    listLogsInRange(database, horseId, range),
  );
}

export function useLoggedProgramSessionsQuery(horseId: string): UseQueryResult<string[]> {
  return useDatabaseQuery(['loggedProgramSessions', horseId], (database) =>
    listLoggedProgramSessionIds(database, horseId),
  );
}

export function useEnabledRemindersQuery(
  horseId: string,
): UseQueryResult<HorseSchedule['enabledReminders']> {
  return useDatabaseQuery(['enabledReminders', horseId], (database) =>
    listEnabledReminders(database, horseId),
  );
}

export function useUnfinishedSessionQuery(
  horseId: string,
): UseQueryResult<UnfinishedSession | null> {
  return useDatabaseQuery([SESSION_KEY, horseId], (database) =>
    findUnfinishedSession(database, horseId),
  );
}

interface SessionCache {
  /** Ignores a session that was logged or discarded in the meantime. */
  updateSession: (session: UnfinishedSession) => void;
  replaceSession: (session: UnfinishedSession) => void;
}

/** A write to an unfinished session affects no other query, so it updates the cache directly. */
export function useUnfinishedSessionCache(): SessionCache {
  const { queryClient } = useRuntime();
  const getKey = (session: UnfinishedSession): string[] => [
    'database',
    SESSION_KEY,
    session.horseId,
  ];

  function replaceSession(session: UnfinishedSession): void {
    queryClient.setQueryData(getKey(session), session);
  }

  function updateSession(session: UnfinishedSession): void {
    const cached = queryClient.getQueryData<UnfinishedSession | null>(getKey(session));
    if (cached?.id === session.id) replaceSession(session);
  }

  return { updateSession, replaceSession };
}

export function useLogbookQuery(horseId: string): UseInfiniteQueryResult<SessionLog[]> {
  const { database } = useRuntime();
  return useInfiniteQuery({
    queryKey: ['database', 'logbook', horseId],
    queryFn: ({ pageParam }) => listLogPage(database, horseId, LOG_PAGE_SIZE, pageParam),
    initialPageParam: null as LogCursor | null,
    getNextPageParam: (lastPage) => getNextCursor(lastPage, LOG_PAGE_SIZE),
    select: (data) => data.pages.flat(),
  });
}
