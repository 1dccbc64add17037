import { screen } from '@testing-library/react-native';

import {
  killAndRelaunch,
  pressSystemBack,
  startApp,
  startFreshInstall,
} from '@/test/support/device';
import { doubleTap, enterText, press, setSwitch } from '@/test/support/user-actions';

it('shows the disclaimer until it is accepted', async () => {
  const device = await startFreshInstall();
  await killAndRelaunch(device);
  expect(screen.getByText(/gives no veterinary advice/)).toBeVisible();

  await press('I understand');
  await killAndRelaunch(device);

  expect(screen.getByText('Your horse')).toBeVisible();
});

it('saves every field', async () => {
  const device = await startApp({ horses: [] });

  await enterText('Name', "  O'Malley; --  ");
  await enterText('Birth year', ' 2015 ');
  await press('Balance', 'checkbox');
  await setSwitch('Injured, lame or under treatment', true);
  await enterText('Limitations', 'Stiff');
  await enterText('Vet note', 'Walk only');
  await press('Save');

  expect(device.sqlite.readRows('horses')).toMatchObject([
    {
      name: "O'Malley; --",
      birth_year: 2015,
      goals: '["balance"]',
      health_flag: 1,
      limitations: 'Stiff',
      vet_note: 'Walk only',
    },
  ]);
});

it.each([
  ['Name', "Enter your horse's name.", '   '],
  ['Name', 'The name can have at most 40 characters.', 'x'.repeat(41)],
  ['Birth year', 'Enter a four-digit year within the last 50 years.', '1976'],
  ['Birth year', 'Enter a four-digit year within the last 50 years.', '2028'],
  ['Birth year', 'Enter a four-digit year within the last 50 years.', 'about 12'],
  ['Vet note', 'The text can have at most 2,000 characters.', 'x'.repeat(2001)],
])('keeps an invalid %s and says: %s', async (label, message, text) => {
  await startApp({ horses: [] });
  await enterText('Name', 'Birk');

  await enterText(label, text);
  await press('Save');

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText(label).props.value).toBe(text);
});

it('counts an emoji in the name as one character', async () => {
  const device = await startApp({ horses: [] });

  await enterText('Name', '🐴'.repeat(40));
  await press('Save');

  expect(device.sqlite.readRows('horses')).toHaveLength(1);
});

it('creates one horse on a double tap', async () => {
  const device = await startApp({ isPurchased: true });
  await press('Add horse');
  await enterText('Name', 'Saga');

  await doubleTap('Save');

  expect(device.sqlite.readRows('horses')).toHaveLength(2);
});

describe('an edited profile', () => {
  beforeEach(async () => {
    await startApp();
    await press('Profile: Birk');
    await enterText('Name', 'Björk');
  });

  it('is shown on Today after saving', async () => {
    await press('Save');
    expect(screen.getByLabelText('Profile: Björk')).toBeVisible();
  });

  it('keeps its text when the user decides not to leave', async () => {
    await pressSystemBack();
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Björk');
  });

  it('is unchanged when the user discards the edit', async () => {
    await press('Back');
    await press('Discard changes');
    expect(screen.getByLabelText('Profile: Birk')).toBeVisible();
  });
});
