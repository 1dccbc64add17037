import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRuntime } from '@/hooks/use-runtime';
import { useWrite } from '@/hooks/use-write';
import { selectHorse } from '@/lib/horses/horse-writes';

/** Opens Today for the horse of a tapped notification. */
export function useReminderTaps(): void {
  const { services } = useRuntime();
  const navigation = useAppNavigation();
  const runWrite = useWrite();

  const onTap = useEffectEvent(async (horseId: string) => {
    await runWrite((database) => selectHorse(database, horseId));
    navigation.popTo('Tabs', { screen: 'Today' });
  });

  useEffect(() => services.reminders.addTapListener((horseId) => onTap(horseId)), [services]);
}
