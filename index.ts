import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { openExpoSqlite } from '@/db/expo-sqlite-executor';
import { createDeviceFileService } from '@/lib/files/device-file-service';
import { createStorePurchaseService } from '@/lib/purchase/store/store-purchase-service';
import { createNotificationScheduler } from '@/lib/reminders/notification-scheduler';
import type { Services } from '@/lib/services';
import { expoAudioService } from '@/lib/sound/expo-audio-service';

void preventAutoHideAsync();

const services: Services = {
  openDatabase: openExpoSqlite,
  purchases: createStorePurchaseService(),
  reminders: createNotificationScheduler(),
  audio: expoAudioService,
  files: createDeviceFileService(),
};

registerRootComponent(() => createElement(AppRoot, { services }));
