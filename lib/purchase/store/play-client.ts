import {
  FULL_VERSION_PRODUCT_ID,
  type StoreProduct,
  type StoreResult,
} from '@/lib/purchase/purchase-service';
import { isOnline } from '@/lib/purchase/store/network';
import { createPlayRequests } from '@/lib/purchase/store/play-requests';
import type { StoreClient } from '@/lib/purchase/store/store-client';
import {
  type PlayBillingModule,
  type PlayOffer,
  type PlayPurchase,
  type PlayPurchasesResponse,
  PlayPurchaseState,
  PlayResponseCode,
} from '@/modules/store-billing/play-billing';

function isForFullVersion(purchase: PlayPurchase): boolean {
  return purchase.productIds.includes(FULL_VERSION_PRODUCT_ID);
}

function isPurchased(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PlayPurchaseState.PURCHASED;
}

function isPending(purchase: PlayPurchase): boolean {
  return purchase.purchaseState === PlayPurchaseState.PENDING;
}

/** Interprets Google Play purchases and billing flow results. */
export function createPlayClient(nativeModule: PlayBillingModule): StoreClient {
  const requests = createPlayRequests(nativeModule);
  let isBillingFlowOpen = false;

  function createOwnedResult({ purchaseToken, isAcknowledged }: PlayPurchase): StoreResult {
    if (isAcknowledged) {
      return { status: 'owned', transactionId: purchaseToken };
    }
    return {
      status: 'owned',
      transactionId: purchaseToken,
      acknowledge: () => requests.acknowledgePurchase(purchaseToken),
    };
  }

  /** Returns `null` when `allPurchases` has no purchase of the full version. */
  function interpretPurchases(allPurchases: PlayPurchase[]): StoreResult | null {
    const purchases = allPurchases.filter(isForFullVersion);
    if (purchases.length === 0) {
      return null;
    }
    const completedPurchase = purchases.find(isPurchased);
    if (completedPurchase) {
      return createOwnedResult(completedPurchase);
    }
    return purchases.some(isPending) ? { status: 'pending' } : { status: 'unknown' };
  }

  async function queryProduct(): Promise<StoreProduct | null> {
    const offer = await requests.queryOffer(FULL_VERSION_PRODUCT_ID);
    return offer ? { price: offer.formattedPrice } : null;
  }

  async function queryEntitlement(): Promise<StoreResult> {
    const result = interpretPurchases(await requests.queryPurchases());
    // Play has no refunded state: the purchase disappears. Offline, its cache may just be empty.
    return result ?? { status: 'absent', mayIndicateRefund: await isOnline() };
  }

  /** An empty response to this query means that the purchase failed, and is no sign of a refund. */
  async function queryBillingFlowResult(): Promise<StoreResult> {
    return interpretPurchases(await requests.queryPurchases()) ?? { status: 'unknown' };
  }

  async function runBillingFlow({ offerToken }: PlayOffer): Promise<PlayPurchasesResponse> {
    let subscription: { remove(): void } | undefined;
    // The update can arrive before launchBillingFlow resolves, so the subscription comes first.
    const nextUpdate = new Promise<PlayPurchasesResponse>((resolve) => {
      subscription = nativeModule.addListener('onPurchasesUpdated', resolve);
    });
    isBillingFlowOpen = true;
    try {
      const responseCode = await nativeModule.launchBillingFlow(
        FULL_VERSION_PRODUCT_ID,
        offerToken,
      );
      if (responseCode !== PlayResponseCode.OK) {
        return { responseCode, purchases: [] };
      }
      return await nextUpdate;
    } finally {
      isBillingFlowOpen = false;
      subscription?.remove();
    }
  }

  async function purchaseProduct(): Promise<StoreResult> {
    // Stale product details can fail the billing flow, so each purchase queries them again.
    const offer = await requests.queryOffer(FULL_VERSION_PRODUCT_ID);
    if (!offer) {
      return { status: 'unknown' };
    }
    const { responseCode, purchases } = await runBillingFlow(offer);
    switch (responseCode) {
      case PlayResponseCode.OK:
        return interpretPurchases(purchases) ?? queryBillingFlowResult();
      case PlayResponseCode.USER_CANCELED:
        return { status: 'cancelled' };
      case PlayResponseCode.ITEM_ALREADY_OWNED:
      case PlayResponseCode.ITEM_NOT_OWNED:
        return queryBillingFlowResult();
      default:
        return { status: 'unknown' };
    }
  }

  function addTransactionListener(listener: () => void): () => void {
    const subscription = nativeModule.addListener('onPurchasesUpdated', ({ responseCode }) => {
      if (responseCode === PlayResponseCode.OK && !isBillingFlowOpen) {
        listener();
      }
    });
    return () => subscription.remove();
  }

  return { queryProduct, purchaseProduct, queryEntitlement, addTransactionListener };
}
