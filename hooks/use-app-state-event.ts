import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. */
export function useAppStateEvent(
  expectedState: 'active' | 'background',
  listener: () => void,
): void {
  const onStateEntered = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === expectedState) onStateEntered();
    });
    return () => subscription.remove();
  }, [expectedState]);
}
