import type { Database } from '@/db/database';
import type { Horse } from '@/db/records';
import { horses } from '@/db/schema';

/** Oldest first. */
export function listHorses(database: Database): Promise<Horse[]> {
  return database.select().from(horses).orderBy(horses.createdAt, horses.id);
}
