import type { Entitlement } from '@/db/records';

import { FULL_VERSION_PRODUCT_ID, type StoreResult } from './purchase-service';

/** How long a store without a refund signal must omit the purchase before the app locks. */
const ABSENCE_GRACE_PERIOD_MS = 72 * 3_600_000;

export const NO_ENTITLEMENT: Entitlement = {
  productId: FULL_VERSION_PRODUCT_ID,
  fullUnlocked: false,
  transactionId: null,
  verifiedAt: null,
  firstAbsentAt: null,
  lockReason: null,
};

/** Returns `entitlement` itself when `result` changes nothing. */
export function applyStoreResult(
  entitlement: Entitlement,
  result: StoreResult,
  now: number,
): Entitlement {
  if (result.status === 'owned') {
    const { transactionId } = result;
    return { ...NO_ENTITLEMENT, fullUnlocked: true, transactionId, verifiedAt: now };
  }
  if (!entitlement.fullUnlocked) return entitlement;
  if (result.status === 'revoked') return { ...NO_ENTITLEMENT, lockReason: 'revoked' };

  if (result.status === 'absent' && result.mayIndicateRefund) {
    if (entitlement.firstAbsentAt === null) return { ...entitlement, firstAbsentAt: now };
    if (now - entitlement.firstAbsentAt >= ABSENCE_GRACE_PERIOD_MS) {
      return { ...NO_ENTITLEMENT, lockReason: 'absent' };
    }
  }
  return entitlement;
}
