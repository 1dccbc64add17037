import { screen } from '@testing-library/react-native';

import { WINTER_PROGRAM } from '@/content/winter-program';
import { startApp } from '@/test/support/device';
import { buildHorse, buildLog, buildPlanDay } from '@/test/support/records';
import {
  completeAllExercises,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
} from '@/test/support/user-actions';

const buildProgramLog = (programSessionId) =>
  buildLog('2027-01-10T18:00', { id: programSessionId, source: 'program', programSessionId });

async function openPrograms(options) {
  const device = await startApp(options);
  await openTab('Programs');
  return device;
}

it('lists a done session with its place, length and equipment', async () => {
  await openPrograms({ logs: [buildProgramLog('winter-w1-s3')] });

  expect(
    screen.getByLabelText(
      'Stop and go, Road · 19 min, Helmet · Gloves · Halter · Lead rope · Reflective gear, Done',
    ),
  ).toBeVisible();
});

it('starts the next session with one tap and shows the vet banner', async () => {
  await openPrograms({
    horses: [buildHorse({ healthFlag: true })],
    logs: [buildProgramLog('winter-w1-s1')],
  });

  await press('Start next: Bend and poles');

  expect(screen.getByText('Exercise 1 of 5')).toBeVisible();
  expect(screen.getByText('Check with your vet before starting.')).toBeVisible();
});

it('says when every session is done', async () => {
  await openPrograms({ logs: WINTER_PROGRAM.sessions.map(({ id }) => buildProgramLog(id)) });

  expect(screen.getByText(/You have done the whole program/)).toBeVisible();
});

it('lowers the count when the only log of a session is deleted', async () => {
  await openPrograms({ logs: [buildProgramLog('winter-w1-s1')] });

  await openTab('Logbook');
  await pressInOrder(/Mood 3 of 5/, 'Delete entry', 'Delete');
  await openTab('Programs');

  expect(screen.getByText('0 / 12 sessions done')).toBeVisible();
});

describe('Put in my plan', () => {
  async function openScheduler(options) {
    const device = await openPrograms({ isPurchased: true, now: '2027-01-11T12:00', ...options });
    await press('Put in my plan');
    return device;
  }

  it('lays the 12 sessions on the chosen weekdays in order', async () => {
    const device = await openScheduler();

    await press('Saturday', 'checkbox');
    await press('Tuesday', 'checkbox');
    await pressInOrder('Next week', 'Add the 12 sessions');

    const days = device.sqlite
      .readRows('plan_days')
      .map((day) => `${day.date} ${day.program_session_id}`)
      .sort();
    expect(days).toHaveLength(12);
    expect(days.slice(0, 4)).toEqual([
      '2027-01-18 winter-w1-s1',
      '2027-01-19 winter-w1-s2',
      '2027-01-20 winter-w1-s3',
      '2027-01-25 winter-w2-s1',
    ]);
  });

  it('requires three weekdays', async () => {
    await openScheduler();

    await press('Monday', 'checkbox');
    await press('Add the 12 sessions');

    expect(screen.getByText('Choose exactly three days.')).toBeVisible();
  });

  it('asks before it replaces a planned day', async () => {
    const device = await openScheduler({
      planDays: [buildPlanDay('2027-01-13', { type: 'riding' })],
    });

    await press('Add the 12 sessions');
    expect(screen.getByText('1 of these days already has a plan.')).toBeVisible();
    await press('Cancel');

    expect(device.sqlite.readRows('plan_days')).toMatchObject([{ type: 'riding' }]);
  });

  it('replaces an earlier schedule instead of adding to it', async () => {
    const device = await openScheduler();
    await press('Add the 12 sessions');

    await openTab('Programs');
    await pressInOrder('Put in my plan', 'Next week', 'Add the 12 sessions', 'Replace');

    expect(device.sqlite.readRows('plan_days')).toHaveLength(12);
  });

  it('counts a planned program session that is run from Today', async () => {
    await openScheduler();
    await press('Add the 12 sessions');

    await openTab('Today');
    await press('Start session');
    await completeAllExercises();
    await saveLogEntry();
    await openTab('Programs');

    expect(screen.getByText('1 / 12 sessions done')).toBeVisible();
  });
});
