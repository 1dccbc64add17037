import { LIMITS } from '@/constants/limits';
import type { PlanDay, PlanItem } from '@/db/records';
import { addLocalWeeks, type LocalDate, type LocalTime } from '@/lib/dates/local-date';

/** Applies to a planned session that has no time. */
export const DEFAULT_SESSION_TIME: LocalTime = '17:00';

export type PlanDayContent = Omit<PlanDay, 'id' | 'horseId'>;

/** A copy drops `programSessionId`: it is an ordinary session with the same exercises. */
export function copyToNextWeek(days: readonly PlanDayContent[]): PlanDayContent[] {
  return days.map((day) => ({ ...day, date: addLocalWeeks(day.date, 1), programSessionId: null }));
}

export function isPlanDayFull(day: PlanDayContent): boolean {
  return day.items.length >= LIMITS.maxItemCount;
}

/** Appends `item` to a session. Any other day becomes a session of that one item. */
export function appendPlanItem(
  day: PlanDayContent | undefined,
  date: LocalDate,
  item: PlanItem,
): PlanDayContent {
  if (day?.type === 'session') return { ...day, items: [...day.items, item] };
  return { date, type: 'session', time: null, programSessionId: null, items: [item] };
}
