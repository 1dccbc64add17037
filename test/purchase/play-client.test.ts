import { getNetworkStateAsync } from 'expo-network';

import type { PurchaseService, StoreResult } from '@/lib/purchase/purchase-service';
import { createGuardedPurchaseService } from '@/lib/purchase/store/guarded-purchase-service';
import { createPlayClient } from '@/lib/purchase/store/play-client';
import {
  type PlayPurchase,
  PlayPurchaseState,
  PlayResponseCode,
} from '@/modules/store-billing/play-billing';
import {
  createFakePlayModule,
  createPendingPromise,
  createPurchase,
  type FakePlayModule,
} from '@/test/purchase/fake-billing-modules';
import { getAcknowledge, setOnline, settleAfterTimeout } from '@/test/purchase/store-test-utils';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const { OK, USER_CANCELED, ITEM_ALREADY_OWNED, ITEM_NOT_OWNED, ...ERROR_CODES } = PlayResponseCode;
const ERROR_CASES = Object.entries({ ...ERROR_CODES, UNDOCUMENTED_CODE: 99 });
const USER_DELAY_MS = 300_000;

const PENDING_PURCHASE = createPurchase({
  purchaseToken: 'pending-token',
  purchaseState: PlayPurchaseState.PENDING,
});
const UNSPECIFIED_PURCHASE = createPurchase({ purchaseState: PlayPurchaseState.UNSPECIFIED_STATE });
const ACKNOWLEDGED_PURCHASE = createPurchase({ isAcknowledged: true });

const OWNED = { status: 'owned', transactionId: 'purchase-token' };
const OWNED_UNACKNOWLEDGED = { ...OWNED, acknowledge: expect.any(Function) };
const ABSENT_ONLINE = { status: 'absent', mayIndicateRefund: true };
const UNKNOWN = { status: 'unknown' };

let nativeModule: FakePlayModule;
let service: PurchaseService;

function setPurchases(purchases: PlayPurchase[]): void {
  nativeModule.queryPurchases.mockResolvedValue({ responseCode: OK, purchases });
}

/** Runs a purchase whose sheet closes with the given update, long after the store timeout. */
async function buyWithUpdate(
  responseCode: number,
  purchases: PlayPurchase[] = [],
): Promise<StoreResult> {
  const result = service.buy();
  await jest.advanceTimersByTimeAsync(USER_DELAY_MS);
  nativeModule.emitEvent({ responseCode, purchases });
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  setOnline(true);
  nativeModule = createFakePlayModule();
  service = createGuardedPurchaseService(createPlayClient(nativeModule));
});

afterEach(() => jest.useRealTimers());

describe('connection', () => {
  it('shares one attempt between concurrent requests', async () => {
    await Promise.all([service.currentEntitlement(), service.currentEntitlement()]);

    expect(nativeModule.startConnection).toHaveBeenCalledTimes(1);
  });

  it('is retried after a failed attempt', async () => {
    nativeModule.startConnection.mockResolvedValueOnce(ERROR_CODES.BILLING_UNAVAILABLE);

    await expect(service.currentEntitlement()).resolves.toEqual(UNKNOWN);
    await expect(service.currentEntitlement()).resolves.toEqual(ABSENT_ONLINE);
  });

  it('is retried after an attempt times out', async () => {
    nativeModule.startConnection.mockImplementationOnce(createPendingPromise);

    await expect(settleAfterTimeout(service.currentEntitlement())).resolves.toEqual(UNKNOWN);
    await expect(service.currentEntitlement()).resolves.toEqual(ABSENT_ONLINE);
  });
});

describe('getProduct', () => {
  it('returns the localized price of the first offer', async () => {
    await expect(service.getProduct()).resolves.toEqual({ price: '14,99 €' });
  });

  it('uses the default offer when the offer list is empty', async () => {
    const defaultOffer = { formattedPrice: '99 kr.', offerToken: null };
    nativeModule.queryOffers.mockResolvedValue({ responseCode: OK, offers: [], defaultOffer });

    await expect(service.getProduct()).resolves.toEqual({ price: '99 kr.' });
  });

  it('returns null when the product has no offer', async () => {
    nativeModule.queryOffers.mockResolvedValue({
      responseCode: OK,
      offers: [],
      defaultOffer: null,
    });

    await expect(service.getProduct()).resolves.toBeNull();
  });

  it.each(ERROR_CASES)('returns null for %s', async (_name, responseCode) => {
    nativeModule.queryOffers.mockResolvedValue({ responseCode, offers: [], defaultOffer: null });

    await expect(service.getProduct()).resolves.toBeNull();
  });

  it('returns null offline even when Play has a cached price', async () => {
    setOnline(false);

    await expect(service.getProduct()).resolves.toBeNull();
  });
});

describe('buy', () => {
  it('launches the billing flow with the offer token', async () => {
    await buyWithUpdate(USER_CANCELED);

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      'kavio_full_version',
      'offer-token',
    );
  });

  it('returns owned for a completed purchase and leaves it unacknowledged', async () => {
    await expect(buyWithUpdate(OK, [createPurchase()])).resolves.toEqual(OWNED_UNACKNOWLEDGED);
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('returns pending for a purchase that awaits payment', async () => {
    await expect(buyWithUpdate(OK, [PENDING_PURCHASE])).resolves.toEqual({ status: 'pending' });
  });

  it('returns cancelled when the user closes the sheet', async () => {
    await expect(buyWithUpdate(USER_CANCELED)).resolves.toEqual({ status: 'cancelled' });
  });

  it.each(ERROR_CASES)('returns unknown for an update with %s', async (_name, responseCode) => {
    await expect(buyWithUpdate(responseCode)).resolves.toEqual(UNKNOWN);
  });

  it.each(ERROR_CASES)('returns unknown when the launch fails with %s', async (_name, code) => {
    nativeModule.launchBillingFlow.mockResolvedValue(code);

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
  });

  const inconclusiveCases = Object.entries({ OK, ITEM_ALREADY_OWNED, ITEM_NOT_OWNED });

  describe.each(inconclusiveCases)('after %s without a purchase', (_name, responseCode) => {
    it('returns the purchase that a new query finds', async () => {
      setPurchases([ACKNOWLEDGED_PURCHASE]);

      await expect(buyWithUpdate(responseCode)).resolves.toEqual(OWNED);
    });

    it('returns unknown when a new query finds nothing', async () => {
      await expect(buyWithUpdate(responseCode)).resolves.toEqual(UNKNOWN);
    });
  });

  it('receives an update that arrives before the launch resolves', async () => {
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      nativeModule.emitEvent({ responseCode: OK, purchases: [createPurchase()] });
      return OK;
    });

    await expect(service.buy()).resolves.toEqual(OWNED_UNACKNOWLEDGED);
  });

  it('returns unknown and unsubscribes when the launch rejects', async () => {
    nativeModule.launchBillingFlow.mockRejectedValue(new Error('MissingActivity'));

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
    expect(nativeModule.getListenerCount()).toBe(0);
  });

  it('returns unknown when the product has no offer', async () => {
    nativeModule.queryOffers.mockResolvedValue({
      responseCode: OK,
      offers: [],
      defaultOffer: null,
    });

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
  });

  it('returns unknown when the offer query times out', async () => {
    nativeModule.queryOffers.mockImplementation(createPendingPromise);

    await expect(settleAfterTimeout(service.buy())).resolves.toEqual(UNKNOWN);
  });

  it('does not launch the billing flow offline', async () => {
    setOnline(false);

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });
});

describe.each(['currentEntitlement', 'restore'] as const)('%s', (methodName) => {
  it.each([
    ['no purchase', [], ABSENT_ONLINE],
    ['another product', [createPurchase({ productIds: ['other'] })], ABSENT_ONLINE],
    ['an acknowledged purchase', [ACKNOWLEDGED_PURCHASE], OWNED],
    ['an unacknowledged purchase', [createPurchase()], OWNED_UNACKNOWLEDGED],
    ['a pending purchase', [PENDING_PURCHASE], { status: 'pending' }],
    ['pending and completed purchases', [PENDING_PURCHASE, ACKNOWLEDGED_PURCHASE], OWNED],
    ['an unspecified purchase state', [UNSPECIFIED_PURCHASE], UNKNOWN],
  ])('interprets a response with %s', async (_description, purchases, expectedResult) => {
    setPurchases(purchases);

    await expect(service[methodName]()).resolves.toStrictEqual(expectedResult);
  });

  it.each(ERROR_CASES)('returns unknown for %s', async (_name, responseCode) => {
    nativeModule.queryPurchases.mockResolvedValue({ responseCode, purchases: [] });

    await expect(service[methodName]()).resolves.toEqual(UNKNOWN);
  });

  it('returns unknown when the query times out', async () => {
    nativeModule.queryPurchases.mockImplementation(createPendingPromise);

    await expect(settleAfterTimeout(service[methodName]())).resolves.toEqual(UNKNOWN);
  });

  it('returns unknown when the network state cannot be read', async () => {
    jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('ReactContextLost'));

    await expect(service[methodName]()).resolves.toEqual(UNKNOWN);
  });
});

describe('an offline query', () => {
  beforeEach(() => setOnline(false));

  it('finds a cached purchase', async () => {
    setPurchases([ACKNOWLEDGED_PURCHASE]);

    await expect(service.currentEntitlement()).resolves.toEqual(OWNED);
  });

  it('does not treat an empty cache as a possible refund', async () => {
    await expect(service.currentEntitlement()).resolves.toEqual({
      status: 'absent',
      mayIndicateRefund: false,
    });
  });

  it('makes restore return unknown', async () => {
    await expect(service.restore()).resolves.toEqual(UNKNOWN);
  });
});

describe('acknowledge', () => {
  let acknowledge: () => Promise<void>;

  beforeEach(async () => {
    setPurchases([createPurchase()]);
    acknowledge = getAcknowledge(await service.currentEntitlement());
  });

  it('sends the purchase token', async () => {
    await acknowledge();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it.each(ERROR_CASES)('rejects for %s', async (_name, responseCode) => {
    nativeModule.acknowledgePurchase.mockResolvedValue(responseCode);

    await expect(acknowledge()).rejects.toThrow(`failed with responseCode ${responseCode}`);
  });

  it('rejects when the request times out', async () => {
    nativeModule.acknowledgePurchase.mockImplementation(createPendingPromise);

    await expect(settleAfterTimeout(acknowledge())).rejects.toThrow('timed out');
  });
});

describe('addTransactionListener', () => {
  it('reports updates until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = service.addTransactionListener(listener);

    nativeModule.emitEvent({ responseCode: OK, purchases: [createPurchase()] });
    unsubscribe();
    nativeModule.emitEvent({ responseCode: OK, purchases: [createPurchase()] });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores the update that settles buy', async () => {
    const listener = jest.fn();
    service.addTransactionListener(listener);

    await buyWithUpdate(OK, [createPurchase()]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports a pending purchase that completes after buy', async () => {
    const listener = jest.fn();
    service.addTransactionListener(listener);
    await buyWithUpdate(OK, [PENDING_PURCHASE]);

    nativeModule.emitEvent({ responseCode: OK, purchases: [createPurchase()] });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
