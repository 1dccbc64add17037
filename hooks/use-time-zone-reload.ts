import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppNavigation } from './use-app-navigation';
import { useAppStateEvent } from './use-app-state-event';

function getDeviceTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the time zone until it restarts, so the app reloads after a change of zone.
 * It does so only while the calling screen is focused, which must have nothing unsaved.
 */
export function useTimeZoneReload(): void {
  const navigation = useAppNavigation();
  const [launchTimeZone] = useState(getDeviceTimeZone);

  function reloadIfZoneChanged(): void {
    if (navigation.isFocused() && getDeviceTimeZone() !== launchTimeZone) {
      void reloadAppAsync('Time zone changed');
    }
  }

  useAppStateEvent('active', reloadIfZoneChanged);
  const onFocus = useEffectEvent(reloadIfZoneChanged);
  useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);
}
