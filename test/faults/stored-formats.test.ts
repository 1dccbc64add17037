import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { createNodeSqlite } from '@/test/stand-ins/node-sqlite';
import { createDevice, launchApp, startApp } from '@/test/support/device';
import { press, pressInOrder } from '@/test/support/user-actions';

// The fixtures were written by the app and must never be regenerated. A new format adds its own.

const readFixture = (name) => readFileSync(join(__dirname, '../fixtures', name));

const { horses, logs, planDays, reminders } = JSON.parse(readFixture('backup-v1.json'));
const EXPECTED_RECORDS = { horses, logs, planDays, reminders };

async function makeBackup(device) {
  await pressInOrder('Settings', /^Make a backup/);
  return JSON.parse(device.files.sharedFiles[0].text);
}

describe('database version 1', () => {
  let device;

  beforeEach(async () => {
    device = {
      ...(await createDevice()),
      sqlite: createNodeSqlite(readFixture('database-v1.sqlite')),
    };
    await launchApp(device);
  });

  it('opens with every record', async () => {
    expect(await makeBackup(device)).toMatchObject(EXPECTED_RECORDS);
  });

  it('opens with its entitlement', async () => {
    await press('Settings');
    expect(screen.getByText('The full version is unlocked.')).toBeVisible();
  });

  it('opens with its unfinished session and log draft', async () => {
    await press('Resume session');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved draft');
    expect(screen.getByLabelText('Reps: Head lowering')).toHaveDisplayValue('3');
  });
});

it('opens settings version 1 with every value', async () => {
  const { version, ...expectedSettings } = JSON.parse(readFixture('settings-v1.json'));

  const device = await startApp({ settings: { version, ...expectedSettings } });

  expect((await makeBackup(device)).settings).toEqual(expectedSettings);
});

it('restores backup version 1 with every record', async () => {
  const device = await startApp({ horses: [] });
  device.files.pickedBytes = readFixture('backup-v1.json');

  await pressInOrder('Restore from a backup', 'Choose a file', 'Restore');

  expect(await makeBackup(device)).toMatchObject(EXPECTED_RECORDS);
});
