import type { SqlExecutor } from '@/db/sql-executor';

import type { FileService } from './files/file-service';
import type { PurchaseService } from './purchase/purchase-service';
import type { ReminderScheduler } from './reminders/reminder-scheduler';
import type { AudioService } from './sound/audio-service';

/** What an entry point passes to the app's root. */
export interface Services {
  openDatabase: () => Promise<SqlExecutor>;
  purchases: PurchaseService;
  reminders: ReminderScheduler;
  audio: AudioService;
  files: FileService;
}
