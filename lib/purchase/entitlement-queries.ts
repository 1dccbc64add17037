import type { Database } from '@/db/database';
import type { Entitlement } from '@/db/records';
import { entitlements } from '@/db/schema';

import { NO_ENTITLEMENT } from './entitlement-rules';

export async function readEntitlement(database: Database): Promise<Entitlement> {
  const rows = await database.select().from(entitlements);
  return rows.at(0) ?? NO_ENTITLEMENT;
}
