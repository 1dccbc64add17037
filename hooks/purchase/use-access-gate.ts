import { useEffect, useRef } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAccess } from '@/hooks/use-ownership';
import { isAllowed, type AccessRequest } from '@/lib/access/access-rules';

/**
 * Returns a function that runs `action` if `request` is allowed. Otherwise it opens the Paywall,
 * and runs `action` on return if the user has unlocked the full version there.
 */
export function useAccessGate(): (request: AccessRequest, action: () => void) => void {
  const navigation = useAppNavigation();
  const access = useAccess();
  const pendingRef = useRef<{ request: AccessRequest; action: () => void } | null>(null);

  useEffect(() => {
    return navigation.addListener('focus', () => {
      const pending = pendingRef.current;
      pendingRef.current = null;
      if (pending && isAllowed(access, pending.request)) pending.action();
    });
  }, [navigation, access]);

  return function requireAccess(request, action) {
    if (isAllowed(access, request)) {
      action();
      return;
    }
    pendingRef.current = { request, action };
    navigation.navigate('Paywall');
  };
}
