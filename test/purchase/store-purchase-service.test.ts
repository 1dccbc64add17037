import { requireOptionalNativeModule } from 'expo';

import { createStorePurchaseService } from '@/lib/purchase/store/store-purchase-service';
import {
  createFakeAppStoreModule,
  createFakePlayModule,
} from '@/test/purchase/fake-billing-modules';
import { setOnline } from '@/test/purchase/store-test-utils';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

function linkModules(modulesByName: Record<string, object>): void {
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => modulesByName[name] ?? null);
}

beforeEach(() => setOnline(true));

describe('with a native module', () => {
  it('uses the App Store when its module is linked', async () => {
    linkModules({ AppStoreBilling: createFakeAppStoreModule() });

    await expect(createStorePurchaseService().getProduct()).resolves.toEqual({
      price: '149,00 kr',
    });
  });

  it('uses Google Play when its module is linked', async () => {
    linkModules({ PlayBilling: createFakePlayModule() });

    await expect(createStorePurchaseService().getProduct()).resolves.toEqual({ price: '14,99 €' });
  });

  it('does not connect to the store on creation', () => {
    const playModule = createFakePlayModule();
    linkModules({ PlayBilling: playModule });

    createStorePurchaseService();

    expect(playModule.startConnection).not.toHaveBeenCalled();
  });
});

describe('without a native module', () => {
  beforeEach(() => linkModules({}));

  it('has no product', async () => {
    await expect(createStorePurchaseService().getProduct()).resolves.toBeNull();
  });

  it.each(['buy', 'restore', 'currentEntitlement'] as const)(
    'returns unknown from %s',
    async (methodName) => {
      const service = createStorePurchaseService();

      await expect(service[methodName]()).resolves.toEqual({ status: 'unknown' });
    },
  );

  it('accepts a transaction listener', () => {
    const unsubscribe = createStorePurchaseService().addTransactionListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
