import { withTimeout } from '@/lib/async/with-timeout';
import type { StoreProduct, StoreResult } from '@/lib/purchase/purchase-service';

/** The timeout of a store request that does not wait for the user. */
export const STORE_TIMEOUT_MS = 10_000;

/** One store's interpretation of its native module. Any method may reject or never settle. */
export interface StoreClient {
  queryProduct(): Promise<StoreProduct | null>;
  purchaseProduct(): Promise<StoreResult>;
  /** Refreshes the device's purchase history. Absent when the store needs no such step. */
  syncPurchases?: () => Promise<'success' | 'userCancelled'>;
  queryEntitlement(): Promise<StoreResult>;
  addTransactionListener(listener: () => void): () => void;
}

/** Rejects if `request` is still pending after STORE_TIMEOUT_MS. It must not resolve to `null`. */
export async function awaitResponse<T>(requestName: string, request: Promise<T>): Promise<T> {
  const response = await withTimeout<T | null>(request, STORE_TIMEOUT_MS, null);
  if (response === null) {
    throw new Error(`${requestName} timed out after ${STORE_TIMEOUT_MS} ms`);
  }
  return response;
}
