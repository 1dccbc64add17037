export const FULL_VERSION_PRODUCT_ID = 'kavio_full_version';

export interface StoreProduct {
  /** Localized by the store, with its currency. */
  price: string;
}

export type StoreResult =
  | {
      status: 'owned';
      transactionId: string;
      /** Present while the store awaits confirmation. Call it after the entitlement is saved. */
      acknowledge?: () => Promise<void>;
    }
  /** The store states that the purchase was refunded or revoked. */
  | { status: 'revoked' }
  /** The purchase awaits payment or approval. */
  | { status: 'pending' }
  | {
      status: 'absent';
      /** True for an online response from a store that has no explicit refund signal. */
      mayIndicateRefund: boolean;
    }
  /** The user cancelled, or the store refused the purchase. */
  | { status: 'cancelled' }
  /** Offline, timeout or store error: the result carries no information about ownership. */
  | { status: 'unknown' };

/** The app stores' own billing. No method rejects: failures resolve to `null` or `unknown`. */
export interface PurchaseService {
  /** Resolves to `null` when the store is unavailable. */
  getProduct(): Promise<StoreProduct | null>;
  buy(): Promise<StoreResult>;
  /** May show the store's sign-in prompt, so only a user action calls it. */
  restore(): Promise<StoreResult>;
  currentEntitlement(): Promise<StoreResult>;
  /** Reports transactions that change outside `buy`. Returns the unsubscribe function. */
  addTransactionListener(listener: () => void): () => void;
}
