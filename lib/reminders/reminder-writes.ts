import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';

import type { ReminderOffset } from '@/db/column-types';
import type { Database } from '@/db/database';
import { reminders } from '@/db/schema';
import { runAuthorizedWrite } from '@/lib/access/access-queries';

export function setReminderEnabled(
  database: Database,
  horseId: string,
  offsetMin: ReminderOffset,
  enabled: boolean,
): Promise<void> {
  return runAuthorizedWrite(database, { feature: 'reminders', horseId }, async (transaction) => {
    await transaction
      .insert(reminders)
      .values({ id: nanoid(), horseId, offsetMin, enabled, scheduledIds: [] })
      .onConflictDoUpdate({ target: [reminders.horseId, reminders.offsetMin], set: { enabled } });
  });
}

/** Reminders that are not in `idsByReminderId` get an empty list. */
export function saveScheduledIds(
  database: Database,
  idsByReminderId: ReadonlyMap<string, string[]>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.update(reminders).set({ scheduledIds: [] });
    for (const [reminderId, scheduledIds] of idsByReminderId) {
      await transaction.update(reminders).set({ scheduledIds }).where(eq(reminders.id, reminderId));
    }
  });
}
