import { screen } from '@testing-library/react-native';

import { startApp } from '@/test/support/device';
import { buildLog } from '@/test/support/records';
import {
  listLabels,
  openTab,
  press,
  pressInOrder,
  selectOption,
} from '@/test/support/user-actions';

async function openProgress(options) {
  const device = await startApp({ isPurchased: true, ...options });
  await openTab('Logbook');
  await press('Progress');
  return device;
}

const listChartWeeks = () => listLabels(/^Sessions per week/)[0].match(/\d+ \w+: \d+/g);

it('shows a dash as the mood of a goal without logs', async () => {
  await openProgress();

  expect(screen.getByLabelText('Topline. Sessions: 0, Reps: 0, Average mood: —')).toBeVisible();
});

it('counts a log for every goal of its unskipped exercises', async () => {
  const items = [
    { exerciseId: 'head-lowering', repsDone: 3, skipped: false },
    { exerciseId: 'belly-lift', repsDone: 4, skipped: false },
    { exerciseId: 'rein-back', repsDone: 0, skipped: true },
  ];
  await openProgress({
    logs: [
      buildLog('2027-01-10T18:00', { items, mood: 4 }),
      buildLog('2027-01-11T18:00', { mood: 3 }),
    ],
  });

  expect(listLabels(/Average mood/)).toEqual([
    'Topline. Sessions: 2, Reps: 12, Average mood: 3.5',
    'Hindquarters. Sessions: 0, Reps: 0, Average mood: —',
    'Balance. Sessions: 0, Reps: 0, Average mood: —',
    'Suppleness. Sessions: 1, Reps: 3, Average mood: 4.0',
  ]);
});

it('summarizes today and the 27 days before it', async () => {
  await openProgress({ logs: [buildLog('2026-12-15T23:59'), buildLog('2026-12-16T00:00')] });

  expect(screen.getByLabelText(/^Topline. Sessions: 1,/)).toBeVisible();
});

it('charts only the sessions of the chosen goal', async () => {
  await openProgress({ logs: [buildLog('2027-01-11T18:00')] });
  expect(listChartWeeks().at(-1)).toBe('11 Jan: 1');

  await selectOption('Balance');

  expect(listChartWeeks().at(-1)).toBe('11 Jan: 0');
});

it('keeps the day of the spring clock change in its week', async () => {
  await openProgress({ now: '2027-03-29T00:30', logs: [buildLog('2027-03-28T18:00')] });

  expect(listChartWeeks().slice(4)).toEqual(['8 Mar: 0', '15 Mar: 0', '22 Mar: 1', '29 Mar: 0']);
});

it('ends the week on Sunday in an American locale', async () => {
  await openProgress({
    locales: [{ languageCode: 'en', languageTag: 'en-US', decimalSeparator: '.' }],
    logs: [buildLog('2027-01-03T23:30'), buildLog('2027-01-04T00:10')],
  });

  expect(listChartWeeks().slice(-3)).toEqual(['28 Dec: 1', '4 Jan: 1', '11 Jan: 0']);
});

describe('a log moved to an earlier week', () => {
  let device;

  beforeEach(async () => {
    device = await openProgress({ logs: [buildLog('2027-01-12T08:00')] });
    await pressInOrder('Back', /Mood 3 of 5/);
    await pressInOrder(/^Date:/, 'Previous week');
    await selectOption('Tue 5 Jan');
    await pressInOrder('OK', 'Save');
  });

  it('moves in the chart', async () => {
    await press('Progress');
    expect(listChartWeeks().slice(-2)).toEqual(['4 Jan: 1', '11 Jan: 0']);
    expect(screen.getByLabelText(/^Topline. Sessions: 1, Reps: 5,/)).toBeVisible();
  });

  it('has the new date in the CSV export', async () => {
    await openTab('Today');
    await pressInOrder('Settings', /^Export the logbook/);
    expect(device.files.sharedFiles[0].text).toContain('"2027-01-05","08:00"');
  });
});
