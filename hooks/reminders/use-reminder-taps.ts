import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { useWrite } from '@/hooks/use-write';
import { selectHorse } from '@/lib/horses/horse-writes';
import { EDITING_ROUTES } from '@/lib/navigation/routes';

/** Opens Today for the horse of a tapped notification, unless a session or a form is open. */
export function useReminderTaps(): void {
  const { services } = useRuntime();
  const navigation = useAppNavigation();
  const runWrite = useWrite();

  const onTap = useEffectEvent(async (horseId: string) => {
    if (navigation.getState().routes.some((route) => EDITING_ROUTES.includes(route.name))) return;
    await runWrite((database) => selectHorse(database, horseId));
    navigation.popTo('Tabs', { screen: 'Today' });
  });

  useEffect(() => services.reminders.addTapListener((horseId) => onTap(horseId)), [services]);
}
