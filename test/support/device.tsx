import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler } from 'react-native';

import { AppRoot } from '@/app/app-root';
import { SETTINGS_STORAGE_KEY } from '@/lib/settings/settings-store';
import { createFakeAudioService } from '@/test/stand-ins/fake-audio-service';
import { createFakeFileService } from '@/test/stand-ins/fake-file-service';
import { createFakePurchaseService } from '@/test/stand-ins/fake-purchase-service';
import { createFakeReminderScheduler } from '@/test/stand-ins/fake-reminder-scheduler';

import { createTestDatabase } from './database';
import { buildPlanDay } from './records';
import { flushUpdates, press } from './user-actions';

/** A Tuesday, in ISO week 2. */
export const TODAY = '2027-01-12';

const appStateListeners = new Set();
const backButtonListeners = new Set();

function captureListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  global.setTimeZone('Europe/Stockholm');
  captureListeners(AppState, appStateListeners);
  captureListeners(BackHandler, backButtonListeners);
  // The app logs each handled failure as a warning. An error is never expected.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  expect(console.error.mock.calls).toEqual([]);
});

/** Creates the storage and services of one install. By default it has one horse and no purchase. */
export async function createDevice({
  now = `${TODAY}T12:00`,
  isPurchased = false,
  settings = { disclaimerAcceptedAt: 1 },
  locales = [{ languageCode: 'en', decimalSeparator: '.' }],
  ...records
} = {}) {
  jest.setSystemTime(new Date(now));
  getLocales.mockReturnValue(locales);
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));

  const { sqlite } = await createTestDatabase({ isPurchased, ...records });
  const device = {
    sqlite,
    purchases: createFakePurchaseService(),
    reminders: createFakeReminderScheduler(),
    audio: createFakeAudioService(),
    files: createFakeFileService(),
    processId: 0,
  };
  if (isPurchased) device.purchases.switches.setState({ purchase: 'owned' });
  if (records.reminders) device.reminders.state.setState({ permission: 'granted' });
  return device;
}

export async function launchApp(device) {
  const { processId } = device;
  // The statements of a killed process never run, so no cleanup code can save anything.
  const execute = (sql, parameters) =>
    device.processId === processId ? device.sqlite.execute(sql, parameters) : new Promise(() => {});
  render(<AppRoot services={{ ...device, openDatabase: async () => execute }} />);
  await flushUpdates();
}

export async function startApp(options) {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}

export function startFreshInstall(options) {
  return startApp({ horses: [], settings: {}, ...options });
}

/** Opens the runner with exactly `items`, by planning them for today. */
export async function startPlannedSession(items, options) {
  const device = await startApp({
    isPurchased: true,
    planDays: [buildPlanDay(TODAY, { items })],
    ...options,
  });
  await press('Start session');
  return device;
}

export async function killAndRelaunch(device, { downtimeMs = 0 } = {}) {
  device.processId += 1;
  screen.unmount();
  const { connection } = device.sqlite;
  // SQLite discards an uncommitted transaction when the file is next opened.
  if (connection.inTransaction) connection.exec('ROLLBACK');
  jest.setSystemTime(Date.now() + downtimeMs);
  await launchApp(device);
}

export async function setAppState(state) {
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await flushUpdates();
}

export async function pressSystemBack() {
  act(() => void [...backButtonListeners].reverse().some((listener) => listener()));
  await flushUpdates();
}

/** Changes the store's switches and reports it, as the store does for a transaction update. */
export async function updateStore(device, switches) {
  device.purchases.switches.setState(switches);
  device.purchases.emitTransactionUpdate();
  await flushUpdates();
}

/** Local trigger times of the pending notifications, such as '2027-01-13 17:30'. */
export function listReminderTimes(device) {
  return device.reminders.state
    .getState()
    .pending.map(({ date }) => date.toLocaleString('sv').slice(0, 16));
}
