import { useEffect, type ReactElement } from 'react';

import { Paywall } from '@/components/purchase/paywall';
import { useOwnership } from '@/hooks/use-ownership';
import type { RouteProps } from '@/lib/navigation/routes';

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>): ReactElement {
  const { fullUnlocked } = useOwnership();

  // Also closes when a pending purchase is confirmed while the screen is open.
  useEffect(() => {
    if (fullUnlocked) navigation.goBack();
  }, [fullUnlocked, navigation]);

  return <Paywall />;
}
