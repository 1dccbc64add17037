import { screen } from '@testing-library/react-native';
import { parse } from 'papaparse';

import swedishUi from '@/locales/sv/ui.json';
import { startApp } from '@/test/support/device';
import { buildLog, TWO_HORSES } from '@/test/support/records';
import { doubleTap, press, pressInOrder } from '@/test/support/user-actions';

const EXPORT_BUTTON = /^Export the logbook/;

async function exportCsv(options) {
  const device = await startApp(options);
  await pressInOrder('Settings', EXPORT_BUTTON);
  return device.files.sharedFiles[0];
}

async function exportNote(notes) {
  const { text } = await exportCsv({ logs: [buildLog('2027-01-11T18:00', { notes })] });
  return parse(text).data[1][7];
}

it('writes one row per entry of every horse, without the full version', async () => {
  const file = await exportCsv({
    horses: TWO_HORSES,
    logs: [
      buildLog('2027-01-11T00:10', { notes: 'Lugn häst' }),
      buildLog('2027-01-10T18:00', { horseId: 'saga', source: 'plan' }),
    ],
  });

  expect(file).toEqual({
    name: 'kavio-logbook-2027-01-12.csv',
    mimeType: 'text/csv',
    text: [
      '\uFEFF"Date","Time","Horse","Duration (min)","Source","Mood (1–5)","Exercises","Notes"',
      '"2027-01-10","18:00","Saga",20,"Planned session",3,"Belly lift ×5",',
      '"2027-01-11","00:10","Birk",20,"Today\'s session",3,"Belly lift ×5","Lugn häst"',
    ].join('\r\n'),
  });
});

it('uses Swedish headings and semicolons on a Swedish phone', async () => {
  const device = await startApp({ locales: [{ languageCode: 'sv', decimalSeparator: ',' }] });

  await pressInOrder(swedishUi.settings.title, /\(CSV\)/);

  expect(device.files.sharedFiles[0].text).toMatch(/^\uFEFF"Datum";"Tid";"Häst";/);
});

it('keeps a note with quotes, separators, line breaks and emoji whole', async () => {
  const notes = 'Said "whoa"; then, slowly\nstopped 🐴';

  expect(await exportNote(notes)).toBe(notes);
});

it.each(['=1+1\nsecond line', '+46 70 123', '-5 degrees', '@stable', '007', '1/2'])(
  'marks the note %p as text',
  async (notes) => {
    expect(await exportNote(notes)).toBe(`'${notes}`);
  },
);

it('opens one share sheet on a double tap', async () => {
  const device = await startApp();
  await press('Settings');

  await doubleTap(EXPORT_BUTTON);

  expect(device.files.sharedFiles).toHaveLength(1);
});

it('says when the file cannot be shared', async () => {
  const device = await startApp();
  device.files.shareFile = () => Promise.reject(new Error('ENOSPC'));

  await pressInOrder('Settings', EXPORT_BUTTON);

  expect(screen.getByText('Could not share the file')).toBeVisible();
});

it('shows progress until the share sheet closes', async () => {
  const device = await startApp({ logs: [buildLog('2027-01-11T18:00')] });
  device.files.shareFile = () => new Promise(() => {});

  await pressInOrder('Settings', EXPORT_BUTTON);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 100 });
});
