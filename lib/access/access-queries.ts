import type { Database } from '@/db/database';
import type { Entitlement, Horse } from '@/db/records';
import { listHorses } from '@/lib/horses/horse-queries';
import { readEntitlement } from '@/lib/purchase/entitlement-queries';

import { isAllowed, type AccessRequest, type AccessState } from './access-rules';

/** What the user owns, and the access that follows from it. */
export interface Ownership extends AccessState {
  /** Oldest first. */
  horses: Horse[];
  lockReason: Entitlement['lockReason'];
}

export class AccessDeniedError extends Error {}

export async function readOwnership(database: Database): Promise<Ownership> {
  const horses = await listHorses(database);
  const { fullUnlocked, lockReason } = await readEntitlement(database);
  return { horses, fullUnlocked, lockReason, freeHorseId: horses.at(0)?.id ?? null };
}

export function assertAllowed(access: AccessState, request: AccessRequest): void {
  if (!isAllowed(access, request)) {
    throw new AccessDeniedError(`Request ${JSON.stringify(request)} requires the full version`);
  }
}

/** Runs `write` in a transaction, or rejects with AccessDeniedError if `request` is not allowed. */
export function runAuthorizedWrite<Result>(
  database: Database,
  request: AccessRequest,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    assertAllowed(await readOwnership(transaction), request);
    return write(transaction);
  });
}
