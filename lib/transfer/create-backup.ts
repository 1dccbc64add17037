import type { Database } from '@/db/database';
import { toLocalDate } from '@/lib/dates/local-date';
import type { OutgoingFile } from '@/lib/files/file-service';
import { listHorses } from '@/lib/horses/horse-queries';
import { listAllPlanDays } from '@/lib/plan/plan-queries';
import { listAllReminders } from '@/lib/reminders/reminder-queries';
import type { Settings } from '@/lib/settings/settings-schema';

import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup-schema';
import { readAllLogs, type ProgressListener } from './read-all-logs';

/** Reads in one transaction, so the file is a consistent snapshot. */
export function createBackup(
  database: Database,
  settings: Partial<Settings>,
  onProgress: ProgressListener,
): Promise<OutgoingFile> {
  return database.transaction(async (transaction) => {
    const horses = await listHorses(transaction);
    const backup: Backup = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: Date.now(),
      settings,
      horses,
      reminders: await listAllReminders(transaction),
      planDays: await listAllPlanDays(transaction),
      logs: await readAllLogs(transaction, horses, onProgress),
    };
    return {
      name: `kavio-backup-${toLocalDate(backup.createdAt)}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(backup),
    };
  });
}
