import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, ReminderScheduler } from '@/lib/reminders/reminder-scheduler';

interface PendingNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
  horseId: string;
}

interface SchedulerState {
  pending: PendingNotification[];
  permission: NotificationPermission;
  /** What the user answers when the permission prompt is shown. */
  promptResponse: 'granted' | 'denied';
  openedSettings: 'notifications' | 'exact-alarms' | null;
}

export interface FakeReminderScheduler extends ReminderScheduler {
  state: StoreApi<SchedulerState>;
  emitTap(horseId: string): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const state = createStore<SchedulerState>(() => ({
    pending: [],
    permission: 'undetermined',
    promptResponse: 'granted',
    openedSettings: null,
  }));
  const tapListeners = new Set<(horseId: string) => void>();
  let scheduledCount = 0;

  return {
    state,
    getPermission: async () => state.getState().permission,
    async requestPermission() {
      const { permission, promptResponse } = state.getState();
      const response = permission === 'undetermined' ? promptResponse : permission;
      state.setState({ permission: response });
      return response;
    },
    async schedule(date, title, body, horseId) {
      scheduledCount += 1;
      const id = `notification-${scheduledCount}`;
      state.setState(({ pending }) => ({
        pending: [...pending, { id, date, title, body, horseId }],
      }));
      return id;
    },
    async cancel(ids) {
      state.setState(({ pending }) => ({ pending: pending.filter(({ id }) => !ids.includes(id)) }));
    },
    cancelAll: async () => state.setState({ pending: [] }),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    emitTap(horseId) {
      for (const listener of tapListeners) listener(horseId);
    },
    openNotificationSettings: async () => state.setState({ openedSettings: 'notifications' }),
    openExactAlarmSettings: async () => state.setState({ openedSettings: 'exact-alarms' }),
  };
}
