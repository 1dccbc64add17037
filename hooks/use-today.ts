import { useEffect, useState } from 'react';

import { addLocalDays, toInstant, toLocalDate, type LocalDate } from '@/lib/dates/local-date';

import { useAppStateEvent } from './use-app-state-event';

/** Keeps a timeout that fires slightly early from reading the old date. */
const MIDNIGHT_MARGIN_MS = 1000;

/** The current date. It updates at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  const [today, setToday] = useState(() => toLocalDate(Date.now()));
  useAppStateEvent('active', () => setToday(toLocalDate(Date.now())));

  useEffect(() => {
    const delayMs = toInstant(addLocalDays(today, 1)).getTime() - Date.now() + MIDNIGHT_MARGIN_MS;
    const timeout = setTimeout(() => setToday(toLocalDate(Date.now())), delayMs);
    return () => clearTimeout(timeout);
  }, [today]);

  return today;
}
