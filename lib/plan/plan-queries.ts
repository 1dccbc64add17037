import { and, between, eq, gte, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { PlanDay } from '@/db/records';
import { planDays, planItems } from '@/db/schema';
import type { DateRange, LocalDate } from '@/lib/dates/local-date';
import { listLoggedDates } from '@/lib/logs/log-queries';

/** What is planned and what is logged within a date range. */
export interface Calendar {
  planDays: PlanDay[];
  loggedDates: LocalDate[];
}

function selectPlanDays(database: Database, where?: SQL): Promise<PlanDay[]> {
  return database.query.planDays.findMany({
    where,
    orderBy: [planDays.horseId, planDays.date],
    with: { items: { columns: { planDayId: false, order: false }, orderBy: planItems.order } },
  });
}

export function listAllPlanDays(database: Database): Promise<PlanDay[]> {
  return selectPlanDays(database);
}

export function listPlanDays(
  database: Database,
  horseId: string,
  range: DateRange,
): Promise<PlanDay[]> {
  return selectPlanDays(
    database,
    and(eq(planDays.horseId, horseId), between(planDays.date, range.start, range.end)),
  );
}

export function listPlanDaysFrom(
  database: Database,
  horseId: string,
  start: LocalDate,
): Promise<PlanDay[]> {
  return selectPlanDays(database, and(eq(planDays.horseId, horseId), gte(planDays.date, start)));
}

export async function readCalendar(
  database: Database,
  horseId: string,
  range: DateRange,
): Promise<Calendar> {
  return {
    planDays: await listPlanDays(database, horseId, range),
    loggedDates: await listLoggedDates(database, horseId, range),
  };
}
