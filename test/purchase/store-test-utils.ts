import { getNetworkStateAsync } from 'expo-network';

import type { StoreResult } from '@/lib/purchase/purchase-service';
import { STORE_TIMEOUT_MS } from '@/lib/purchase/store/store-client';

/** Requires the test file to mock expo-network. */
export function setOnline(isInternetReachable: boolean): void {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isInternetReachable });
}

export function getAcknowledge(result: StoreResult): () => Promise<void> {
  if (result.status !== 'owned' || !result.acknowledge) {
    throw new Error(`Expected a result with acknowledge, received ${JSON.stringify(result)}`);
  }
  return result.acknowledge;
}

/** Advances the fake timers by the store timeout, then settles like `request`. */
export async function settleAfterTimeout<T>(request: Promise<T>): Promise<T> {
  await Promise.allSettled([request, jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS)]);
  return request;
}
