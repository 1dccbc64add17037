import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { migrateDatabase, MigrationError, MIGRATIONS } from '@/db/migrate';
import { SETTINGS_STORAGE_KEY } from '@/lib/settings/settings-store';
import { createNodeSqlite } from '@/test/stand-ins/node-sqlite';
import { createDevice, launchApp, startApp } from '@/test/support/device';
import { buildLog } from '@/test/support/records';
import { openTab, press } from '@/test/support/user-actions';

it('offers to retry when the database does not open, and then shows its data', async () => {
  const device = await createDevice();
  device.sqlite.shouldFail = () => true;
  await launchApp(device);
  expect(screen.getByText('Kavio could not open your data')).toBeVisible();

  device.sqlite.shouldFail = () => false;
  await press('Try again');

  expect(screen.getByLabelText('Profile: Birk')).toBeVisible();
});

it('leaves a database from a newer release untouched and says so', async () => {
  const device = await createDevice();
  device.sqlite.connection.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  const bytesBefore = device.sqlite.connection.serialize();

  await launchApp(device);

  expect(screen.getByText(/saved by a newer version of Kavio/)).toBeVisible();
  expect(device.sqlite.connection.serialize().equals(bytesBefore)).toBe(true);
});

it('says when a migration fails', async () => {
  const device = { ...(await createDevice()), sqlite: createNodeSqlite() };
  device.sqlite.shouldFail = (sql) => sql.includes('CREATE TABLE `reminders`');

  await launchApp(device);

  expect(screen.getByText(/could not be prepared for this version/)).toBeVisible();
});

it('rolls back every pending migration when a later one fails', async () => {
  const { sqlite } = await createDevice();
  const bytesBefore = sqlite.connection.serialize();
  const migrations = [...MIGRATIONS, 'DELETE FROM horses', 'DROP TABLE missing_table'];

  await expect(migrateDatabase(sqlite.execute, migrations)).rejects.toThrow(MigrationError);

  expect(sqlite.connection.serialize().equals(bytesBefore)).toBe(true);
});

it.each([
  ['lost', () => AsyncStorage.removeItem(SETTINGS_STORAGE_KEY)],
  ['cut off', () => AsyncStorage.setItem(SETTINGS_STORAGE_KEY, '{"langua')],
  ['not an object', () => AsyncStorage.setItem(SETTINGS_STORAGE_KEY, 'null')],
  ['unreadable', () => void AsyncStorage.getItem.mockRejectedValueOnce(new Error('EIO'))],
])('keeps the horses when the settings are %s', async (_description, damageSettings) => {
  const device = await createDevice();
  await damageSettings();

  await launchApp(device);
  await press('I understand');

  expect(screen.getByLabelText('Profile: Birk')).toBeVisible();
});

it('keeps the valid settings beside an invalid one', async () => {
  await startApp({
    settings: { disclaimerAcceptedAt: 1, language: 'xx', trainingSetting: 'road' },
  });

  expect(screen.getByRole('radio', { name: 'Road' })).toBeChecked();
});

it('offers a way back to Today when a screen fails to render', async () => {
  await startApp({ logs: [buildLog('2027-01-11T18:00', { localDate: 'not a date' })] });
  await openTab('Logbook');
  expect(screen.getByText('Something went wrong')).toBeVisible();
  console.error.mockClear();

  await press('Back to Today');

  expect(screen.getByText('Start session')).toBeVisible();
});
