import { and, between, desc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { SessionLog } from '@/db/records';
import { logItems, sessionLogs } from '@/db/schema';
import type { DateRange, LocalDate } from '@/lib/dates/local-date';

/** The last entry of the previous page. */
export type LogCursor = Pick<SessionLog, 'date' | 'id'>;

const WITH_ITEMS = {
  items: { columns: { logId: false, order: false }, orderBy: logItems.order },
} as const;

function isInRange(horseId: string, range: DateRange): SQL | undefined {
  return and(
    eq(sessionLogs.horseId, horseId),
    between(sessionLogs.localDate, range.start, range.end),
  );
}

/** Newest first. Keyset pagination keeps the cost of a page independent of the logbook's size. */
export function listLogPage(
  database: Database,
  horseId: string,
  pageSize: number,
  cursor: LogCursor | null,
): Promise<SessionLog[]> {
  const isAfterCursor = cursor
    ? sql`(${sessionLogs.date}, ${sessionLogs.id}) < (${cursor.date}, ${cursor.id})`
    : undefined;
  return database.query.sessionLogs.findMany({
    where: and(eq(sessionLogs.horseId, horseId), isAfterCursor),
    orderBy: [desc(sessionLogs.date), desc(sessionLogs.id)],
    limit: pageSize,
    with: WITH_ITEMS,
  });
}

/** Returns the cursor of the page after `page`, or `null` if `page` is the last. */
export function getNextCursor(page: readonly SessionLog[], pageSize: number): LogCursor | null {
  if (page.length < pageSize) return null;
  const { date, id } = page[page.length - 1];
  return { date, id };
}

export function listLogsInRange(
  database: Database,
  horseId: string,
  range: DateRange,
): Promise<SessionLog[]> {
  return database.query.sessionLogs.findMany({
    where: isInRange(horseId, range),
    with: WITH_ITEMS,
  });
}

export async function findLog(database: Database, logId: string): Promise<SessionLog | null> {
  const log = await database.query.sessionLogs.findFirst({
    where: eq(sessionLogs.id, logId),
    with: WITH_ITEMS,
  });
  return log ?? null;
}

export async function listLoggedDates(
  database: Database,
  horseId: string,
  range: DateRange,
): Promise<LocalDate[]> {
  const rows = await database
    .selectDistinct({ localDate: sessionLogs.localDate })
    .from(sessionLogs)
    .where(isInRange(horseId, range));
  return rows.map((row) => row.localDate);
}

export async function listLoggedProgramSessionIds(
  database: Database,
  horseId: string,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ id: sessionLogs.programSessionId })
    .from(sessionLogs)
    .where(and(eq(sessionLogs.horseId, horseId), isNotNull(sessionLogs.programSessionId)));
  return rows.flatMap((row) => row.id ?? []);
}

/** Counts the logs of one horse, or of all horses when `horseId` is omitted. */
export async function countLogs(database: Database, horseId?: string): Promise<number> {
  return database.$count(sessionLogs, horseId ? eq(sessionLogs.horseId, horseId) : undefined);
}
