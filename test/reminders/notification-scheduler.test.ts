import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createNotificationScheduler } from '@/lib/reminders/notification-scheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const { GRANTED, DENIED, UNDETERMINED } = Notifications.PermissionStatus;
const REMINDER_DATE = new Date('2027-01-13T16:30:00Z');

function setPlatform(os: 'android' | 'ios', version: number | string): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function setPermission(
  status: Notifications.PermissionStatus,
  { canAskAgain = true, granted = status === GRANTED } = {},
): void {
  notifications.getPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain,
    expires: 'never',
  });
}

function setPromptResult(status: Notifications.PermissionStatus): void {
  notifications.requestPermissionsAsync.mockImplementation(() => {
    setPermission(status);
    return Notifications.getPermissionsAsync();
  });
}

function scheduleReminder(scheduler = createNotificationScheduler()): Promise<string> {
  return scheduler.schedule(REMINDER_DATE, 'Birk', 'Session at 18:00', 'horse-1');
}

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('android', 34);
});

describe('creation', () => {
  it('shows notifications in the foreground with a banner and a sound', async () => {
    createNotificationScheduler();

    const [handler] = notifications.setNotificationHandler.mock.calls[0];
    const behavior = await handler?.handleNotification({} as Notifications.Notification);
    expect(behavior).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  it('does not create the channel', () => {
    createNotificationScheduler();

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('getPermission', () => {
  it.each([
    ['a granted permission', GRANTED, {}, 'granted'],
    ['iOS before the first prompt', UNDETERMINED, {}, 'undetermined'],
    ['Android before the first prompt', DENIED, { canAskAgain: true }, 'undetermined'],
    ['a permanent denial', DENIED, { canAskAgain: false }, 'denied'],
    ['disabled notifications with a granted permission', DENIED, { granted: true }, 'denied'],
  ])('interprets %s', async (_description, status, flags, expectedPermission) => {
    setPermission(status, flags);

    await expect(createNotificationScheduler().getPermission()).resolves.toBe(expectedPermission);
  });

  it('returns denied when the user has blocked the channel', async () => {
    setPermission(GRANTED);
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    await expect(createNotificationScheduler().getPermission()).resolves.toBe('denied');
  });

  it('does not show the prompt', async () => {
    setPermission(UNDETERMINED);

    await createNotificationScheduler().getPermission();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  beforeEach(() => setPermission(UNDETERMINED));

  it.each([GRANTED, DENIED])('returns the prompt result %s', async (status) => {
    setPromptResult(status);

    await expect(createNotificationScheduler().requestPermission()).resolves.toBe(status);
  });

  it('creates the channel before it shows the prompt', async () => {
    await createNotificationScheduler().requestPermission();

    const [channelCallIndex] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  it('does not show the prompt after a permanent denial', async () => {
    setPermission(DENIED, { canAskAgain: false });

    await expect(createNotificationScheduler().requestPermission()).resolves.toBe('denied');
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('schedule', () => {
  it('uses a date trigger on the channel and attaches the horse id', async () => {
    await scheduleReminder();

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: {
        title: 'Birk',
        body: 'Session at 18:00',
        sound: true,
        data: { horseId: 'horse-1' },
      },
      trigger: { type: 'date', date: REMINDER_DATE, channelId: 'reminders' },
    });
  });

  it('returns the notification id', async () => {
    notifications.scheduleNotificationAsync.mockResolvedValue('notification-1');

    await expect(scheduleReminder()).resolves.toBe('notification-1');
  });

  it('creates the channel once for several reminders', async () => {
    const scheduler = createNotificationScheduler();

    await scheduleReminder(scheduler);
    await scheduleReminder(scheduler);

    expect(notifications.setNotificationChannelAsync.mock.calls).toEqual([
      ['reminders', { name: 'Kavio', importance: Notifications.AndroidImportance.HIGH }],
    ]);
  });

  it('retries channel creation after a failure', async () => {
    const scheduler = createNotificationScheduler();
    notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error('channel failed'));

    await expect(scheduleReminder(scheduler)).rejects.toThrow('channel failed');
    await scheduleReminder(scheduler);

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(2);
  });

  it('creates no channel on iOS', async () => {
    setPlatform('ios', '18.0');

    await scheduleReminder();

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('cancellation', () => {
  it('cancels each given id', async () => {
    await createNotificationScheduler().cancel(['a', 'b']);

    expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['a'], ['b']]);
  });

  it('cancels all scheduled notifications', async () => {
    await createNotificationScheduler().cancelAll();

    expect(notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('addTapListener', () => {
  const listener = jest.fn();
  const nativeListeners = new Set<(response: Notifications.NotificationResponse) => void>();

  /** Like the native module, retains the response and then emits it. */
  function tapNotification(identifier: string, data: Record<string, unknown>): void {
    const response = {
      notification: { request: { identifier, content: { data } } },
    } as Notifications.NotificationResponse;
    notifications.getLastNotificationResponse.mockReturnValue(response);
    nativeListeners.forEach((nativeListener) => nativeListener(response));
  }

  beforeEach(() => {
    nativeListeners.clear();
    notifications.addNotificationResponseReceivedListener.mockImplementation((nativeListener) => {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    });
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      notifications.getLastNotificationResponse.mockReturnValue(null);
    });
  });

  it('reports the horse id of each tap', () => {
    createNotificationScheduler().addTapListener(listener);

    tapNotification('a', { horseId: 'horse-1' });
    tapNotification('b', { horseId: 'horse-1' });

    expect(listener.mock.calls).toEqual([['horse-1'], ['horse-1']]);
  });

  it('reports the tap that launched the app', () => {
    tapNotification('a', { horseId: 'horse-1' });

    createNotificationScheduler().addTapListener(listener);

    expect(listener.mock.calls).toEqual([['horse-1']]);
  });

  it('reports the launching tap once when it also arrives as an event', () => {
    tapNotification('a', { horseId: 'horse-1' });
    createNotificationScheduler().addTapListener(listener);

    tapNotification('a', { horseId: 'horse-1' });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not replay a delivered tap to a later subscriber', () => {
    createNotificationScheduler().addTapListener(jest.fn());
    tapNotification('a', { horseId: 'horse-1' });

    createNotificationScheduler().addTapListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification without a horse id', () => {
    createNotificationScheduler().addTapListener(listener);

    tapNotification('a', {});

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after it is unsubscribed', () => {
    const unsubscribe = createNotificationScheduler().addTapListener(listener);

    unsubscribe();
    tapNotification('a', { horseId: 'horse-1' });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('system settings', () => {
  beforeEach(() => {
    jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  });

  it("opens the app's settings for notifications", async () => {
    await createNotificationScheduler().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact alarm settings on Android 12', async () => {
    setPlatform('android', 31);

    await createNotificationScheduler().openExactAlarmSettings?.();

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it("falls back to the app's settings when the intent fails", async () => {
    jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

    await createNotificationScheduler().openExactAlarmSettings?.();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['android', 30],
    ['ios', '31.0'],
  ] as const)('offers no exact alarm settings on %s %s', (os, version) => {
    setPlatform(os, version);

    expect(createNotificationScheduler().openExactAlarmSettings).toBeUndefined();
  });
});
