import AsyncStorage from '@react-native-async-storage/async-storage';

import { initializeDatabase } from '@/db/database';
import { entitlements, horses } from '@/db/schema';
import { loadSettingsStore, SETTINGS_STORAGE_KEY } from '@/lib/settings/settings-store';
import { restoreRecords, restoreSettings } from '@/lib/transfer/restore-backup';

import { createDemoBackup } from './demo-data';
import { devServices } from './dev-services';

/** Adds two horses with a history and a plan, and marks the full version as bought. */
export async function loadDemoData(): Promise<void> {
  const database = await initializeDatabase(await devServices.openDatabase());
  const backup = createDemoBackup({ horseCount: 2, logCount: 70, seed: 1, now: Date.now() });
  await restoreRecords(database, backup, () => {});
  await restoreSettings(await loadSettingsStore(), backup);
  devServices.purchases.switches.setState({ purchase: 'owned', isSignedIn: true });
  devServices.reminders.state.setState({ permission: 'granted' });
}

/** Simulates a reinstall: the store account keeps its purchase for Restore to find. */
export async function wipeInstall(): Promise<void> {
  const database = await initializeDatabase(await devServices.openDatabase());
  await database.delete(horses);
  await database.delete(entitlements);
  await AsyncStorage.removeItem(SETTINGS_STORAGE_KEY);
  devServices.purchases.switches.setState({ isSignedIn: false });
  devServices.reminders.state.setState({ pending: [], permission: 'undetermined' });
}
