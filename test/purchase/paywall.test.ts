import { screen } from '@testing-library/react-native';

import { createDevice, killAndRelaunch, launchApp, updateStore } from '@/test/support/device';
import { advanceSeconds, openTab, press, pressInOrder } from '@/test/support/user-actions';

const BUY = 'Buy for €14.99';
const UNAVAILABLE = 'Store unavailable, try later.';

async function startWithStore(switches = {}) {
  const device = await createDevice();
  device.purchases.switches.setState(switches);
  await launchApp(device);
  return device;
}

async function openPaywall(switches) {
  const device = await startWithStore(switches);
  await press('Add horse');
  return device;
}

it("shows the store's price and that there is no subscription", async () => {
  await openPaywall({ price: '149 kr' });

  expect(screen.getByText('Buy for 149 kr')).toBeVisible();
  expect(screen.getByText('One purchase, no subscription.')).toBeVisible();
});

it('reports the store as unavailable after 8 seconds without a price', async () => {
  await openPaywall({ connection: 'unresponsive' });

  await advanceSeconds(7.9);
  expect(screen.queryByText(UNAVAILABLE)).toBeNull();
  await advanceSeconds(0.1);

  expect(screen.getByText(UNAVAILABLE)).toBeVisible();
});

it('loads the price on retry once the store is back', async () => {
  const device = await openPaywall({ connection: 'offline' });
  device.purchases.switches.setState({ connection: 'online' });

  await press('Try again');

  expect(screen.getByLabelText(BUY)).toBeEnabled();
});

it('changes nothing and shows no error when the purchase is cancelled', async () => {
  const device = await openPaywall({ buyOutcome: 'cancel' });

  await press(BUY);

  expect(screen.queryByText(/unavailable|Could not|waiting/)).toBeNull();
  expect(device.sqlite.readRows('entitlements')).toEqual([]);
});

it('says that a pending purchase is waiting and leaves Buy enabled', async () => {
  await openPaywall({ buyOutcome: 'pending' });

  await press(BUY);

  expect(screen.getByText(/waiting for payment or approval/)).toBeVisible();
  expect(screen.getByLabelText(BUY)).toBeEnabled();
});

it('continues when the store confirms a pending purchase', async () => {
  const device = await openPaywall({ buyOutcome: 'pending' });
  await press(BUY);

  await updateStore(device, { purchase: 'owned' });

  expect(screen.getByLabelText('Name')).toBeVisible();
});

it('says when there is nothing to restore', async () => {
  await openPaywall();

  await press('Restore purchase');

  expect(screen.getByText('No purchase was found for this store account.')).toBeVisible();
});

it('unlocks at once when the acknowledgement fails, and retries it at the next launch only', async () => {
  const device = await openPaywall({ failsAcknowledgement: true });

  await press(BUY);
  expect(screen.getByLabelText('Name')).toBeVisible();
  device.purchases.switches.setState({ failsAcknowledgement: false });
  await killAndRelaunch(device);
  await killAndRelaunch(device);

  expect(device.purchases.switches.getState()).toMatchObject({
    isAcknowledged: true,
    acknowledgeCallCount: 2,
  });
});

it.each([
  ['Library', [/^Pole L,.* locked$/], 'Practises careful footwork through a narrow corner.'],
  ['Programs', [/^Neck and back,.* locked$/], 'Exercise 1 of 7'],
  ['Programs', ['Put in my plan'], 'Three days a week'],
  ['Logbook', ['Progress'], 'The last 4 weeks'],
  ['Plan', [], 'Copy to next week'],
])('continues after buying from %s %p', async (tab, buttons, expectedText) => {
  await startWithStore();

  await openTab(tab);
  await pressInOrder(...buttons, BUY);

  expect(screen.getByText(expectedText)).toBeVisible();
});
