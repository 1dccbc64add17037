import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import {
  createDevice,
  launchApp,
  listReminderTimes,
  startApp,
  startFreshInstall,
  TODAY,
} from './support/device';
import { listLockedExercises, listUnlockedExercises } from './support/library';
import { buildHorse, buildLog, buildPlanDay } from './support/records';
import {
  advanceSeconds,
  completeAllExercises,
  completeOnboarding,
  enterText,
  listLogRows,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
  setSwitch,
} from './support/user-actions';

test('1. Free exercise limit', async () => {
  await startFreshInstall();

  await completeOnboarding('Birk');
  await openTab('Library');

  expect(listUnlockedExercises()).toHaveLength(12);
  expect(listLockedExercises()).toHaveLength(16);
});

test('2. Free horse limit', async () => {
  const device = await startApp();

  await press('Add horse');

  expect(screen.getByText('Unlock all of Kavio')).toBeVisible();
  expect(device.sqlite.readRows('horses')).toHaveLength(1);
});

test('3. Hold timer', async () => {
  await startApp();

  await pressInOrder('Start session', 'Start');
  await advanceSeconds(29.9);
  expect(screen.getByText('2/3')).toBeVisible();
  await advanceSeconds(0.1);

  expect(screen.getByText('3/3')).toBeVisible();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

test('4. Session to log', async () => {
  await startApp({ logs: [buildLog('2027-01-11T18:00')] });
  await press('Start session');
  await advanceSeconds(600);
  await completeAllExercises();

  await saveLogEntry(4);

  expect(listLogRows()).toEqual([
    'Mood 4 of 5: Relaxed. Tue, 12 Jan 2027. 12:00 · 10 min. ' +
      'Head lowering ×3, Chin to knees ×4, Chin to girth ×6, Belly lift ×4, Walk over poles ×6',
    expect.stringContaining('11 Jan 2027'),
  ]);
});

test('5. Program completion count', async () => {
  await startApp();

  for (let runCount = 0; runCount < 2; runCount += 1) {
    await openTab('Programs');
    await press(/^First stretches/);
    await completeAllExercises();
    await saveLogEntry();
  }
  expect(listLogRows()).toHaveLength(2);
  await openTab('Programs');

  expect(screen.getByText('1 / 12 sessions done')).toBeVisible();
});

test('6. Locked program week', async () => {
  await startApp();

  await openTab('Programs');
  await press('Week 2, locked');

  expect(screen.getByText('Unlock all of Kavio')).toBeVisible();
});

describe('7. Purchase unlock', () => {
  beforeEach(async () => {
    await startApp();
    await pressInOrder('Settings', 'Unlock the full version', 'Buy for €14.99', 'Back');
  });

  it('unlocks 28 exercises', async () => {
    await openTab('Library');
    expect(listUnlockedExercises()).toHaveLength(28);
  });

  it('unlocks Plan', async () => {
    await openTab('Plan');
    expect(screen.getByText('Copy to next week')).toBeVisible();
  });

  it('unlocks Progress', async () => {
    await openTab('Logbook');
    await press('Progress');
    expect(screen.getByText('The last 4 weeks')).toBeVisible();
  });

  it('unlocks Reminders', async () => {
    await pressInOrder('Settings', 'Reminders');
    expect(screen.getAllByRole('switch')).toHaveLength(4);
  });

  it('allows a second horse', async () => {
    await press('Add horse');
    await enterText('Name', 'Saga');
    await press('Save');
    expect(screen.getByRole('radio', { name: 'Saga' })).toBeChecked();
  });
});

test('8. Restore purchase', async () => {
  const device = await createDevice({ horses: [], settings: {} });
  device.purchases.switches.setState({ purchase: 'owned', isSignedIn: false });
  await launchApp(device);
  await completeOnboarding();

  await pressInOrder('Settings', 'Restore purchase', 'Back');
  await openTab('Library');

  expect(listUnlockedExercises()).toHaveLength(28);
});

test('9. Reminder scheduling', async () => {
  const device = await startApp({
    isPurchased: true,
    planDays: [buildPlanDay(TODAY, { time: '18:00' })],
  });

  await pressInOrder('Settings', 'Reminders');
  await setSwitch('30 minutes before', true);

  expect(listReminderTimes(device)).toEqual([`${TODAY} 17:30`]);
});

test('10. Offline use', async () => {
  const device = await createDevice();
  device.purchases.switches.setState({ connection: 'offline' });
  await launchApp(device);

  await press('Start session');
  await completeAllExercises();
  await saveLogEntry();
  expect(listLogRows()).toHaveLength(1);

  await openTab('Plan');
  expect(screen.getByText('Store unavailable, try later.')).toBeVisible();
});

test('11. Health flag banner', async () => {
  await startApp({ horses: [buildHorse({ healthFlag: true })] });

  await press('Start session');

  expect(screen.getByText('Exercise 1 of 5')).toBeVisible();
  expect(screen.getByText('Check with your vet before starting.')).toBeVisible();
});

test('12. Horse delete', async () => {
  const logs = ['09', '10', '11'].map((day) => buildLog(`2027-01-${day}T18:00`));
  const device = await startApp({ logs });

  await pressInOrder('Profile: Birk', 'Delete horse');
  expect(screen.getByText(/also deletes 3 logbook entries/)).toBeVisible();
  await press('Delete');

  expect(screen.getByText('Your horse')).toBeVisible();
  expect(device.sqlite.readAllTables()).toMatchObject({
    horses: [],
    session_logs: [],
    log_items: [],
  });
});
