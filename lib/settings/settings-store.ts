import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { storedSettingsSchema, type Settings } from './settings-schema';

export const SETTINGS_STORAGE_KEY = 'kavio.settings';
const SETTINGS_FORMAT_VERSION = 1;

interface SettingsState {
  /** Only the values that have been set. The others come from DEFAULT_SETTINGS. */
  stored: Partial<Settings>;
  /** Updates `stored` once the write has succeeded, and rejects otherwise. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function readStoredSettings(): Promise<Partial<Settings>> {
  try {
    const json = await AsyncStorage.getItem(SETTINGS_STORAGE_KEY);
    return storedSettingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    console.warn(`Storage key ${SETTINGS_STORAGE_KEY} is unreadable; using defaults`, error);
    return {};
  }
}

export async function loadSettingsStore(): Promise<SettingsStore> {
  const initialSettings = await readStoredSettings();
  const mutex = new Mutex();
  return createStore<SettingsState>((setState, getState) => ({
    stored: initialSettings,
    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const stored = { ...getState().stored, ...changes };
        const json = JSON.stringify({ version: SETTINGS_FORMAT_VERSION, ...stored });
        await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, json);
        setState({ stored });
      }),
  }));
}
