import { awaitResponse } from '@/lib/purchase/store/store-client';
import {
  type PlayBillingModule,
  type PlayOffer,
  type PlayPurchase,
  PlayResponseCode,
} from '@/modules/store-billing/play-billing';

/** Each request connects first, and rejects on a timeout or a response code other than OK. */
export interface PlayRequests {
  /** Resolves to `null` when Play has no offer for `productId`. */
  queryOffer(productId: string): Promise<PlayOffer | null>;
  queryPurchases(): Promise<PlayPurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
}

function assertResponseOk(requestName: string, responseCode: number): void {
  if (responseCode !== PlayResponseCode.OK) {
    throw new Error(`${requestName} failed with responseCode ${responseCode}`);
  }
}

export function createPlayRequests(nativeModule: PlayBillingModule): PlayRequests {
  // Play refuses overlapping connection attempts, so concurrent requests share one.
  let connectionAttempt: Promise<number> | null = null;

  async function ensureConnection(): Promise<void> {
    connectionAttempt ??= awaitResponse('startConnection', nativeModule.startConnection());
    try {
      assertResponseOk('startConnection', await connectionAttempt);
    } finally {
      connectionAttempt = null;
    }
  }

  async function queryOffer(productId: string): Promise<PlayOffer | null> {
    await ensureConnection();
    const response = await awaitResponse('queryOffers', nativeModule.queryOffers(productId));
    assertResponseOk('queryOffers', response.responseCode);
    return response.offers[0] ?? response.defaultOffer;
  }

  async function queryPurchases(): Promise<PlayPurchase[]> {
    await ensureConnection();
    const response = await awaitResponse('queryPurchases', nativeModule.queryPurchases());
    assertResponseOk('queryPurchases', response.responseCode);
    return response.purchases;
  }

  async function acknowledgePurchase(purchaseToken: string): Promise<void> {
    await ensureConnection();
    const request = nativeModule.acknowledgePurchase(purchaseToken);
    const responseCode = await awaitResponse('acknowledgePurchase', request);
    assertResponseOk('acknowledgePurchase', responseCode);
  }

  return { queryOffer, queryPurchases, acknowledgePurchase };
}
