import type { Database } from '@/db/database';
import type { Horse, SessionLog } from '@/db/records';
import { countLogs, getNextCursor, listLogPage, type LogCursor } from '@/lib/logs/log-queries';

/** Records per statement. The screen can redraw between two batches. */
export const BATCH_SIZE = 500;

/** Receives the completed share of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Reads the logs of `horses`, oldest first. */
export async function readAllLogs(
  database: Database,
  horses: readonly Horse[],
  onProgress: ProgressListener,
): Promise<SessionLog[]> {
  const totalCount = await countLogs(database);
  const logs: SessionLog[] = [];
  for (const horse of horses) {
    let cursor: LogCursor | null = null;
    do {
      const page = await listLogPage(database, horse.id, BATCH_SIZE, cursor);
      logs.push(...page);
      onProgress(logs.length / Math.max(1, totalCount));
      cursor = getNextCursor(page, BATCH_SIZE);
    } while (cursor);
  }
  return logs.sort((first, second) => first.date - second.date);
}
