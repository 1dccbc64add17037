import { screen } from '@testing-library/react-native';

import { startApp, TODAY } from '@/test/support/device';
import { buildLog, buildPlanDay, buildReminder, TWO_HORSES } from '@/test/support/records';
import {
  completeAllExercises,
  flushUpdates,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
  selectOption,
} from '@/test/support/user-actions';

describe("the first horse's data, after switching to the second", () => {
  beforeEach(async () => {
    await startApp({
      isPurchased: true,
      horses: TWO_HORSES,
      logs: [buildLog('2027-01-11T18:00', { programSessionId: 'winter-w1-s1' })],
      planDays: [buildPlanDay(TODAY, { type: 'rest' })],
      reminders: [buildReminder(30)],
    });
    await selectOption('Saga');
  });

  it('is not in the plan', () => {
    expect(screen.getByText('Start session')).toBeVisible();
  });

  it('is not in the logbook', async () => {
    await openTab('Logbook');
    expect(screen.getByText('No sessions logged yet.')).toBeVisible();
  });

  it('is not in the program progress', async () => {
    await openTab('Programs');
    expect(screen.getByText('0 / 12 sessions done')).toBeVisible();
  });

  it('is not in the reminders', async () => {
    await pressInOrder('Settings', 'Reminders');
    expect(screen.getByRole('switch', { name: '30 minutes before' })).not.toBeChecked();
  });
});

it('logs a running session for the horse that began it', async () => {
  const device = await startApp({ isPurchased: true, horses: TWO_HORSES });
  await press('Start session');

  device.reminders.emitTap('saga');
  await flushUpdates();
  await completeAllExercises();
  await saveLogEntry();

  expect(device.sqlite.readRows('session_logs')).toMatchObject([{ horse_id: 'birk' }]);
});

it('selects the remaining horse when the selected one is deleted', async () => {
  await startApp({ isPurchased: true, horses: TWO_HORSES });

  await pressInOrder('Profile: Birk', 'Delete horse', 'Delete');

  expect(screen.getByLabelText('Profile: Saga')).toBeVisible();
});

it("deletes only that horse's plans, reminders and unfinished session", async () => {
  const device = await startApp({
    isPurchased: true,
    horses: TWO_HORSES,
    planDays: [buildPlanDay(TODAY), buildPlanDay(TODAY, { horseId: 'saga' })],
    reminders: [buildReminder(30)],
  });
  await pressInOrder('Start session', 'Leave session', 'Keep for later');

  await pressInOrder('Profile: Birk', 'Delete horse', 'Delete');

  expect(device.sqlite.readAllTables()).toMatchObject({
    plan_days: [{ horse_id: 'saga' }],
    reminders: [],
    unfinished_sessions: [],
  });
});

it('keeps the horse when the deletion is cancelled', async () => {
  const device = await startApp();

  await pressInOrder('Profile: Birk', 'Delete horse', 'Cancel');

  expect(device.sqlite.readRows('horses')).toHaveLength(1);
});
