import { Mutex } from 'async-mutex';

import type { Database } from '@/db/database';

import { readEntitlement } from './entitlement-queries';
import { applyStoreResult } from './entitlement-rules';
import { saveEntitlement } from './entitlement-writes';
import type { PurchaseService, StoreResult } from './purchase-service';

export type StoreRequest = 'buy' | 'restore' | 'currentEntitlement';

/** Sends `request` to the store and saves the entitlement that follows from its result. */
export type EntitlementSync = (request: StoreRequest) => Promise<StoreResult['status']>;

/** Requests run one at a time, so an old result cannot overwrite a newer one. */
export function createEntitlementSync(
  database: Database,
  purchases: PurchaseService,
  onAccessChange: () => Promise<void>,
): EntitlementSync {
  const mutex = new Mutex();
  return (request) =>
    mutex.runExclusive(async () => {
      const result = await purchases[request]();
      const previous = await readEntitlement(database);
      const next = applyStoreResult(previous, result, Date.now());
      if (next !== previous) await saveEntitlement(database, next);
      if (next.fullUnlocked !== previous.fullUnlocked) await onAccessChange();

      if (result.status === 'owned') {
        // The store keeps reporting an unacknowledged purchase, so the next request retries.
        await result
          .acknowledge?.()
          .catch((error) => console.warn('Acknowledgement failed', error));
      }
      return result.status;
    });
}
