import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { setAppState, startApp, TODAY, updateStore } from '@/test/support/device';
import {
  buildBackup,
  buildLog,
  buildPlanDay,
  buildReminder,
  TWO_HORSES,
} from '@/test/support/records';
import {
  completeAllExercises,
  enterText,
  openTab,
  press,
  pressInOrder,
  selectOption,
  setSwitch,
} from '@/test/support/user-actions';

const RECORDS = {
  horses: TWO_HORSES,
  logs: [buildLog('2027-01-11T18:00')],
  planDays: [buildPlanDay(TODAY)],
};
const TYPED_TEXT = '17';

const OPERATIONS = [
  { name: 'create a horse', open: () => press('Add horse'), field: 'Name' },
  { name: 'edit a horse', open: () => press('Profile: Birk'), field: 'Vet note' },
  { name: 'select a horse', submit: () => selectOption('Saga') },
  {
    name: 'delete a horse',
    open: () => press('Profile: Birk'),
    submit: () => pressInOrder('Delete horse', 'Delete'),
  },
  {
    name: 'exclude an exercise',
    open: () => press(/^Head lowering/),
    submit: () => setSwitch('Not for this horse', true),
  },
  { name: 'start a session', submit: () => press('Start session') },
  {
    name: 'discard a session',
    open: () => press('Start session'),
    submit: () => pressInOrder('Leave session', 'Discard session'),
  },
  {
    name: 'log a session',
    open: async () => {
      await press('Start session');
      await completeAllExercises();
      await selectOption(/^Mood 4/);
    },
    field: 'Notes',
  },
  {
    name: 'edit a log',
    tab: 'Logbook',
    open: () => press(/Mood 3 of 5/),
    field: 'Reps: Belly lift',
  },
  {
    name: 'delete a log',
    tab: 'Logbook',
    open: () => press(/Mood 3 of 5/),
    submit: () => pressInOrder('Delete entry', 'Delete'),
  },
  {
    name: 'edit a plan day',
    tab: 'Plan',
    open: () => press(/^Tue 12/),
    field: 'Reps: Head lowering',
  },
  { name: 'copy a week', tab: 'Plan', submit: () => press('Copy to next week') },
  {
    name: 'add to a plan day',
    tab: 'Library',
    open: () => pressInOrder('Pole L', 'Add to plan day'),
    submit: () => press(/^Tue 12/),
  },
  {
    name: 'plan the program',
    tab: 'Programs',
    open: () => press('Put in my plan'),
    submit: () => press('Add the 12 sessions'),
  },
  {
    name: 'enable a reminder',
    open: () => pressInOrder('Settings', 'Reminders'),
    submit: () => setSwitch('60 minutes before', true),
  },
  {
    name: 'save a purchase',
    options: { isPurchased: false },
    tab: 'Plan',
    submit: () => press(/^Buy for/),
  },
  {
    name: 'dismiss the lock notice',
    open: (device) => updateStore(device, { purchase: 'refunded' }),
    submit: () => press('Close'),
  },
  {
    name: 'restore a backup',
    options: { horses: [], logs: [], planDays: [], reminders: [] },
    open: (device) => {
      device.files.pickedBytes = Buffer.from(
        JSON.stringify(buildBackup({ ...RECORDS, reminders: [buildReminder(30)] })),
      );
      return pressInOrder('Restore from a backup', 'Choose a file');
    },
    submit: () => press('Restore'),
  },
];

/** Fails statement number `failingIndex` of the next write: a transaction, or a single statement. */
function injectFailure(sqlite, failingIndex) {
  const injection = { hasFired: false };
  let statementIndex = 0;
  sqlite.shouldFail = (sql) => {
    const isBeforeWrite = statementIndex === 0 && sql.startsWith('select');
    if (isBeforeWrite) return false;
    const isAfterWrite = statementIndex > 0 && !sqlite.connection.inTransaction;
    injection.hasFired = !isAfterWrite && statementIndex === failingIndex;
    if (isAfterWrite || injection.hasFired) sqlite.shouldFail = () => false;
    statementIndex += 1;
    return injection.hasFired;
  };
  return injection;
}

it.each(OPERATIONS)(
  'changes nothing and says so when any statement to $name fails',
  async (operation) => {
    const { options, tab = 'Today', open, field, submit = () => press('Save') } = operation;
    const device = await startApp({
      isPurchased: true,
      ...RECORDS,
      reminders: [buildReminder(30)],
      ...options,
    });
    if (tab !== 'Today') await openTab(tab);
    await open?.(device);
    if (field) await enterText(field, TYPED_TEXT);
    const tablesBefore = device.sqlite.readAllTables();

    let failureCount = 0;
    for (;;) {
      const injection = injectFailure(device.sqlite, failureCount);
      await submit();
      if (!injection.hasFired) break;
      failureCount += 1;

      expect(device.sqlite.readAllTables()).toEqual(tablesBefore);
      expect(screen.getByText('Could not save')).toBeVisible();
      await press('OK');
      expect(screen.queryAllByDisplayValue(TYPED_TEXT)).toHaveLength(field ? 1 : 0);
    }

    expect(failureCount).toBeGreaterThan(0);
    expect(screen.queryByText('Could not save')).toBeNull();
    expect(device.sqlite.readAllTables()).not.toEqual(tablesBefore);
  },
);

it('warns while session progress cannot be saved, and catches up afterwards', async () => {
  const device = await startApp();
  await press('Start session');

  device.sqlite.shouldFail = () => true;
  await press('All reps done');
  expect(screen.getByText(/Your progress could not be saved/)).toBeVisible();
  device.sqlite.shouldFail = () => false;
  await press('Next');

  expect(screen.queryByText(/Your progress could not be saved/)).toBeNull();
  expect(JSON.parse(device.sqlite.readRows('unfinished_sessions')[0].steps)[0].repsDone).toBe(3);
});

it('leaves a setting unchanged and says so when it cannot be stored', async () => {
  await startApp();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('ENOSPC'));

  await selectOption('Road');

  expect(screen.getByText('Could not save')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Anywhere' })).toBeChecked();
});

it('offers to retry a failed read', async () => {
  const device = await startApp();
  device.sqlite.shouldFail = () => true;
  await openTab('Logbook');

  device.sqlite.shouldFail = () => false;
  await press('Try again');

  expect(screen.getByText('No sessions logged yet.')).toBeVisible();
});

it.each([0, 1, 2, 3])(
  'keeps the stored notification ids and says so when statement %i of their update fails',
  async (statementIndex) => {
    const device = await startApp({
      isPurchased: true,
      ...RECORDS,
      reminders: [buildReminder(30)],
    });
    await pressInOrder('Settings', 'Reminders');
    // An offline store leaves the rebuild as the only write on return to the foreground.
    device.purchases.switches.setState({ connection: 'offline' });
    const tablesBefore = device.sqlite.readAllTables();

    injectFailure(device.sqlite, statementIndex);
    await setAppState('active');

    expect(device.sqlite.readAllTables()).toEqual(tablesBefore);
    expect(screen.getByText('Some reminders could not be scheduled.')).toBeVisible();
  },
);
