export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export interface ReminderScheduler {
  /** Reads the permission without showing a prompt. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Resolves to the notification's id. `horseId` is passed back to the tap listener. */
  schedule(date: Date, title: string, body: string, horseId: string): Promise<string>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (horseId: string) => void): () => void;
  openNotificationSettings(): Promise<void>;
  /** Present only on systems that delay notifications unless exact alarms are allowed. */
  openExactAlarmSettings?: () => Promise<void>;
}
