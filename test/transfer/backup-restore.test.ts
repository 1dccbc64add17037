import { screen } from '@testing-library/react-native';

import { startApp } from '@/test/support/device';
import {
  buildBackup,
  buildHorse,
  buildLog,
  buildPlanDay,
  buildReminder,
  TWO_HORSES,
} from '@/test/support/records';
import { listLabels, listLogRows, openTab, press, pressInOrder } from '@/test/support/user-actions';

const LOG = buildLog('2027-01-09T18:00', { notes: 'Mjuk åt vänster' });
const BACKUP = buildBackup({
  logs: [LOG],
  planDays: [buildPlanDay('2027-01-13')],
  reminders: [buildReminder(30)],
});
const BACKUP_JSON = JSON.stringify(BACKUP);

const toJson = (overrides) => JSON.stringify({ ...BACKUP, ...overrides });

/** Starts the app, by default without a horse, and picks a file with `content`. */
async function pickBackup(content, options = { horses: [] }) {
  const device = await startApp(options);
  device.files.pickedBytes = Buffer.from(content);
  if (options.horses?.length !== 0) await press('Settings');
  await pressInOrder('Restore from a backup', 'Choose a file');
  return device;
}

describe('making a backup', () => {
  it('shares the records and settings, without the entitlement or notification ids', async () => {
    const { logs, planDays, reminders } = BACKUP;
    const device = await startApp({ isPurchased: true, logs, planDays, reminders });

    await pressInOrder('Settings', /^Make a backup/);

    expect(JSON.parse(device.files.sharedFiles[0].text)).toEqual({
      ...BACKUP,
      createdAt: Date.now(),
      settings: { disclaimerAcceptedAt: 1 },
    });
  });

  it('shows when the last one was made', async () => {
    await startApp();

    await pressInOrder('Settings', 'Make a backup, No backup made yet');

    expect(screen.getByText('Last made: 12 Jan 2027')).toBeVisible();
  });
});

it('shows what it will add before it changes anything', async () => {
  const device = await pickBackup(BACKUP_JSON);

  expect(listLabels(/: \d+$/)).toEqual([
    'Horses: 1',
    'Logbook entries: 1',
    'Planned days: 1',
    'Reminders: 1',
  ]);
  expect(device.sqlite.readRows('horses')).toEqual([]);
});

it.each([
  ['unchanged', BACKUP_JSON],
  ['with a byte-order mark', `\uFEFF${BACKUP_JSON}`],
  [
    'indented, with Windows line ends',
    `${JSON.stringify(BACKUP, null, 4)}\n`.replaceAll('\n', '\r\n'),
  ],
  [
    'with its keys in another order',
    JSON.stringify(Object.fromEntries(Object.entries(BACKUP).reverse())),
  ],
])('restores a backup on a new phone, %s', async (_description, content) => {
  await pickBackup(content);

  await press('Restore');
  await openTab('Logbook');

  expect(listLogRows()).toEqual([
    'Mood 3 of 5: Neutral. Sat, 9 Jan 2027. 18:00 · 20 min. Belly lift ×5. Mjuk åt vänster',
  ]);
});

it.each([
  ['an empty file', /It is empty/, () => ''],
  ['a cut-off file', /cut off or damaged/, () => BACKUP_JSON.slice(0, -20)],
  ['the CSV export', /It is a CSV export/, () => '\uFEFF"Date";"Time"\r\n"2027-01-09";"18:00"'],
  ["another app's file", /not a Kavio backup/, () => '{"version":1,"workouts":[]}'],
  ['a newer version', /newer version of Kavio/, () => toJson({ version: 2, logs: 'changed' })],
  ['a file over 50 MB', /larger than 50 MB/, () => Buffer.alloc(50_000_001)],
  ['a file saved as Latin-1', /not UTF-8 text/, () => Buffer.from(BACKUP_JSON, 'latin1')],
  ['a mood out of range', /at logs\.0\.mood/, () => toJson({ logs: [{ ...LOG, mood: 6 }] })],
  [
    'a name that is too long',
    /at horses\.0\.name/,
    () => toJson({ horses: [buildHorse({ name: 'x'.repeat(41) })] }),
  ],
  [
    'a date that does not exist',
    /at planDays\.0\.date/,
    () => toJson({ planDays: [buildPlanDay('2027-02-30')] }),
  ],
  [
    'a log without its horse',
    /at logs\.0\.horseId/,
    () => toJson({ logs: [{ ...LOG, horseId: 'unknown' }] }),
  ],
  ['a repeated id', /at logs\.1/, () => toJson({ logs: [LOG, LOG] })],
])('refuses %s and names the cause', async (_description, message, createContent) => {
  await pickBackup(createContent());

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.queryByLabelText('Restore')).toBeNull();
});

it('accepts a birth year and a log date that the forms would refuse today', async () => {
  await pickBackup(
    toJson({ horses: [buildHorse({ birthYear: 1970 })], logs: [buildLog('2030-01-01T10:00')] }),
  );

  expect(screen.getByLabelText('Restore')).toBeEnabled();
});

it('adds nothing the second time', async () => {
  await pickBackup(BACKUP_JSON);
  await press('Restore');

  await pressInOrder('Settings', 'Restore from a backup', 'Choose a file');

  expect(screen.getByText('Everything in this backup is already on this phone.')).toBeVisible();
});

it("keeps the phone's record in every clash", async () => {
  const device = await pickBackup(
    toJson({ horses: [buildHorse({ isActive: false }), { ...TWO_HORSES[1], isActive: true }] }),
    {
      horses: [buildHorse({ name: 'Renamed' })],
      logs: [{ ...LOG, notes: 'Edited' }],
      planDays: [buildPlanDay('2027-01-13', { id: 'other-day', type: 'rest' })],
      reminders: [{ ...buildReminder(30), id: 'other-reminder', enabled: false }],
    },
  );

  await press('Restore');

  expect(device.sqlite.readAllTables()).toMatchObject({
    horses: [
      { name: 'Renamed', is_active: 1 },
      { name: 'Saga', is_active: 0 },
    ],
    session_logs: [{ notes: 'Edited' }],
    plan_days: [{ type: 'rest' }],
    reminders: [{ enabled: 0 }],
  });
});

it('applies only the settings that were never set on the phone', async () => {
  await pickBackup(toJson({ settings: { ttsEnabled: false, language: 'de' } }), {
    settings: { disclaimerAcceptedAt: 1, language: 'en' },
  });

  await press('Restore');

  expect(screen.getByRole('switch', { name: 'Voice' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

it('brings extra horses in read-only on a free install', async () => {
  await pickBackup(toJson({ horses: TWO_HORSES }));
  expect(screen.getByText(/only Birk can be edited and trained/)).toBeVisible();

  await pressInOrder('Restore', 'Settings', 'Profile: Saga');

  expect(screen.getByLabelText('Name')).toBeDisabled();
});

it('warns when an older horse would become the free one', async () => {
  await pickBackup(BACKUP_JSON, { horses: [TWO_HORSES[1]] });

  expect(
    screen.getByText(
      /Birk was created earlier and becomes your free horse. Saga becomes read-only/,
    ),
  ).toBeVisible();
});
