import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppStateEvent } from '@/hooks/use-app-state-event';
import { useRuntime } from '@/hooks/use-runtime';
import { withTimeout } from '@/lib/async/with-timeout';
import type { StoreProduct } from '@/lib/purchase/purchase-service';

const PRICE_TIMEOUT_MS = 8000;

/** The data is `null` when the store is unavailable. It is requested again on every visit. */
export function useStoreProduct(isVisible: boolean): UseQueryResult<StoreProduct | null> {
  const { purchases } = useRuntime().services;
  const query = useQuery({
    queryKey: ['storeProduct'],
    queryFn: () => withTimeout(purchases.getProduct(), PRICE_TIMEOUT_MS, null),
    enabled: isVisible,
    staleTime: 0,
    gcTime: 0,
  });
  useAppStateEvent('active', () => {
    if (isVisible) void query.refetch();
  });
  return query;
}
