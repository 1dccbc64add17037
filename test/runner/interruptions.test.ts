import { screen } from '@testing-library/react-native';

import { killAndRelaunch, pressSystemBack, setAppState, startApp } from '@/test/support/device';
import { advanceSeconds, press, pressInOrder, setSwitch } from '@/test/support/user-actions';

let device;

beforeEach(async () => {
  device = await startApp();
  await press('Start session');
});

async function leaveAppFor(seconds) {
  await setAppState('background');
  await advanceSeconds(seconds);
  await setAppState('active');
}

it('pauses in the background and plays no catch-up beeps', async () => {
  await press('Start');
  await advanceSeconds(4);

  await leaveAppFor(60);
  await advanceSeconds(20);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Paused. Seconds left: 6');
  expect(screen.getByText('0/3')).toBeVisible();
  expect(device.audio.playbacks).toEqual([]);
});

it('keeps running while iOS reports the app as inactive', async () => {
  await press('Start');

  await setAppState('inactive');
  await advanceSeconds(10);

  expect(screen.getByText('1/3')).toBeVisible();
});

it('resumes paused at the third exercise after a kill, with the earlier results', async () => {
  await press('Start');
  await advanceSeconds(30);
  await pressInOrder('Next', 'Skip', 'Start');

  await killAndRelaunch(device);
  expect(screen.getByText('Exercise 3 of 5')).toBeVisible();
  await press('Resume session');
  await advanceSeconds(30);
  expect(screen.getByText('0/6')).toBeVisible();

  await pressInOrder('Leave session', 'Log what is done');
  expect(screen.getByLabelText('Reps: Head lowering')).toHaveDisplayValue('3');
  expect(screen.getByLabelText('Skipped: Chin to knees')).toBeChecked();
});

it('asks on the back gesture and keeps the position when the user stays', async () => {
  await pressInOrder('Next', 'Skip', 'Start');
  await advanceSeconds(20);

  await pressSystemBack();
  expect(screen.getByText('Leave this session?')).toBeVisible();
  await press('Stay');

  expect(screen.getByText('Exercise 3 of 5')).toBeVisible();
  expect(screen.getByText('2/6')).toBeVisible();
});

it('resumes a session that was kept for later', async () => {
  await pressInOrder('Next', 'All reps done', 'Leave session', 'Keep for later');

  await press('Resume session');

  expect(screen.getByText('4/4')).toBeVisible();
});

it('does not offer to resume a discarded session', async () => {
  await pressInOrder('Leave session', 'Discard session');

  expect(screen.getByText('Start session')).toBeVisible();
  expect(screen.queryByText('Resume session')).toBeNull();
});

it('asks before a new session replaces an unfinished one', async () => {
  await pressInOrder('Next', 'Leave session', 'Keep for later');

  await pressInOrder('Start session', 'Discard and start new');

  expect(screen.getByText('Exercise 1 of 5')).toBeVisible();
});

it.each([
  { absenceMinutes: 15, expectedMinutes: '20' },
  { absenceMinutes: 16, expectedMinutes: '5' },
])(
  'logs $expectedMinutes minutes for 5 in the app and $absenceMinutes away',
  async ({ absenceMinutes, expectedMinutes }) => {
    await advanceSeconds(120);
    await leaveAppFor(absenceMinutes * 60);
    await advanceSeconds(180);

    await pressInOrder('Leave session', 'Log what is done');

    expect(screen.getByLabelText('Duration (minutes)')).toHaveDisplayValue(expectedMinutes);
  },
);

it('ignores a change of the wall clock during a hold', async () => {
  await press('Start');

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceSeconds(4);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Hold. Seconds left: 6');
});

it('marks an exercise that was excluded while the session was kept', async () => {
  await pressInOrder('Leave session', 'Keep for later', /^Head lowering/);
  await setSwitch('Not for this horse', true);

  await pressInOrder('Back', 'Resume session');

  expect(screen.getByText('It is logged as skipped.')).toBeVisible();
});

describe('a session resumed on the next day', () => {
  beforeEach(async () => {
    await pressInOrder('All reps done', 'Next');
    await killAndRelaunch(device, { downtimeMs: 20 * 3_600_000 });
    await press('Resume session');
  });

  it('is dated the day of its reps', async () => {
    await pressInOrder('Leave session', 'Log what is done');
    expect(screen.getByLabelText('Date: Tue, 12 Jan 2027')).toBeVisible();
  });

  it('is dated the new day once more reps are counted', async () => {
    await pressInOrder('All reps done', 'Leave session', 'Log what is done');
    expect(screen.getByLabelText('Date: Wed, 13 Jan 2027')).toBeVisible();
  });
});
