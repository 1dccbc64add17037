import { screen } from '@testing-library/react-native';

import { version } from '@/package.json';
import { startApp } from '@/test/support/device';
import { press } from '@/test/support/user-actions';

it.each([
  ['disclaimer', /gives no veterinary advice/],
  ['privacy text', /no account, tracking or server/],
  ['credits', /Voices: eSpeak NG/],
  ['version', `Version ${version}`],
])('shows the %s', async (_description, expectedText) => {
  await startApp();

  await press('Settings');

  expect(screen.getByText(expectedText)).toBeVisible();
});
