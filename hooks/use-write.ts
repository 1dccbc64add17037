import type { Database } from '@/db/database';

import { useRuntime } from './use-runtime';
import { useTask } from './use-task';

/** Like `useTask`, for a database write: on success, screens and reminders are refreshed. */
export function useWrite(): (write: (database: Database) => Promise<unknown>) => Promise<boolean> {
  const { database, refreshData } = useRuntime();
  const runTask = useTask();
  return (write) =>
    runTask(async () => {
      await write(database);
      await refreshData();
    });
}
