import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';

import { createFeedbackStore, type FeedbackState } from './feedback/feedback-store';
import { createEntitlementSync, type EntitlementSync } from './purchase/entitlement-sync';
import { createReminderSync, type ReminderSync } from './reminders/reminder-sync';
import type { Services } from './services';
import type { SettingsStore } from './settings/settings-store';

/** Reminders are rebuilt after the screen has updated, or after this delay at the latest. */
const MAX_REBUILD_DELAY_MS = 500;

/** The objects that live as long as the app runs. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  feedbackStore: StoreApi<FeedbackState>;
  reminderSync: ReminderSync;
  syncEntitlement: EntitlementSync;
  /** Call after a write. Resolves when mounted screens have current data. */
  refreshData: () => Promise<void>;
}

function createQueryClient(): QueryClient {
  // The default scheduler is a timeout, which delays every result by a frame.
  notifyManager.setScheduler(queueMicrotask);
  return new QueryClient({
    defaultOptions: {
      // Queries read the local database, which changes only through this app's writes.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
}

export function createRuntime(
  services: Services,
  database: Database,
  settingsStore: SettingsStore,
  i18n: I18n,
): Runtime {
  const queryClient = createQueryClient();
  const reminderSync = createReminderSync(database, services.reminders, i18n);

  async function refreshData(): Promise<void> {
    // A form takes its initial values from the first result, so no outdated one may stay cached.
    queryClient.removeQueries({ queryKey: ['database'], type: 'inactive' });
    await queryClient.invalidateQueries({ queryKey: ['database'] });
    requestIdleCallback(reminderSync.rebuildSchedule, { timeout: MAX_REBUILD_DELAY_MS });
  }

  return {
    services,
    database,
    queryClient,
    settingsStore,
    feedbackStore: createFeedbackStore(),
    reminderSync,
    syncEntitlement: createEntitlementSync(database, services.purchases, refreshData),
    refreshData,
  };
}
