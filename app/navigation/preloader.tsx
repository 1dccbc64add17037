import { useEffect, useState, type ReactElement } from 'react';

import {
  useCalendarQuery,
  useLogbookQuery,
  useLoggedProgramSessionsQuery,
} from '@/hooks/use-database-queries';
import { useActiveHorse } from '@/hooks/use-ownership';
import { useToday } from '@/hooks/use-today';
import { getWeekRange, getWeekStart } from '@/lib/dates/local-date';

const PRELOAD_DELAY_MS = 300;

/** Keeps the first query of each tab cached, so that the tab opens with its data. */
function TabQueries(): null {
  const horseId = useActiveHorse().id;
  useCalendarQuery(horseId, getWeekRange(getWeekStart(useToday())));
  useLoggedProgramSessionsQuery(horseId);
  useLogbookQuery(horseId);
  return null;
}

/** The ring's module loads Reanimated and react-native-svg, the slowest libraries to evaluate. */
function loadRunnerModules(): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated for its side effect
  require('@/components/runner/countdown-ring');
}

/** Prepares the other screens while the user reads Today. */
export function Preloader(): ReactElement | null {
  const [isDue, setIsDue] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => {
      loadRunnerModules();
      setIsDue(true);
    }, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  return isDue ? <TabQueries /> : null;
}
