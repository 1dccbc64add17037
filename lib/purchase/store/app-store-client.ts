import {
  FULL_VERSION_PRODUCT_ID,
  type StoreProduct,
  type StoreResult,
} from '@/lib/purchase/purchase-service';
import { awaitResponse, type StoreClient } from '@/lib/purchase/store/store-client';
import type {
  AppStoreBillingModule,
  AppStoreTransaction,
} from '@/modules/store-billing/app-store-billing';

function isForFullVersion(transaction: AppStoreTransaction): boolean {
  return transaction.productId === FULL_VERSION_PRODUCT_ID;
}

function isOwned(transaction: AppStoreTransaction): boolean {
  return transaction.isVerified && !transaction.hasRevocationDate;
}

function isRevoked(transaction: AppStoreTransaction): boolean {
  return transaction.isVerified && transaction.hasRevocationDate;
}

/** Interprets StoreKit 2 transactions and purchase outcomes. */
export function createAppStoreClient(nativeModule: AppStoreBillingModule): StoreClient {
  async function finishTransaction(transactionId: string): Promise<void> {
    const request = nativeModule.finishTransaction(transactionId).then(() => true);
    await awaitResponse('finishTransaction', request);
  }

  function createUnfinishedResult(transactionId: string): StoreResult {
    return { status: 'owned', transactionId, acknowledge: () => finishTransaction(transactionId) };
  }

  async function queryProduct(): Promise<StoreProduct | null> {
    const price = await nativeModule.getDisplayPrice(FULL_VERSION_PRODUCT_ID);
    return price ? { price } : null;
  }

  async function queryEntitlement(): Promise<StoreResult> {
    const transactions = (await nativeModule.getAllTransactions()).filter(isForFullVersion);
    const unfinished = (await nativeModule.getUnfinishedTransactions()).filter(isForFullVersion);

    // StoreKit redelivers a revoked transaction until it is finished. It stays in the history, so
    // finishing needs no prior save, and the next query retries a failure.
    void Promise.allSettled(unfinished.filter(isRevoked).map(({ id }) => finishTransaction(id)));

    const owned = transactions.find(isOwned);
    if (owned) {
      const isUnfinished = unfinished.some(({ id }) => id === owned.id);
      return isUnfinished
        ? createUnfinishedResult(owned.id)
        : { status: 'owned', transactionId: owned.id };
    }
    if (transactions.some(isRevoked)) {
      return { status: 'revoked' };
    }
    if (transactions.some(({ isVerified }) => !isVerified)) {
      return { status: 'unknown' };
    }
    return { status: 'absent', mayIndicateRefund: false };
  }

  async function interpretPurchasedTransaction(
    transaction: AppStoreTransaction,
  ): Promise<StoreResult> {
    if (isOwned(transaction)) {
      return createUnfinishedResult(transaction.id);
    }
    // One revoked transaction does not rule out another valid one, so the whole history decides.
    return isRevoked(transaction) ? queryEntitlement() : { status: 'unknown' };
  }

  async function purchaseProduct(): Promise<StoreResult> {
    const response = await nativeModule.purchaseProduct(FULL_VERSION_PRODUCT_ID);
    switch (response.outcome) {
      case 'success':
        return interpretPurchasedTransaction(response.transaction);
      case 'pending':
        return { status: 'pending' };
      case 'userCancelled':
      case 'purchaseError':
        return { status: 'cancelled' };
      case 'productNotFound':
      case 'unrecognized':
        return { status: 'unknown' };
    }
  }

  function addTransactionListener(listener: () => void): () => void {
    const subscription = nativeModule.addListener('onTransactionUpdated', () => listener());
    return () => subscription.remove();
  }

  return {
    queryProduct,
    purchaseProduct,
    syncPurchases: () => nativeModule.syncTransactions(),
    queryEntitlement,
    addTransactionListener,
  };
}
