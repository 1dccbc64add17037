import { useEffect, type ReactElement } from 'react';

import { Paywall } from '@/components/purchase/paywall';
import { useAccess } from '@/hooks/use-ownership';
import type { RouteProps } from '@/lib/navigation/routes';

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>): ReactElement {
  const { fullUnlocked } = useAccess();

  // Also closes when a pending purchase is confirmed while the screen is open.
  useEffect(() => {
    if (fullUnlocked) navigation.goBack();
  }, [fullUnlocked, navigation]);

  return <Paywall />;
}
