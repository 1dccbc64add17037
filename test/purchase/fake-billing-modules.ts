import { FULL_VERSION_PRODUCT_ID } from '@/lib/purchase/purchase-service';
import type {
  AppStoreBillingModule,
  AppStoreTransaction,
} from '@/modules/store-billing/app-store-billing';
import {
  type PlayBillingModule,
  type PlayPurchase,
  type PlayPurchasesResponse,
  PlayPurchaseState,
  PlayResponseCode,
} from '@/modules/store-billing/play-billing';

interface FakeEmitter<Payload> {
  addListener: jest.Mock;
  emitEvent(payload: Payload): void;
  getListenerCount(): number;
}

export type FakeAppStoreModule = jest.Mocked<AppStoreBillingModule> & FakeEmitter<void>;
export type FakePlayModule = jest.Mocked<PlayBillingModule> & FakeEmitter<PlayPurchasesResponse>;

function createFakeEmitter<Payload>(): FakeEmitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    addListener: jest.fn((_eventName: string, listener: (payload: Payload) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    }),
    emitEvent: (payload) => listeners.forEach((listener) => listener(payload)),
    getListenerCount: () => listeners.size,
  };
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

export function createTransaction(
  overrides: Partial<AppStoreTransaction> = {},
): AppStoreTransaction {
  return {
    id: '1001',
    productId: FULL_VERSION_PRODUCT_ID,
    isVerified: true,
    hasRevocationDate: false,
    ...overrides,
  };
}

export function createPurchase(overrides: Partial<PlayPurchase> = {}): PlayPurchase {
  return {
    productIds: [FULL_VERSION_PRODUCT_ID],
    purchaseToken: 'purchase-token',
    purchaseState: PlayPurchaseState.PURCHASED,
    isAcknowledged: false,
    ...overrides,
  };
}

/** By default the product is listed, the history is empty and every call succeeds. */
export function createFakeAppStoreModule(): FakeAppStoreModule {
  return {
    ...createFakeEmitter<void>(),
    getDisplayPrice: jest.fn().mockResolvedValue('149,00 kr'),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ outcome: 'success', transaction: createTransaction() }),
    syncTransactions: jest.fn().mockResolvedValue('success'),
    getAllTransactions: jest.fn().mockResolvedValue([]),
    getUnfinishedTransactions: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
  };
}

/** By default the product has one offer, nothing is owned and every call responds with OK. */
export function createFakePlayModule(): FakePlayModule {
  const responseCode = PlayResponseCode.OK;
  const offers = [{ formattedPrice: '14,99 €', offerToken: 'offer-token' }];
  return {
    ...createFakeEmitter<PlayPurchasesResponse>(),
    startConnection: jest.fn().mockResolvedValue(responseCode),
    queryOffers: jest.fn().mockResolvedValue({ responseCode, offers, defaultOffer: null }),
    launchBillingFlow: jest.fn().mockResolvedValue(responseCode),
    queryPurchases: jest.fn().mockResolvedValue({ responseCode, purchases: [] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(responseCode),
  };
}
