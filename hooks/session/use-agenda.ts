import type { UseQueryResult } from '@tanstack/react-query';

import type { Horse } from '@/db/records';
import { useCalendarQuery } from '@/hooks/use-database-queries';
import { useIsAllowed } from '@/hooks/use-ownership';
import { useSetting } from '@/hooks/use-setting';
import type { LocalDate } from '@/lib/dates/local-date';
import type { Calendar } from '@/lib/plan/plan-queries';
import { buildAgenda, type Agenda } from '@/lib/session/agenda';
import { buildDefaultSession } from '@/lib/session/default-session';

interface AgendaState {
  query: UseQueryResult<Calendar>;
  /** `null` while `query` is loading or has failed. */
  agenda: Agenda | null;
  isLogged: boolean;
}

export function useAgenda(horse: Horse, date: LocalDate): AgendaState {
  const query = useCalendarQuery(horse.id, { start: date, end: date });
  const [trainingSetting] = useSetting('trainingSetting');
  const canUsePlan = useIsAllowed({ feature: 'plan' });
  if (!query.isSuccess) return { query, agenda: null, isLogged: false };

  const planDay = canUsePlan ? query.data.planDays.at(0) : undefined;
  const agenda = buildAgenda(planDay, () => buildDefaultSession(horse, date, trainingSetting));
  return { query, agenda, isLogged: query.data.loggedDates.includes(date) };
}
