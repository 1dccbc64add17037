import { withTimeout } from '@/lib/async/with-timeout';
import type { PurchaseService, StoreResult } from '@/lib/purchase/purchase-service';
import { isOnline } from '@/lib/purchase/store/network';
import { STORE_TIMEOUT_MS, type StoreClient } from '@/lib/purchase/store/store-client';

const UNKNOWN_RESULT: StoreResult = { status: 'unknown' };

/** Resolves to `fallback` when the device is offline or `request` rejects. */
async function requestIfOnline<T>(request: () => Promise<T>, fallback: T): Promise<T> {
  try {
    return (await isOnline()) ? await request() : fallback;
  } catch {
    return fallback;
  }
}

/**
 * Adds the rules that both stores share to `client`: the network test, the query timeout, and the
 * conversion of errors to `null` or `unknown`. The purchase sheet and the sign-in prompt wait for
 * the user, so they have no timeout.
 */
export function createGuardedPurchaseService(client: StoreClient): PurchaseService {
  function queryEntitlement(): Promise<StoreResult> {
    const query = client.queryEntitlement().catch(() => UNKNOWN_RESULT);
    return withTimeout(query, STORE_TIMEOUT_MS, UNKNOWN_RESULT);
  }

  async function restorePurchase(): Promise<StoreResult> {
    const syncOutcome = await client.syncPurchases?.();
    return syncOutcome === 'userCancelled' ? { status: 'cancelled' } : queryEntitlement();
  }

  return {
    getProduct: () => requestIfOnline(client.queryProduct, null),
    buy: () => requestIfOnline(client.purchaseProduct, UNKNOWN_RESULT),
    restore: () => requestIfOnline(restorePurchase, UNKNOWN_RESULT),
    // Both stores answer from an on-device cache, so this query also runs offline.
    currentEntitlement: queryEntitlement,
    addTransactionListener: client.addTransactionListener,
  };
}
