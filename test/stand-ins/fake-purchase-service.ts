import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseService, StoreResult } from '@/lib/purchase/purchase-service';

export interface StoreSwitches {
  price: string;
  /** `unresponsive` never settles a price request. */
  connection: 'online' | 'offline' | 'unresponsive';
  buyOutcome: 'success' | 'cancel' | 'pending';
  /** What the store account holds. */
  purchase: 'none' | 'pending' | 'owned' | 'refunded';
  /** When false, only Restore finds an owned purchase, as before sign-in on a new install. */
  isSignedIn: boolean;
  /** `play` has no refund signal: a refunded purchase is absent. */
  vendor: 'app-store' | 'play';
  isAcknowledged: boolean;
  failsAcknowledgement: boolean;
  acknowledgeCallCount: number;
}

export interface FakePurchaseService extends PurchaseService {
  switches: StoreApi<StoreSwitches>;
  emitTransactionUpdate(): void;
}

const DEFAULT_SWITCHES: StoreSwitches = {
  price: '€14.99',
  connection: 'online',
  buyOutcome: 'success',
  purchase: 'none',
  isSignedIn: true,
  vendor: 'app-store',
  isAcknowledged: true,
  failsAcknowledgement: false,
  acknowledgeCallCount: 0,
};

export function createFakePurchaseService(): FakePurchaseService {
  const switches = createStore(() => DEFAULT_SWITCHES);
  const listeners = new Set<() => void>();

  async function acknowledge(): Promise<void> {
    const { failsAcknowledgement, acknowledgeCallCount } = switches.getState();
    switches.setState({ acknowledgeCallCount: acknowledgeCallCount + 1 });
    if (failsAcknowledgement) throw new Error('acknowledgePurchase failed with responseCode 12');
    switches.setState({ isAcknowledged: true });
  }

  async function currentEntitlement(): Promise<StoreResult> {
    const { connection, purchase, isSignedIn, vendor, isAcknowledged } = switches.getState();
    const absent: StoreResult = { status: 'absent', mayIndicateRefund: vendor === 'play' };
    if (connection !== 'online') return { status: 'unknown' };
    if (!isSignedIn || purchase === 'none') return absent;
    if (purchase === 'pending') return { status: 'pending' };
    if (purchase === 'refunded') return vendor === 'play' ? absent : { status: 'revoked' };
    return {
      status: 'owned',
      transactionId: 'transaction-1',
      acknowledge: isAcknowledged ? undefined : acknowledge,
    };
  }

  return {
    switches,
    currentEntitlement,
    async getProduct() {
      const { connection, price } = switches.getState();
      if (connection === 'unresponsive') return new Promise(() => {});
      return connection === 'online' ? { price } : null;
    },
    async buy() {
      const { connection, buyOutcome } = switches.getState();
      if (connection !== 'online') return { status: 'unknown' };
      if (buyOutcome === 'cancel') return { status: 'cancelled' };
      const purchase = buyOutcome === 'success' ? 'owned' : 'pending';
      switches.setState({ purchase, isSignedIn: true, isAcknowledged: false });
      return currentEntitlement();
    },
    restore() {
      if (switches.getState().connection === 'online') switches.setState({ isSignedIn: true });
      return currentEntitlement();
    },
    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitTransactionUpdate() {
      for (const listener of listeners) listener();
    },
  };
}
