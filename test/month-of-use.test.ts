import { screen } from '@testing-library/react-native';

import { addLocalDays } from '@/lib/dates/local-date';

import { listReminderTimes, setAppState, startFreshInstall } from './support/device';
import {
  completeAllExercises,
  completeOnboarding,
  enterText,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
  selectOption,
  setSwitch,
} from './support/user-actions';

const FIRST_MONDAY = '2027-03-15';
const TIMEOUT_MS = 600_000;

async function planWeeklyTuesdaySession() {
  await openTab('Plan');
  await press(/^Tue/);
  await selectOption('Session');
  await press('Save');
  for (let copyCount = 0; copyCount < 3; copyCount += 1)
    await pressInOrder('Copy to next week', 'Next week');
}

async function trainIfPlanned(horseName) {
  await openTab('Today');
  await selectOption(horseName);
  if (!screen.queryByText(/ · 17:00$/)) return;
  await press('Start session');
  await completeAllExercises();
  await saveLogEntry();
}

it(
  'follows the plans of two horses for four weeks, across the start of summer time',
  async () => {
    const device = await startFreshInstall({ now: `${FIRST_MONDAY}T08:00` });
    await completeOnboarding('Birk');
    await pressInOrder('Settings', 'Reminders', /^Buy for/);
    await setSwitch('30 minutes before', true);
    await pressInOrder('Back', 'Back');
    await openTab('Programs');
    await pressInOrder('Put in my plan', 'Add the 12 sessions');
    await openTab('Today');
    await press('Add horse');
    await enterText('Name', 'Saga');
    await press('Save');
    await planWeeklyTuesdaySession();
    expect(listReminderTimes(device)).toHaveLength(12);

    for (let dayIndex = 0; dayIndex < 28; dayIndex += 1) {
      jest.setSystemTime(new Date(`${addLocalDays(FIRST_MONDAY, dayIndex)}T15:00`));
      await setAppState('active');
      await trainIfPlanned('Saga');
      await trainIfPlanned('Birk');
    }

    await openTab('Programs');
    expect(screen.getByText('12 / 12 sessions done')).toBeVisible();
    const sagaLogs = device.sqlite
      .readRows('session_logs')
      .filter(({ source }) => source === 'plan');
    expect(sagaLogs.map((log) => log.local_date).sort()).toEqual([
      '2027-03-16',
      '2027-03-23',
      '2027-03-30',
      '2027-04-06',
    ]);
    expect(listReminderTimes(device)).toEqual([]);
  },
  TIMEOUT_MS,
);
