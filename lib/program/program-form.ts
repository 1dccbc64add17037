import type { ParseKeys } from 'i18next';
import { z } from 'zod/v3';

import { WINTER_PROGRAM } from '@/content/winter-program';
import { addLocalDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '@/lib/dates/local-date';
import { localDateRule, localTimeRule } from '@/lib/validation/field-rules';

const SESSIONS_PER_WEEK = WINTER_PROGRAM.sessions.length / WINTER_PROGRAM.weeks;

export const programScheduleSchema = z.object({
  firstWeekStart: localDateRule,
  /** 0 is Monday. */
  weekdayIndexes: z
    .array(z.number())
    .length(SESSIONS_PER_WEEK, 'validation.weekdayCount' satisfies ParseKeys),
  time: localTimeRule.nullable(),
});

export type ProgramSchedule = z.infer<typeof programScheduleSchema>;

/** Monday, Wednesday and Saturday, from the first Monday that is not in the past. */
export function getDefaultSchedule(today: LocalDate): ProgramSchedule {
  const firstWeekStart = getWeekStart(addLocalDays(today, DAYS_PER_WEEK - 1));
  return { firstWeekStart, weekdayIndexes: [0, 2, 5], time: null };
}
