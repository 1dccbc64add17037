import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { StoreApi } from 'zustand/vanilla';

import { openExpoSqlite } from '@/db/expo-sqlite-executor';
import { createDeviceFileService } from '@/lib/files/device-file-service';
import type { Services } from '@/lib/services';
import { expoAudioService } from '@/lib/sound/expo-audio-service';
import { browserFileService } from '@/test/stand-ins/browser-file-service';
import { createFakePurchaseService } from '@/test/stand-ins/fake-purchase-service';
import { createFakeReminderScheduler } from '@/test/stand-ins/fake-reminder-scheduler';

/** A real store and a real notification centre outlive the app's process, so their stand-ins do. */
async function persistStore<State>(
  storageKey: string,
  store: StoreApi<State>,
  keys: (keyof State & string)[],
): Promise<void> {
  store.setState(JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '{}'));
  store.subscribe((state) => AsyncStorage.setItem(storageKey, JSON.stringify(state, keys)));
}

const purchases = createFakePurchaseService();
const reminders = createFakeReminderScheduler();

const standInsLoaded = Promise.all([
  persistStore('dev.store', purchases.switches, [
    'price',
    'connection',
    'buyOutcome',
    'purchase',
    'isSignedIn',
  ]),
  persistStore('dev.notifications', reminders.state, ['permission']),
]);

export const devServices = {
  async openDatabase() {
    const [execute] = await Promise.all([openExpoSqlite(), standInsLoaded]);
    return execute;
  },
  purchases,
  reminders,
  audio: expoAudioService,
  files: Platform.OS === 'web' ? browserFileService : createDeviceFileService(),
} satisfies Services;
