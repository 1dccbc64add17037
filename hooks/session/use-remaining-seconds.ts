import { useCallback, useSyncExternalStore } from 'react';

import { getRemainingMs, isRunning, type Countdown } from '@/lib/runner/countdown';

/** Calls `onChange` at each whole second of a running countdown. Returns the unsubscribe function. */
function subscribeToSeconds(countdown: Countdown, onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const remainingMs = getRemainingMs(countdown, performance.now());
    if (!isRunning(countdown) || remainingMs === 0) return;
    timeout = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      Math.ceil(remainingMs % 1000) || 1000,
    );
  }

  scheduleTick();
  return () => clearTimeout(timeout);
}

/** Re-renders only the calling component, once per second. */
export function useRemainingSeconds(countdown: Countdown): number {
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToSeconds(countdown, onChange),
    [countdown],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.ceil(getRemainingMs(countdown, performance.now()) / 1000),
  );
}
