import { screen } from '@testing-library/react-native';

import {
  createDevice,
  killAndRelaunch,
  launchApp,
  listReminderTimes,
  startApp,
  updateStore,
} from '@/test/support/device';
import { listUnlockedExercises } from '@/test/support/library';
import { buildLog, buildPlanDay, buildReminder, TWO_HORSES } from '@/test/support/records';
import {
  listLogRows,
  openTab,
  press,
  pressInOrder,
  selectOption,
} from '@/test/support/user-actions';

const HOUR_MS = 3_600_000;

async function countUnlockedExercises() {
  await openTab('Library');
  return listUnlockedExercises().length;
}

it('keeps a purchase of 400 days ago while offline and after one empty response', async () => {
  const device = await startApp({ isPurchased: true });

  device.purchases.switches.setState({ vendor: 'play', connection: 'offline' });
  await killAndRelaunch(device, { downtimeMs: 400 * 24 * HOUR_MS });
  expect(await countUnlockedExercises()).toBe(28);

  await updateStore(device, { connection: 'online', isSignedIn: false });
  expect(await countUnlockedExercises()).toBe(28);
});

it('starts from the stored entitlement when the store never responds', async () => {
  const device = await createDevice({ isPurchased: true });
  device.purchases.currentEntitlement = () => new Promise(() => {});

  await launchApp(device);

  expect(await countUnlockedExercises()).toBe(28);
});

describe('a purchase that Google Play stops listing', () => {
  let device;

  beforeEach(async () => {
    device = await startApp({ isPurchased: true });
    await updateStore(device, { vendor: 'play', isSignedIn: false });
  });

  it('stays unlocked for less than 72 hours', async () => {
    await killAndRelaunch(device, { downtimeMs: 72 * HOUR_MS - 1 });
    expect(await countUnlockedExercises()).toBe(28);
  });

  it('locks after 72 hours and says why', async () => {
    await killAndRelaunch(device, { downtimeMs: 72 * HOUR_MS });
    expect(screen.getByText(/has not listed your purchase for three days/)).toBeVisible();
    expect(await countUnlockedExercises()).toBe(12);
  });

  it('can be restored from the explanation', async () => {
    await killAndRelaunch(device, { downtimeMs: 72 * HOUR_MS });
    await press('Restore purchase');
    expect(await countUnlockedExercises()).toBe(28);
  });

  it('gets a new 72 hours once it is listed again', async () => {
    await updateStore(device, { isSignedIn: true });
    device.purchases.switches.setState({ isSignedIn: false });
    await killAndRelaunch(device, { downtimeMs: 100 * HOUR_MS });
    expect(await countUnlockedExercises()).toBe(28);
  });
});

describe('after a refund', () => {
  let device;
  let tablesBefore;

  beforeEach(async () => {
    device = await startApp({
      isPurchased: true,
      horses: TWO_HORSES,
      logs: [buildLog('2027-01-11T18:00', { horseId: 'saga' })],
      planDays: [buildPlanDay('2027-01-13')],
      reminders: [buildReminder(30)],
    });
    tablesBefore = device.sqlite.readAllTables();
    await updateStore(device, { purchase: 'refunded' });
  });

  async function selectSecondHorse() {
    await press('Settings');
    await selectOption('Saga');
    await press('Back');
  }

  it('explains the lock until the user closes the notice', async () => {
    expect(screen.getByText(/refunded or withdrawn/)).toBeVisible();
    await press('Close');
    await killAndRelaunch(device);
    expect(screen.queryByText(/refunded or withdrawn/)).toBeNull();
  });

  it('keeps all data', () => {
    const { horses, session_logs, plan_days } = tablesBefore;
    expect(device.sqlite.readAllTables()).toMatchObject({
      horses,
      session_logs,
      plan_days,
      reminders: [{ enabled: 1 }],
    });
  });

  it('cancels the reminders', () => {
    expect(listReminderTimes(device)).toEqual([]);
  });

  it('removes the horse switcher', () => {
    expect(screen.queryByRole('radio', { name: 'Saga' })).toBeNull();
  });

  it('does not offer a session for the second horse', async () => {
    await selectSecondHorse();
    expect(screen.getByText('This horse is read-only')).toBeVisible();
    expect(screen.queryByText('Start session')).toBeNull();
  });

  it("shows the second horse's log without Save or Delete", async () => {
    await selectSecondHorse();
    await openTab('Logbook');
    await press(listLogRows()[0]);
    expect(screen.getByLabelText('Notes')).toBeDisabled();
    expect(screen.queryByText(/^(Save|Delete entry)$/)).toBeNull();
  });

  it('makes the second horse the free one when the first is deleted', async () => {
    await pressInOrder('Profile: Birk', 'Delete horse', 'Delete');
    expect(screen.getByText('Start session')).toBeVisible();
  });
});
