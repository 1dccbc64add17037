import { fireEvent, screen } from '@testing-library/react-native';

import { killAndRelaunch, startApp } from '@/test/support/device';
import { buildLog } from '@/test/support/records';
import {
  doubleTap,
  enterText,
  flushUpdates,
  listLogRows,
  openTab,
  press,
  pressInOrder,
  saveLogEntry,
  selectOption,
} from '@/test/support/user-actions';

async function openStoredLog(log) {
  const device = await startApp({ logs: [log] });
  await openTab('Logbook');
  await press(/Mood 3 of 5/);
  return device;
}

describe('an entry by hand', () => {
  let device;

  beforeEach(async () => {
    device = await startApp();
    await openTab('Logbook');
    await press('Write an entry');
  });

  it('appears in the logbook with what was entered', async () => {
    await enterText('Duration (minutes)', '35');
    await enterText('Notes', 'Calm in the wind');
    await press('Add exercises');
    await press('Rein-back', 'checkbox');
    await press('Add (1)');
    await enterText('Reps: Rein-back', '7');
    await saveLogEntry(5);

    expect(listLogRows()).toEqual([
      'Mood 5 of 5: Happy. Tue, 12 Jan 2027. 12:00 · 35 min. Rein-back ×7. Calm in the wind',
    ]);
  });

  it('offers only the free exercises without the full version', async () => {
    await press('Add exercises');
    expect(screen.getAllByRole('checkbox')).toHaveLength(12);
  });

  it('requires a mood', async () => {
    await press('Save');
    expect(screen.getByText("Choose your horse's mood.")).toBeVisible();
  });

  it('refuses a date in the future', async () => {
    await press(/^Date:/);
    await selectOption('Wed 13 Jan');
    await press('OK');
    await saveLogEntry();
    expect(screen.getByText('The date and time cannot be in the future.')).toBeVisible();
  });

  it.each([
    ['Duration (minutes)', 'Enter whole minutes from 1 to 600.', '0'],
    ['Duration (minutes)', 'Enter whole minutes from 1 to 600.', '12,5'],
    ['Notes', 'The text can have at most 2,000 characters.', 'x'.repeat(2001)],
  ])('keeps an invalid value in %s and says: %s', async (label, message, text) => {
    await enterText(label, text);
    await saveLogEntry();

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('is saved once on a double tap', async () => {
    await selectOption(/^Mood 4/);
    await doubleTap('Save');
    expect(device.sqlite.readRows('session_logs')).toHaveLength(1);
  });

  it('asks before it is left with unsaved text', async () => {
    await enterText('Notes', 'Unsaved');
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

it('shows an edit in the logbook', async () => {
  await openStoredLog(buildLog('2027-01-11T18:00'));

  await press('Skipped: Belly lift', 'checkbox');
  await saveLogEntry(1);

  expect(listLogRows()).toEqual([
    'Mood 1 of 5: Stressed. Mon, 11 Jan 2027. 18:00 · 20 min. Belly lift (skipped)',
  ]);
});

it('clears the skipped mark when reps are typed', async () => {
  await openStoredLog(
    buildLog('2027-01-11T18:00', {
      items: [{ exerciseId: 'belly-lift', repsDone: 0, skipped: true }],
    }),
  );

  await enterText('Reps: Belly lift', '2');

  expect(screen.getByLabelText('Skipped: Belly lift')).not.toBeChecked();
});

it('deletes an entry after confirmation', async () => {
  await openStoredLog(buildLog('2027-01-11T18:00'));

  await pressInOrder('Delete entry', 'Delete');

  expect(screen.getByText('No sessions logged yet.')).toBeVisible();
});

it('opens and saves an entry whose exercise is not in this release', async () => {
  await openStoredLog(
    buildLog('2027-01-11T18:00', {
      items: [{ exerciseId: 'spanish-walk', repsDone: 2, skipped: false }],
    }),
  );

  await press('Save');

  expect(listLogRows()[0]).toContain('Removed exercise (spanish-walk) ×2');
});

it('leaves an entry unchanged when it is saved again in another time zone', async () => {
  const device = await startApp({ logs: [buildLog('2027-01-10T23:30:45', { durationSec: 1234 })] });
  const rowsBefore = device.sqlite.readRows('session_logs');
  global.setTimeZone('Europe/Helsinki');
  await killAndRelaunch(device);

  await openTab('Logbook');
  await pressInOrder(/^Sun, 10 Jan 2027/, 'Save');

  expect(device.sqlite.readRows('session_logs')).toEqual(rowsBefore);
});

it('loads the next page without skipping entries that share an instant', async () => {
  const logs = Array.from({ length: 30 }, (_, index) =>
    buildLog('2027-01-11T18:00', { id: `log-${index}` }),
  );
  await startApp({ logs });
  await openTab('Logbook');

  fireEvent(screen.getByText('Progress'), 'endReached');
  await flushUpdates();

  const { data } = screen.UNSAFE_getAllByProps({ initialNumToRender: 6 })[0].props;
  expect(new Set(data.map(({ id }) => id)).size).toBe(30);
});
