import { and, eq, inArray } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';

import type { Database } from '@/db/database';
import { insertRows } from '@/db/insert-rows';
import type { PlanDay } from '@/db/records';
import { planDays, planItems } from '@/db/schema';
import { runAuthorizedWrite } from '@/lib/access/access-queries';
import type { LocalDate } from '@/lib/dates/local-date';

import type { PlanDayContent } from './plan-rules';

export async function insertPlanDays(
  transaction: Database,
  days: readonly PlanDay[],
): Promise<void> {
  await insertRows(transaction, planDays, days);
  await insertRows(
    transaction,
    planItems,
    days.flatMap((day) => day.items.map((item, order) => ({ ...item, planDayId: day.id, order }))),
  );
}

/** Empties `clearedDates`, then writes `days` over whatever is planned on their dates. */
export function savePlanDays(
  database: Database,
  horseId: string,
  days: readonly PlanDayContent[],
  clearedDates: readonly LocalDate[] = [],
): Promise<void> {
  const dates = [...clearedDates, ...days.map((day) => day.date)];
  return runAuthorizedWrite(database, { feature: 'plan', horseId }, async (transaction) => {
    await transaction
      .delete(planDays)
      .where(and(eq(planDays.horseId, horseId), inArray(planDays.date, dates)));
    await insertPlanDays(
      transaction,
      days.map((day) => ({ ...day, id: nanoid(), horseId })),
    );
  });
}
