import { eq } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';

import type { Database } from '@/db/database';
import type { Horse } from '@/db/records';
import { horses } from '@/db/schema';
import { assertAllowed, readOwnership, runAuthorizedWrite } from '@/lib/access/access-queries';

import type { HorseProfile } from './horse-form';
import { listHorses } from './horse-queries';

export type HorseChanges = Partial<Omit<Horse, 'id' | 'createdAt' | 'isActive'>>;

async function setActiveHorse(transaction: Database, horseId: string): Promise<void> {
  await transaction.update(horses).set({ isActive: false });
  await transaction.update(horses).set({ isActive: true }).where(eq(horses.id, horseId));
}

/** Creates and selects a horse. Resolves to its id. */
export function createHorse(database: Database, profile: HorseProfile): Promise<string> {
  return database.transaction(async (transaction) => {
    const ownership = await readOwnership(transaction);
    const newestHorse = ownership.horses.at(-1);
    if (newestHorse) assertAllowed(ownership, { feature: 'moreHorses' });

    const id = nanoid();
    await transaction.insert(horses).values({
      ...profile,
      id,
      // Stays increasing if the clock was set back, because the oldest horse is the free one.
      createdAt: Math.max(Date.now(), (newestHorse?.createdAt ?? 0) + 1),
      isActive: false,
      warmUpFirst: false,
      excludedExerciseIds: [],
    });
    await setActiveHorse(transaction, id);
    return id;
  });
}

export function updateHorse(
  database: Database,
  horseId: string,
  changes: HorseChanges,
): Promise<void> {
  return runAuthorizedWrite(database, { horseId }, async (transaction) => {
    await transaction.update(horses).set(changes).where(eq(horses.id, horseId));
  });
}

/** Ignores an unknown `horseId`, which a delivered notification can still carry. */
export function selectHorse(database: Database, horseId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const allHorses = await listHorses(transaction);
    if (allHorses.some((horse) => horse.id === horseId)) await setActiveHorse(transaction, horseId);
  });
}

/** Also deletes the horse's plans, logs, reminders and unfinished session, by cascade. */
export function deleteHorse(database: Database, horseId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.delete(horses).where(eq(horses.id, horseId));
    const remainingHorses = await listHorses(transaction);
    if (remainingHorses.length > 0 && !remainingHorses.some((horse) => horse.isActive)) {
      await setActiveHorse(transaction, remainingHorses[0].id);
    }
  });
}
