import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { readOwnership } from '@/lib/access/access-queries';
import { isAllowed } from '@/lib/access/access-rules';
import { toLocalDate } from '@/lib/dates/local-date';

import { readHorseSchedule } from './reminder-queries';
import {
  computeNotifications,
  type HorseSchedule,
  type ReminderNotification,
} from './reminder-rules';
import type { NotificationPermission, ReminderScheduler } from './reminder-scheduler';
import { saveScheduledIds } from './reminder-writes';

/** The outcome of the latest rebuild. */
export interface ReminderStatus {
  /** `null` before the first rebuild. */
  permission: NotificationPermission | null;
  hasFailed: boolean;
  /** The next one of each horse, even if it is too far ahead to be scheduled yet. */
  nextNotifications: ReminderNotification[];
}

export interface ReminderSync {
  statusStore: StoreApi<ReminderStatus>;
  /** Replaces all pending notifications. Never rejects: `statusStore` reports a failure. */
  rebuildSchedule: () => Promise<void>;
  /** Shows the system's prompt unless permission is already granted, and then rebuilds. */
  requestPermission: () => Promise<void>;
}

async function readSchedules(database: Database): Promise<HorseSchedule[]> {
  const ownership = await readOwnership(database);
  if (!isAllowed(ownership, { feature: 'reminders' })) return [];
  const today = toLocalDate(Date.now());
  return Promise.all(ownership.horses.map((horse) => readHorseSchedule(database, horse, today)));
}

/** Rebuilds run one at a time, so that overlapping requests cannot schedule duplicates. */
export function createReminderSync(
  database: Database,
  scheduler: ReminderScheduler,
  i18n: I18n,
): ReminderSync {
  const statusStore = createStore<ReminderStatus>(() => ({
    permission: null,
    hasFailed: false,
    nextNotifications: [],
  }));
  const mutex = new Mutex();

  function reportFailure(error: unknown): void {
    console.warn('Reminder scheduling failed', error);
    statusStore.setState({ hasFailed: true });
  }

  async function replaceNotifications(): Promise<void> {
    const permission = await scheduler.getPermission();
    const schedules = permission === 'granted' ? await readSchedules(database) : [];
    const now = Date.now();
    const notifications = computeNotifications(schedules, now);
    const nextNotifications = schedules.flatMap((schedule) =>
      computeNotifications([schedule], now).slice(0, 1),
    );
    statusStore.setState({ permission, nextNotifications, hasFailed: false });
    await scheduler.cancelAll();

    const idsByReminderId = new Map<string, string[]>();
    for (const { reminderId, horse, sessionTime, triggerAt } of notifications) {
      const title = i18n.t('reminders.notificationTitle', { name: horse.name });
      const body = i18n.t('reminders.notificationBody', { time: sessionTime });
      try {
        const id = await scheduler.schedule(new Date(triggerAt), title, body, horse.id);
        idsByReminderId.set(reminderId, [...(idsByReminderId.get(reminderId) ?? []), id]);
      } catch (error) {
        reportFailure(error);
      }
    }
    await saveScheduledIds(database, idsByReminderId);
  }

  function rebuildSchedule(): Promise<void> {
    return mutex.runExclusive(replaceNotifications).catch(reportFailure);
  }

  async function requestPermission(): Promise<void> {
    if (statusStore.getState().permission === 'granted') return;
    await scheduler.requestPermission().catch(reportFailure);
    await rebuildSchedule();
  }

  return { statusStore, rebuildSchedule, requestPermission };
}
