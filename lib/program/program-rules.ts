import { getExercise } from '@/content/exercises';
import type { ProgramSession } from '@/content/types';
import { WINTER_PROGRAM } from '@/content/winter-program';
import {
  addLocalDays,
  addLocalWeeks,
  type DateRange,
  type LocalDate,
} from '@/lib/dates/local-date';
import type { PlanDayContent } from '@/lib/plan/plan-rules';
import { toDefaultItem, type SessionOutline } from '@/lib/session/session-outline';

import type { ProgramSchedule } from './program-form';

export interface ProgramProgress {
  doneCount: number;
  totalCount: number;
  /** The first session that is not done. */
  nextSession: ProgramSession | undefined;
}

export function getProgramProgress(loggedSessionIds: readonly string[]): ProgramProgress {
  const { sessions } = WINTER_PROGRAM;
  const remainingSessions = sessions.filter((session) => !loggedSessionIds.includes(session.id));
  return {
    doneCount: sessions.length - remainingSessions.length,
    totalCount: sessions.length,
    nextSession: remainingSessions.at(0),
  };
}

export function outlineProgramSession(session: ProgramSession): SessionOutline {
  return {
    source: 'program',
    programSessionId: session.id,
    setting: session.setting,
    items: session.exerciseIds.map((id) => toDefaultItem(getExercise(id))),
  };
}

export function getScheduleRange(days: readonly PlanDayContent[]): DateRange {
  return { start: days[0].date, end: days[days.length - 1].date };
}

/** Returns one plan day for each session of the program, in date order. */
export function scheduleProgram({
  firstWeekStart,
  weekdayIndexes,
  time,
}: ProgramSchedule): PlanDayContent[] {
  const sortedIndexes = [...weekdayIndexes].sort((first, second) => first - second);
  return WINTER_PROGRAM.sessions.map((session) => {
    const weekStart = addLocalWeeks(firstWeekStart, session.week - 1);
    return {
      date: addLocalDays(weekStart, sortedIndexes[session.order - 1]),
      type: 'session',
      time,
      programSessionId: session.id,
      items: outlineProgramSession(session).items,
    };
  });
}

export interface ScheduleImpact {
  /** The remaining days of an earlier schedule, which a new one replaces. */
  previousDates: LocalDate[];
  /** How many other planned days the new schedule overwrites. */
  conflictCount: number;
}

export function getScheduleImpact(
  newDays: readonly PlanDayContent[],
  existingDays: readonly PlanDayContent[],
  today: LocalDate,
): ScheduleImpact {
  const previousDates = existingDays
    .filter((day) => day.programSessionId !== null && day.date >= today)
    .map((day) => day.date);
  const conflicts = existingDays.filter(
    ({ date }) => !previousDates.includes(date) && newDays.some((day) => day.date === date),
  );
  return { previousDates, conflictCount: conflicts.length };
}
