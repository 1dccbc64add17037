import type { Database } from '@/db/database';
import type { Entitlement } from '@/db/records';
import { entitlements } from '@/db/schema';

export async function saveEntitlement(database: Database, entitlement: Entitlement): Promise<void> {
  await database
    .insert(entitlements)
    .values(entitlement)
    .onConflictDoUpdate({ target: entitlements.productId, set: entitlement });
}

export async function clearLockReason(database: Database): Promise<void> {
  await database.update(entitlements).set({ lockReason: null });
}
