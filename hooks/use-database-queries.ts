import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '@/db/database';
import type { Horse, SessionLog, UnfinishedSession } from '@/db/records';
import type { DateRange, LocalDate } from '@/lib/dates/local-date';
import {
  findLog,
  getNextCursor,
  listLoggedProgramSessionIds,
  listLogPage,
  listLogsInRange,
  type LogCursor,
} from '@/lib/logs/log-queries';
import { readCalendar, type Calendar } from '@/lib/plan/plan-queries';
import { readHorseSchedule } from '@/lib/reminders/reminder-queries';
import type { HorseSchedule } from '@/lib/reminders/reminder-rules';
import { findUnfinishedSession } from '@/lib/session/session-queries';

import { useRuntime } from './use-runtime';

const LOG_PAGE_SIZE = 20;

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

export function useHorseScheduleQuery(
  horse: Horse,
  today: LocalDate,
): UseQueryResult<HorseSchedule> {
  return useDatabaseQuery(['horseSchedule', horse.id, today], (database) =>
    readHorseSchedule(database, horse, today),
  );
}

export function useUnfinishedSessionQuery(
  horseId: string,
): UseQueryResult<UnfinishedSession | null> {
  return useDatabaseQuery(['unfinishedSession', horseId], (database) =>
    findUnfinishedSession(database, horseId),
  );
}

/** Returns a function that updates the cached session, unless it was logged or discarded. */
export function useUnfinishedSessionCache(): (session: UnfinishedSession) => void {
  const { queryClient } = useRuntime();
  return (session) => {
    queryClient.setQueryData<UnfinishedSession | null>(
      ['database', 'unfinishedSession', session.horseId],
      (cached) => (cached?.id === session.id ? session : cached),
    );
  };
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
