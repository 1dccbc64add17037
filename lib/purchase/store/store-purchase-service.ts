import type { PurchaseService } from '@/lib/purchase/purchase-service';
import { createAppStoreClient } from '@/lib/purchase/store/app-store-client';
import { createGuardedPurchaseService } from '@/lib/purchase/store/guarded-purchase-service';
import { createPlayClient } from '@/lib/purchase/store/play-client';
import { loadAppStoreBillingModule } from '@/modules/store-billing/app-store-billing';
import { loadPlayBillingModule } from '@/modules/store-billing/play-billing';

const UNAVAILABLE_SERVICE: PurchaseService = {
  getProduct: async () => null,
  buy: async () => ({ status: 'unknown' }),
  restore: async () => ({ status: 'unknown' }),
  currentEntitlement: async () => ({ status: 'unknown' }),
  addTransactionListener: () => () => {},
};

/** Uses the store whose native module is linked into this build. Creation sends no request. */
export function createStorePurchaseService(): PurchaseService {
  const appStoreModule = loadAppStoreBillingModule();
  if (appStoreModule) {
    return createGuardedPurchaseService(createAppStoreClient(appStoreModule));
  }
  const playModule = loadPlayBillingModule();
  if (playModule) {
    return createGuardedPurchaseService(createPlayClient(playModule));
  }
  return UNAVAILABLE_SERVICE;
}
