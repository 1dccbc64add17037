import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { useAppStateEvent } from '@/hooks/use-app-state-event';

const KEEP_AWAKE_TAG = 'session-runner';

// Both calls reject on Android when the app has no activity.
function reportKeepAwakeError(error: unknown): void {
  console.warn('Keep-awake call failed', error);
}

function keepScreenAwake(): () => void {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(reportKeepAwakeError);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(reportKeepAwakeError);
}

/** Keeps the display on while the calling screen is focused. */
export function useScreenAwake(): void {
  useFocusEffect(keepScreenAwake);
  // The system can release the lock while the app is in the background.
  useAppStateEvent('active', keepScreenAwake);
}
