import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` after the first frame. For content that starts below the visible area. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}
