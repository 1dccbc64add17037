import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/lib/files/file-service';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
  getPlanDayKey,
  getReminderKey,
  RECORD_KINDS,
  type Backup,
} from './backup-schema';

type RejectionReason =
  | 'tooLarge'
  | 'empty'
  | 'truncated'
  | 'csv'
  | 'otherFormat'
  | 'newerVersion'
  | 'encoding'
  | 'invalidValue'
  | 'unreadable';

export class BackupRejectedError extends Error {
  /** `path` locates an invalid value, for example "logs.3.mood". */
  constructor(
    readonly reason: RejectionReason,
    readonly path = '',
  ) {
    super(`Backup rejected: reason=${reason} path=${path}`);
  }
}

/** A line that starts with the date and time columns of the CSV export. */
const CSV_ROW_START = /^"?\d{4}-\d{2}-\d{2}"?[,;]"?\d{2}:\d{2}/m;

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupRejectedError('encoding');
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw new BackupRejectedError('empty');
  try {
    return JSON.parse(text);
  } catch {
    if (text.startsWith('{') || text.includes(BACKUP_FORMAT))
      throw new BackupRejectedError('truncated');
    throw new BackupRejectedError(CSV_ROW_START.test(text) ? 'csv' : 'otherFormat');
  }
}

function assertUniqueKeys(kind: string, keys: readonly string[]): void {
  const seenKeys = new Set<string>();
  keys.forEach((key, index) => {
    if (seenKeys.has(key)) throw new BackupRejectedError('invalidValue', `${kind}.${index}`);
    seenKeys.add(key);
  });
}

function assertConsistentRecords(backup: Backup): void {
  for (const kind of RECORD_KINDS)
    assertUniqueKeys(
      kind,
      backup[kind].map((record) => record.id),
    );
  assertUniqueKeys('planDays', backup.planDays.map(getPlanDayKey));
  assertUniqueKeys('reminders', backup.reminders.map(getReminderKey));

  const horseIds = new Set(backup.horses.map((horse) => horse.id));
  for (const kind of ['logs', 'planDays', 'reminders'] as const) {
    const index = backup[kind].findIndex((record) => !horseIds.has(record.horseId));
    if (index >= 0) throw new BackupRejectedError('invalidValue', `${kind}.${index}.horseId`);
  }
}

/** Reads and validates a backup file. Rejects with BackupRejectedError if it cannot be restored. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > LIMITS.maxBackupMegabytes * 1_000_000)
    throw new BackupRejectedError('tooLarge');
  const bytes = await file.readBytes().catch(() => {
    throw new BackupRejectedError('unreadable');
  });
  const json = parseJson(decodeUtf8(bytes).trim());

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) throw new BackupRejectedError('otherFormat');
  if (header.data.version > BACKUP_VERSION) throw new BackupRejectedError('newerVersion');

  const result = backupSchema.safeParse(json);
  if (!result.success)
    throw new BackupRejectedError('invalidValue', result.error.issues[0].path.join('.'));
  assertConsistentRecords(result.data);
  return result.data;
}
