import { useEffect } from 'react';

import { CountdownRing } from '@/components/runner/countdown-ring';

const PRELOAD_DELAY_MS = 300;

/**
 * Evaluates Reanimated and react-native-svg while the user reads Today, instead of when a session
 * starts. With Metro's inline requires, the first reference to an import evaluates its module.
 */
export function useRunnerPreload(): void {
  useEffect(() => {
    const timeout = setTimeout(() => CountdownRing, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
}
