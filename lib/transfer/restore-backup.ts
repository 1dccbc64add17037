import type { Database } from '@/db/database';
import { insertRows } from '@/db/insert-rows';
import type { Horse } from '@/db/records';
import { horses, planDays, reminders, sessionLogs } from '@/db/schema';
import { readOwnership } from '@/lib/access/access-queries';
import { isAllowed } from '@/lib/access/access-rules';
import { listHorses } from '@/lib/horses/horse-queries';
import { insertLogs } from '@/lib/logs/log-writes';
import { insertPlanDays } from '@/lib/plan/plan-writes';
import { listAllReminders } from '@/lib/reminders/reminder-queries';
import type { SettingsStore } from '@/lib/settings/settings-store';

import { getPlanDayKey, getReminderKey, type Backup, type BackupRecords } from './backup-schema';
import { BATCH_SIZE, type ProgressListener } from './read-all-logs';

export interface RestorePreview {
  additions: BackupRecords;
  /** Without the full version: the one horse that is editable if the restore leaves several. */
  freeHorse: Horse | null;
  /** The horse that is editable now and would become read-only. */
  displacedHorse: Horse | null;
}

/** Omits each record that has the id or the unique key of an existing one. */
function omitExisting<Key extends { id: string }, Item extends Key>(
  records: readonly Item[],
  existing: readonly Key[],
  getUniqueKey: (record: Key) => string = (record) => record.id,
): Item[] {
  const existingIds = new Set(existing.map((record) => record.id));
  const existingKeys = new Set(existing.map(getUniqueKey));
  return records.filter(
    (record) => !existingIds.has(record.id) && !existingKeys.has(getUniqueKey(record)),
  );
}

async function findAdditions(database: Database, backup: BackupRecords): Promise<BackupRecords> {
  const existingLogs = await database.select({ id: sessionLogs.id }).from(sessionLogs);
  const existingDays = await database
    .select({ id: planDays.id, horseId: planDays.horseId, date: planDays.date })
    .from(planDays);
  return {
    horses: omitExisting(backup.horses, await listHorses(database)),
    logs: omitExisting(backup.logs, existingLogs),
    planDays: omitExisting(backup.planDays, existingDays, getPlanDayKey),
    reminders: omitExisting(backup.reminders, await listAllReminders(database), getReminderKey),
  };
}

export async function previewRestore(
  database: Database,
  backup: BackupRecords,
): Promise<RestorePreview> {
  const ownership = await readOwnership(database);
  const additions = await findAdditions(database, backup);
  const allHorses = [...ownership.horses, ...additions.horses];
  const addsExtraHorse = additions.horses.length > 0 && allHorses.length > 1;
  if (!addsExtraHorse || isAllowed(ownership, { feature: 'moreHorses' })) {
    return { additions, freeHorse: null, displacedHorse: null };
  }
  const [freeHorse] = allHorses.sort(
    (first, second) => first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1),
  );
  const currentFreeHorse = ownership.horses.at(0) ?? null;
  return {
    additions,
    freeHorse,
    displacedHorse: currentFreeHorse === freeHorse ? null : currentFreeHorse,
  };
}

export function hasAdditions({ additions }: RestorePreview): boolean {
  return Object.values(additions).some((records) => records.length > 0);
}

/** The device's selected horse stays selected. An empty device takes the backup's selection. */
async function insertHorses(transaction: Database, newHorses: readonly Horse[]): Promise<void> {
  const isDeviceEmpty = (await listHorses(transaction)).length === 0;
  const selectedHorse = newHorses.find((horse) => horse.isActive) ?? newHorses.at(0);
  await insertRows(
    transaction,
    horses,
    newHorses.map((horse) => ({ ...horse, isActive: isDeviceEmpty && horse === selectedHorse })),
  );
}

/** Adds the records that the device lacks, in one transaction. Existing records never change. */
export function restoreRecords(
  database: Database,
  backup: BackupRecords,
  onProgress: ProgressListener,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const additions = await findAdditions(transaction, backup);
    await insertHorses(transaction, additions.horses);
    await insertPlanDays(transaction, additions.planDays);
    await insertRows(
      transaction,
      reminders,
      additions.reminders.map((reminder) => ({ ...reminder, scheduledIds: [] })),
    );
    for (let index = 0; index < additions.logs.length; index += BATCH_SIZE) {
      onProgress(index / additions.logs.length);
      await insertLogs(transaction, additions.logs.slice(index, index + BATCH_SIZE));
    }
  });
}

/** Applies the backup's settings that have never been set on this device. Never rejects. */
export async function restoreSettings(settingsStore: SettingsStore, backup: Backup): Promise<void> {
  const { stored, updateSettings } = settingsStore.getState();
  // The records are already committed, so a failure here must not report the restore as failed.
  await updateSettings({ ...backup.settings, lastBackupAt: backup.createdAt, ...stored }).catch(
    (error) => console.warn('Restoring settings failed', error),
  );
}
