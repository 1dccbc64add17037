import { screen } from '@testing-library/react-native';

import { killAndRelaunch, startApp, TODAY } from '@/test/support/device';
import { buildHorse, buildLog, buildPlanDay, buildPlanItem } from '@/test/support/records';
import {
  advanceSeconds,
  doubleTap,
  listLabels,
  press,
  selectOption,
  setSwitch,
} from '@/test/support/user-actions';

const listExerciseRows = () => listLabels(/, \d+ (×|reps?)/);

it('shows the date, the length, the equipment and the poles to lay out', async () => {
  await startApp();

  expect(screen.getByText('Tuesday 12 January')).toBeVisible();
  expect(screen.getByText('9 min')).toBeVisible();
  expect(screen.getByText('Helmet · Gloves · Halter · Lead rope · Treats · Poles')).toBeVisible();
  expect(screen.getByText(/^Four poles in a row/)).toBeVisible();
});

it("shows the horse's limitations and vet note", async () => {
  await startApp({
    horses: [buildHorse({ limitations: 'No tight circles', vetNote: 'Walk only' })],
  });

  expect(screen.getByText('No tight circles')).toBeVisible();
  expect(screen.getByText('Walk only')).toBeVisible();
});

it('moves to the next date at midnight', async () => {
  await startApp({ now: `${TODAY}T23:59` });

  await advanceSeconds(62);

  expect(screen.getByText('Wednesday 13 January')).toBeVisible();
});

it('leaves out exercises that do not fit the chosen place', async () => {
  await startApp();

  await selectOption('Aisle');

  expect(listExerciseRows()).toHaveLength(5);
  expect(screen.queryByText('Walk over poles')).toBeNull();
});

it('remembers the place after a restart', async () => {
  const device = await startApp();
  await selectOption('Road');

  await killAndRelaunch(device);

  expect(screen.getByRole('radio', { name: 'Road' })).toBeChecked();
});

it('puts the warm-up before the five exercises on request', async () => {
  await startApp();

  await setSwitch('Start with the walk warm-up', true);

  expect(listExerciseRows()).toHaveLength(6);
  expect(listExerciseRows()[0]).toBe('Walk warm-up, 10 × 60 s');
});

it('offers another session after one is logged', async () => {
  await startApp({ logs: [buildLog(`${TODAY}T08:00`)] });

  expect(screen.getByText("Today's session is in the logbook.")).toBeVisible();
  expect(screen.getByLabelText('Start another session')).toBeEnabled();
});

it('starts one session on a double tap', async () => {
  const device = await startApp();

  await doubleTap('Start session');

  expect(device.sqlite.readRows('unfinished_sessions')).toHaveLength(1);
  expect(screen.queryByText('Discard and start new')).toBeNull();
});

it.each([
  ['rest', 'Rest day'],
  ['riding', 'Riding'],
])('shows a %s day without a start button', async (type, title) => {
  await startApp({ isPurchased: true, planDays: [buildPlanDay(TODAY, { type })] });

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryByText('Start session')).toBeNull();
});

it('does not use a stored plan without the full version', async () => {
  await startApp({ planDays: [buildPlanDay(TODAY, { type: 'rest' })] });

  expect(listExerciseRows()).toHaveLength(5);
});

it('runs a planned session without the exercise that this release lacks', async () => {
  const items = [buildPlanItem('retired-exercise', 3, 5), buildPlanItem('rein-back', 4, 0)];
  await startApp({ isPurchased: true, planDays: [buildPlanDay(TODAY, { items })] });

  await press('Start session');

  expect(screen.getByText('Exercise 1 of 1')).toBeVisible();
});

it('offers no session when no exercise fits the place and the horse', async () => {
  const excludedExerciseIds = [
    'walk-warm-up',
    'head-lowering',
    'weight-shift-back',
    'withers-rock',
    'walk-halt',
    'rein-back',
  ];
  await startApp({ horses: [buildHorse({ excludedExerciseIds })] });

  await selectOption('Road');

  expect(screen.getByText('No exercise fits')).toBeVisible();
  expect(screen.queryByText('Start session')).toBeNull();
});
