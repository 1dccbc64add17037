import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import swedishUi from '@/locales/sv/ui.json';
import {
  createDevice,
  killAndRelaunch,
  launchApp,
  listReminderTimes,
  setAppState,
  startApp,
  TODAY,
} from '@/test/support/device';
import { buildHorse, buildPlanDay, buildReminder, TWO_HORSES } from '@/test/support/records';
import {
  completeAllExercises,
  flushUpdates,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
  selectOption,
  setSwitch,
} from '@/test/support/user-actions';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const ALL_OFFSETS = [15, 30, 60, 120];
const DEFAULT_OPTIONS = {
  isPurchased: true,
  planDays: [buildPlanDay('2027-01-13')],
  reminders: [buildReminder(30)],
};

const startWithReminders = (options) => startApp({ ...DEFAULT_OPTIONS, ...options });
const listPending = (device) => device.reminders.state.getState().pending;

function buildDailySessions(horseId, dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildPlanDay(`2027-01-${11 + index}`, { horseId }),
  );
}

it("names the horse, as typed, and the session's clock time", async () => {
  const name = "O'Malley <{{time}}> $t(common.ok)";
  const device = await startWithReminders({ horses: [buildHorse({ name })] });

  expect(listPending(device)).toMatchObject([
    { title: `Groundwork with ${name}`, body: 'Your session is planned for 18:00.' },
  ]);
});

it('stores the ids of the scheduled notifications', async () => {
  const device = await startWithReminders();

  expect(JSON.parse(device.sqlite.readRows('reminders')[0].scheduled_ids)).toEqual([
    listPending(device)[0].id,
  ]);
});

it('uses 17:00 for a session without a time', async () => {
  const device = await startWithReminders({
    planDays: [buildPlanDay('2027-01-13', { time: null })],
  });

  expect(listReminderTimes(device)).toEqual(['2027-01-13 16:30']);
});

it('covers the next 14 session days', async () => {
  const device = await startWithReminders({
    now: '2027-01-11T19:00',
    planDays: buildDailySessions('birk', 20),
  });

  expect(listReminderTimes(device)).toHaveLength(14);
  expect(listReminderTimes(device).at(-1)).toBe('2027-01-25 17:30');
});

it('does not schedule a time that has passed', async () => {
  const device = await startWithReminders({
    now: `${TODAY}T17:20`,
    planDays: [buildPlanDay(TODAY)],
    reminders: ALL_OFFSETS.map((offset) => buildReminder(offset)),
  });

  expect(listReminderTimes(device)).toEqual([`${TODAY} 17:30`, `${TODAY} 17:45`]);
});

it('schedules the soonest 60 of 112 candidates', async () => {
  const device = await startWithReminders({
    now: '2027-01-10T12:00',
    horses: TWO_HORSES,
    planDays: TWO_HORSES.flatMap(({ id }) => buildDailySessions(id, 14)),
    reminders: TWO_HORSES.flatMap(({ id }) =>
      ALL_OFFSETS.map((offset) => buildReminder(offset, id)),
    ),
  });

  const times = listReminderTimes(device);
  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    '2027-01-11 16:00',
    '2027-01-18 17:00',
  ]);
  expect(listPending(device).filter(({ horseId }) => horseId === 'saga')).toHaveLength(30);
});

it('schedules again at launch when the system has lost its list', async () => {
  const device = await startWithReminders({
    planDays: [buildPlanDay('2027-01-13'), buildPlanDay('2027-01-15')],
  });
  device.reminders.state.setState({ pending: [] });

  await killAndRelaunch(device);

  expect(listReminderTimes(device)).toEqual(['2027-01-13 17:30', '2027-01-15 17:30']);
});

it('schedules once when a plan save and a return to the foreground overlap', async () => {
  const device = await startWithReminders();
  await openTab('Plan');
  await press(/^Wed 13 Jan/);
  let releaseScheduler;
  const schedulerReleased = new Promise((resolve) => (releaseScheduler = resolve));
  const { schedule } = device.reminders;
  device.reminders.schedule = (...request) => schedulerReleased.then(() => schedule(...request));

  await press('Save');
  await setAppState('active');
  releaseScheduler();
  await flushUpdates();

  expect(listReminderTimes(device)).toEqual(['2027-01-13 17:30']);
});

it('cancels a reminder that is switched off', async () => {
  const device = await startWithReminders({ reminders: [buildReminder(30), buildReminder(60)] });

  await pressInOrder('Settings', 'Reminders');
  await setSwitch('60 minutes before', false);

  expect(listReminderTimes(device)).toEqual(['2027-01-13 17:30']);
});

it('cancels the reminders of a deleted horse', async () => {
  const device = await startWithReminders();

  await pressInOrder('Profile: Birk', 'Delete horse', 'Delete');

  expect(listReminderTimes(device)).toEqual([]);
});

it('cancels the reminder of a day that is logged', async () => {
  const device = await startWithReminders({
    now: '2027-01-13T15:00',
    planDays: [buildPlanDay('2027-01-13'), buildPlanDay('2027-01-15')],
  });

  await press('Start session');
  await completeAllExercises();
  await saveLogEntry();

  expect(listReminderTimes(device)).toEqual(['2027-01-15 17:30']);
});

it('translates pending notifications when the language changes', async () => {
  const device = await startWithReminders();

  await press('Settings');
  await selectOption('Svenska');

  expect(listPending(device)).toMatchObject([
    { body: swedishUi.reminders.notificationBody.replace('{{time}}', '18:00') },
  ]);
});

it('opens Today for the horse of a tapped notification', async () => {
  const device = await startWithReminders({ horses: TWO_HORSES });
  await openTab('Logbook');

  device.reminders.emitTap('saga');
  await flushUpdates();

  expect(screen.getByLabelText('Profile: Saga')).toBeVisible();
});

describe('after travel to Helsinki', () => {
  it('follows the local clock from the next launch', async () => {
    const device = await startWithReminders();

    global.setTimeZone('Europe/Helsinki');
    await killAndRelaunch(device);

    expect(listPending(device).map(({ date }) => date.toISOString())).toEqual([
      '2027-01-13T15:30:00.000Z',
    ]);
  });

  it('reloads the running app, but not while a form is open', async () => {
    await startWithReminders();
    await press('Profile: Birk');

    global.setTimeZone('Europe/Helsinki');
    await setAppState('active');
    expect(reloadAppAsync).not.toHaveBeenCalled();
    await press('Back');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});

describe('the Reminders screen', () => {
  it('shows when the next reminder comes', async () => {
    await startWithReminders();

    await pressInOrder('Settings', 'Reminders');

    expect(screen.getByText('Wednesday 13 January, 17:30')).toBeVisible();
  });

  it('links to the exact-alarm setting', async () => {
    const device = await startWithReminders();

    await pressInOrder('Settings', 'Reminders', 'Open the alarm setting');

    expect(device.reminders.state.getState().openedSettings).toBe('exact-alarms');
  });

  it('links to the system settings when permission is denied', async () => {
    const device = await startApp({ isPurchased: true });
    device.reminders.state.setState({ promptResponse: 'denied' });
    await pressInOrder('Settings', 'Reminders');

    await setSwitch('30 minutes before', true);
    await press('Open system settings');

    expect(device.reminders.state.getState().openedSettings).toBe('notifications');
  });

  it('says when scheduling fails', async () => {
    const device = await createDevice(DEFAULT_OPTIONS);
    device.reminders.schedule = () => Promise.reject(new Error('Invalid trigger'));
    await launchApp(device);

    await pressInOrder('Settings', 'Reminders');

    expect(screen.getByText('Some reminders could not be scheduled.')).toBeVisible();
  });
});
