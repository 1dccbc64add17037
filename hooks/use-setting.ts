import { useStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/settings-schema';

import { useRuntime } from './use-runtime';
import { useTask } from './use-task';

export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => Promise<boolean>] {
  const { settingsStore } = useRuntime();
  const runTask = useTask();
  const value = useStore(settingsStore, (state) => state.stored[key] ?? DEFAULT_SETTINGS[key]);

  function setValue(newValue: Settings[Key]): Promise<boolean> {
    return runTask(() => settingsStore.getState().updateSettings({ [key]: newValue }));
  }

  return [value, setValue];
}
