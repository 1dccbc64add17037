import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import type { i18n as I18n } from 'i18next';

import { FONT_FAMILIES } from '@/constants/theme';
import { initializeDatabase, type Database } from '@/db/database';
import { readOwnership, type Ownership } from '@/lib/access/access-queries';
import { createI18n } from '@/lib/i18n/i18n';
import { createRuntime, type Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services';
import { loadSettingsStore } from '@/lib/settings/settings-store';

export type StartupResult =
  | { status: 'ready'; i18n: I18n; runtime: Runtime; ownership: Ownership }
  | { status: 'failed'; i18n: I18n; error: unknown };

async function openData(services: Services): Promise<{ database: Database; ownership: Ownership }> {
  const execute = await services.openDatabase();
  const database = await initializeDatabase(execute);
  return { database, ownership: await readOwnership(database) };
}

function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semiBold]: Inter_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
}

/** Loads the database, the fonts and the settings concurrently. Only the database is essential. */
export async function startApp(services: Services): Promise<StartupResult> {
  const loading = Promise.allSettled([openData(services), loadFonts()]);
  const settingsStore = await loadSettingsStore();
  const i18n = createI18n(settingsStore);

  const [data] = await loading;
  if (data.status === 'rejected') {
    console.warn('Opening the database failed', data.reason);
    return { status: 'failed', i18n, error: data.reason };
  }
  const { database, ownership } = data.value;
  return {
    status: 'ready',
    i18n,
    ownership,
    runtime: createRuntime(services, database, settingsStore, i18n),
  };
}
