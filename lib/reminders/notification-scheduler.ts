import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, ReminderScheduler } from '@/lib/reminders/reminder-scheduler';

const CHANNEL_ID = 'reminders';
const CHANNEL_NAME = 'Kavio';
const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android lets the user block a channel while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync();
  if (!granted) {
    // Android's `status` is "denied" even before the first prompt, so `canAskAgain` decides.
    return canAskAgain ? 'undetermined' : 'denied';
  }
  // On Android 13+ `granted` covers the runtime permission; `status` adds the app-wide switch.
  if (status === Notifications.PermissionStatus.DENIED || (await isChannelBlocked())) {
    return 'denied';
  }
  return 'granted';
}

async function cancelNotifications(ids: readonly string[]): Promise<void> {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

function hasExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

async function openExactAlarmSettings(): Promise<void> {
  try {
    await Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION);
  } catch {
    // sendIntent rejects when no activity handles the action.
    await Linking.openSettings();
  }
}

/** Creation registers the foreground handler; the Android channel is created on first use. */
export function createNotificationScheduler(): ReminderScheduler {
  let isChannelCreated = false;
  let lastTappedId: string | null = null;

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android' || isChannelCreated) {
      return;
    }
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: CHANNEL_NAME,
      importance: Notifications.AndroidImportance.HIGH,
    });
    isChannelCreated = true;
  }

  async function requestPermission(): Promise<'granted' | 'denied'> {
    // Android 13+ shows the prompt only after a channel exists.
    await ensureChannel();
    if ((await getPermission()) === 'undetermined') {
      await Notifications.requestPermissionsAsync();
    }
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  }

  /** For a past `date`, iOS rejects, and Android resolves but shows nothing. */
  async function scheduleNotification(
    date: Date,
    title: string,
    body: string,
    horseId: string,
  ): Promise<string> {
    await ensureChannel();
    return Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { horseId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }

  function addTapListener(listener: (horseId: string) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse): void {
      const { identifier, content } = response.notification.request;
      // The native module retains the last response and would return it to the next subscriber.
      Notifications.clearLastNotificationResponse();
      // The launching tap can arrive both as the retained response and as an event.
      if (identifier === lastTappedId) {
        return;
      }
      lastTappedId = identifier;
      const horseId = content.data?.horseId;
      if (typeof horseId === 'string') {
        listener(horseId);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  }

  return {
    getPermission,
    requestPermission,
    schedule: scheduleNotification,
    cancel: cancelNotifications,
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    addTapListener,
    openNotificationSettings: () => Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting() ? openExactAlarmSettings : undefined,
  };
}
