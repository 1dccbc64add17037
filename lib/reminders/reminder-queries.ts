import { and, eq, gte, notExists } from 'drizzle-orm';

import type { Database } from '@/db/database';
import type { Horse, Reminder } from '@/db/records';
import { planDays, reminders, sessionLogs } from '@/db/schema';
import type { LocalDate } from '@/lib/dates/local-date';

import { MAX_SESSION_DAY_COUNT, type HorseSchedule } from './reminder-rules';

/** Omits `scheduledIds`, which are valid only on this device. */
export function listAllReminders(database: Database): Promise<Omit<Reminder, 'scheduledIds'>[]> {
  return database.query.reminders.findMany({
    columns: { scheduledIds: false },
    orderBy: [reminders.horseId, reminders.offsetMin],
  });
}

export function listEnabledReminders(
  database: Database,
  horseId: string,
): Promise<HorseSchedule['enabledReminders']> {
  return database
    .select({ id: reminders.id, offsetMin: reminders.offsetMin })
    .from(reminders)
    .where(and(eq(reminders.horseId, horseId), eq(reminders.enabled, true)));
}

export async function readHorseSchedule(
  database: Database,
  horse: Pick<Horse, 'id' | 'name'>,
  today: LocalDate,
): Promise<HorseSchedule> {
  const enabledReminders = await listEnabledReminders(database, horse.id);

  const logsOfDay = database
    .select({ localDate: sessionLogs.localDate })
    .from(sessionLogs)
    .where(and(eq(sessionLogs.horseId, horse.id), eq(sessionLogs.localDate, planDays.date)));
  const sessionDays = await database
    .select({ date: planDays.date, time: planDays.time })
    .from(planDays)
    .where(
      and(
        eq(planDays.horseId, horse.id),
        gte(planDays.date, today),
        eq(planDays.type, 'session'),
        notExists(logsOfDay),
      ),
    )
    .orderBy(planDays.date)
    // One extra row, because today's session may already be over.
    .limit(MAX_SESSION_DAY_COUNT + 1);

  return { horse, enabledReminders, sessionDays };
}
