import type { PurchaseService } from '@/lib/purchase/purchase-service';
import { createAppStoreClient } from '@/lib/purchase/store/app-store-client';
import { createGuardedPurchaseService } from '@/lib/purchase/store/guarded-purchase-service';
import {
  createFakeAppStoreModule,
  createPendingPromise,
  createTransaction,
  type FakeAppStoreModule,
} from '@/test/purchase/fake-billing-modules';
import { getAcknowledge, setOnline, settleAfterTimeout } from '@/test/purchase/store-test-utils';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const USER_DELAY_MS = 300_000;
const STOREKIT_ERROR = new Error('StoreKitError.networkError');

const VALID_TRANSACTION = createTransaction();
const REVOKED_TRANSACTION = createTransaction({ id: '900', hasRevocationDate: true });
const UNVERIFIED_TRANSACTION = createTransaction({ id: '800', isVerified: false });

const OWNED = { status: 'owned', transactionId: VALID_TRANSACTION.id };
const ABSENT = { status: 'absent', mayIndicateRefund: false };
const REVOKED = { status: 'revoked' };
const UNKNOWN = { status: 'unknown' };

let nativeModule: FakeAppStoreModule;
let service: PurchaseService;

beforeEach(() => {
  jest.useFakeTimers();
  setOnline(true);
  nativeModule = createFakeAppStoreModule();
  service = createGuardedPurchaseService(createAppStoreClient(nativeModule));
});

afterEach(() => jest.useRealTimers());

describe('getProduct', () => {
  it('returns the localized price of the full version', async () => {
    await expect(service.getProduct()).resolves.toEqual({ price: '149,00 kr' });
    expect(nativeModule.getDisplayPrice).toHaveBeenCalledWith('kavio_full_version');
  });

  it('returns null when the product is not listed', async () => {
    nativeModule.getDisplayPrice.mockResolvedValue(null);

    await expect(service.getProduct()).resolves.toBeNull();
  });

  it('returns null when StoreKit throws', async () => {
    nativeModule.getDisplayPrice.mockRejectedValue(STOREKIT_ERROR);

    await expect(service.getProduct()).resolves.toBeNull();
  });

  it('returns null offline even when StoreKit has a cached price', async () => {
    setOnline(false);

    await expect(service.getProduct()).resolves.toBeNull();
  });
});

describe('buy', () => {
  it('returns owned for a verified transaction and leaves it unfinished', async () => {
    await expect(service.buy()).resolves.toEqual({ ...OWNED, acknowledge: expect.any(Function) });
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('returns unknown for an unverified transaction', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({
      outcome: 'success',
      transaction: UNVERIFIED_TRANSACTION,
    });

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
  });

  it('reads the history when StoreKit returns a revoked transaction', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({
      outcome: 'success',
      transaction: REVOKED_TRANSACTION,
    });
    nativeModule.getAllTransactions.mockResolvedValue([REVOKED_TRANSACTION, VALID_TRANSACTION]);

    await expect(service.buy()).resolves.toEqual(OWNED);
  });

  it.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['purchaseError', 'cancelled'],
    ['productNotFound', 'unknown'],
    ['unrecognized', 'unknown'],
  ] as const)('maps the outcome %s to %s', async (outcome, status) => {
    nativeModule.purchaseProduct.mockResolvedValue({ outcome });

    await expect(service.buy()).resolves.toEqual({ status });
  });

  it('returns unknown when StoreKit throws', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(STOREKIT_ERROR);

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
  });

  it('does not open the purchase sheet offline', async () => {
    setOnline(false);

    await expect(service.buy()).resolves.toEqual(UNKNOWN);
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('currentEntitlement', () => {
  it.each([
    ['no transaction', [], ABSENT],
    ['another product', [createTransaction({ productId: 'other' })], ABSENT],
    ['a valid transaction', [VALID_TRANSACTION], OWNED],
    ['a refund', [REVOKED_TRANSACTION], REVOKED],
    ['a repurchase after a refund', [REVOKED_TRANSACTION, VALID_TRANSACTION], OWNED],
    ['an unverified transaction', [UNVERIFIED_TRANSACTION], UNKNOWN],
    ['an unverified refund', [{ ...REVOKED_TRANSACTION, isVerified: false }], UNKNOWN],
    ['unverified and valid transactions', [UNVERIFIED_TRANSACTION, VALID_TRANSACTION], OWNED],
    ['unverified and revoked transactions', [UNVERIFIED_TRANSACTION, REVOKED_TRANSACTION], REVOKED],
  ])('interprets a history with %s', async (_description, transactions, expectedResult) => {
    nativeModule.getAllTransactions.mockResolvedValue(transactions);

    await expect(service.currentEntitlement()).resolves.toStrictEqual(expectedResult);
  });

  it('reads the cached history offline', async () => {
    setOnline(false);
    nativeModule.getAllTransactions.mockResolvedValue([VALID_TRANSACTION]);

    await expect(service.currentEntitlement()).resolves.toEqual(OWNED);
  });

  it('does not show the sign-in prompt', async () => {
    await service.currentEntitlement();

    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });

  it('returns unknown when the query rejects', async () => {
    nativeModule.getAllTransactions.mockRejectedValue(STOREKIT_ERROR);

    await expect(service.currentEntitlement()).resolves.toEqual(UNKNOWN);
  });

  it('returns unknown when the query times out', async () => {
    nativeModule.getAllTransactions.mockImplementation(createPendingPromise);

    await expect(settleAfterTimeout(service.currentEntitlement())).resolves.toEqual(UNKNOWN);
  });
});

describe('an unfinished revoked transaction', () => {
  beforeEach(() => {
    nativeModule.getAllTransactions.mockResolvedValue([REVOKED_TRANSACTION]);
    nativeModule.getUnfinishedTransactions.mockResolvedValue([REVOKED_TRANSACTION]);
  });

  it('is finished by the entitlement query', async () => {
    await service.currentEntitlement();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(REVOKED_TRANSACTION.id);
  });

  it('is reported as revoked when finishing fails', async () => {
    nativeModule.finishTransaction.mockRejectedValue(STOREKIT_ERROR);

    await expect(service.currentEntitlement()).resolves.toEqual(REVOKED);
  });
});

describe('an unfinished valid transaction', () => {
  beforeEach(() => {
    nativeModule.getAllTransactions.mockResolvedValue([VALID_TRANSACTION]);
    nativeModule.getUnfinishedTransactions.mockResolvedValue([VALID_TRANSACTION]);
  });

  it('is not finished by the entitlement query', async () => {
    await service.currentEntitlement();

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('is finished by acknowledge', async () => {
    const acknowledge = getAcknowledge(await service.currentEntitlement());

    await acknowledge();

    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(VALID_TRANSACTION.id);
  });

  it('makes acknowledge reject when finishing times out', async () => {
    nativeModule.finishTransaction.mockImplementation(createPendingPromise);
    const acknowledge = getAcknowledge(await service.currentEntitlement());

    await expect(settleAfterTimeout(acknowledge())).rejects.toThrow('finishTransaction timed out');
  });
});

describe('restore', () => {
  it('reads the history after a sign-in that outlasts the store timeout', async () => {
    nativeModule.syncTransactions.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, USER_DELAY_MS));
      nativeModule.getAllTransactions.mockResolvedValue([VALID_TRANSACTION]);
      return 'success';
    });

    const result = service.restore();
    await jest.advanceTimersByTimeAsync(USER_DELAY_MS);

    await expect(result).resolves.toEqual(OWNED);
  });

  it('returns absent when there is nothing to restore', async () => {
    await expect(service.restore()).resolves.toEqual(ABSENT);
  });

  it('returns cancelled when the user dismisses the sign-in prompt', async () => {
    nativeModule.syncTransactions.mockResolvedValue('userCancelled');

    await expect(service.restore()).resolves.toEqual({ status: 'cancelled' });
  });

  it('returns unknown when the sync fails', async () => {
    nativeModule.syncTransactions.mockRejectedValue(STOREKIT_ERROR);

    await expect(service.restore()).resolves.toEqual(UNKNOWN);
  });

  it('does not sync offline', async () => {
    setOnline(false);

    await expect(service.restore()).resolves.toEqual(UNKNOWN);
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('addTransactionListener', () => {
  it('reports updates until it is unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = service.addTransactionListener(listener);

    nativeModule.emitEvent();
    unsubscribe();
    nativeModule.emitEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
