import { screen } from '@testing-library/react-native';
import { deactivateKeepAwake } from 'expo-keep-awake';

import { startApp, startPlannedSession } from '@/test/support/device';
import { buildHorse, buildPlanItem } from '@/test/support/records';
import {
  advanceSeconds,
  listLogRows,
  press,
  pressInOrder,
  saveLogEntry,
} from '@/test/support/user-actions';

const HEAD_LOWERING = buildPlanItem('head-lowering', 3, 10);
const REIN_BACK = buildPlanItem('rein-back', 4, 0);

describe('a timed exercise', () => {
  beforeEach(async () => {
    await startPlannedSession([HEAD_LOWERING]);
    await press('Start');
    await advanceSeconds(14);
  });

  it('counts a rep at zero and restarts', () => {
    expect(screen.getByText('1/3')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveAccessibleName('Hold. Seconds left: 6');
  });

  it('stands still while paused', async () => {
    await press('Pause');
    await advanceSeconds(60);
    expect(screen.getByRole('timer')).toHaveAccessibleName('Paused. Seconds left: 6');
  });

  it('restarts only the current hold on Reset', async () => {
    await press('Reset');
    expect(screen.getByText('1/3')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveAccessibleName('Hold. Seconds left: 10');
  });
});

it('runs a release gap before each hold', async () => {
  await startPlannedSession([buildPlanItem('weight-shift-back', 2, 8)]);

  await press('Start');
  expect(screen.getByRole('timer')).toHaveAccessibleName('Get ready. Seconds left: 5');
  await advanceSeconds(5);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Hold. Seconds left: 8');
  await advanceSeconds(8);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Release. Seconds left: 5');
});

it('changes from the left side to the right after half of the reps', async () => {
  await startPlannedSession([buildPlanItem('withers-rock', 2, 5)]);
  expect(screen.getByText('Left side')).toBeVisible();

  await press('Start');
  await advanceSeconds(8);

  expect(screen.getByRole('timer')).toHaveAccessibleName('Other side. Seconds left: 15');
  expect(screen.getByText('Right side')).toBeVisible();
});

it('undoes a manually counted rep', async () => {
  await startPlannedSession([REIN_BACK]);

  await pressInOrder('Count a rep', 'Count a rep', 'Undo a rep');

  expect(screen.getByText('1/4')).toBeVisible();
});

it('keeps the count of a step that is returned to', async () => {
  await startPlannedSession([REIN_BACK, HEAD_LOWERING]);

  await pressInOrder('Count a rep', 'Next', 'Previous');

  expect(screen.getByText('1/4')).toBeVisible();
});

it('logs a skipped exercise without its counted reps', async () => {
  const device = await startPlannedSession([REIN_BACK]);

  await pressInOrder('Count a rep', 'Skip');
  await saveLogEntry();

  expect(device.sqlite.readRows('log_items')).toMatchObject([{ reps_done: 0, skipped: 1 }]);
});

it('logs exercises that were never reached as skipped', async () => {
  await startPlannedSession([REIN_BACK, HEAD_LOWERING]);

  await pressInOrder('Count a rep', 'Leave session', 'Log what is done');
  await saveLogEntry();

  expect(listLogRows()[0]).toContain('Rein-back ×1, Head lowering (skipped)');
});

it('shows an excluded exercise marked and logs it as skipped', async () => {
  await startPlannedSession([REIN_BACK], {
    horses: [buildHorse({ excludedExerciseIds: ['rein-back'] })],
  });
  expect(screen.getByText('Not for this horse')).toBeVisible();

  await press('Finish');
  await saveLogEntry();

  expect(listLogRows()[0]).toContain('Rein-back (skipped)');
});

it('shows the caution, setting note and stop signs of an exercise in kicking range', async () => {
  await startPlannedSession([buildPlanItem('tail-pull', 2, 5)]);

  expect(screen.getByText(/never stand behind it/)).toBeVisible();
  expect(screen.getByText(/Never wrap the tail around your hand/)).toBeVisible();
  expect(screen.getByText(/clamps its tail/)).toBeVisible();
});

it('lets the screen dim again after the session', async () => {
  await startApp();

  await pressInOrder('Start session', 'Leave session', 'Discard session');

  expect(deactivateKeepAwake).toHaveBeenCalledWith('session-runner');
});

it('moves on one exercise when Next is tapped twice within 150 ms', async () => {
  await startApp();
  await pressInOrder('Start session', 'Next');

  await advanceSeconds(0.15);
  await press('Next');

  expect(screen.getByText('Exercise 2 of 5')).toBeVisible();
});
