import { findExercise } from '@/content/exercises';
import type { GoalId } from '@/content/types';
import type { LogItem, SessionLog } from '@/db/records';
import {
  addLocalDays,
  addLocalWeeks,
  getWeekRange,
  getWeekStart,
  type DateRange,
  type LocalDate,
} from '@/lib/dates/local-date';

const SUMMARY_DAY_COUNT = 28;
const CHART_WEEK_COUNT = 8;

export interface GoalSummary {
  sessionCount: number;
  repCount: number;
  /** `null` when no log counts for the goal. */
  averageMood: number | null;
}

export interface WeekTotal {
  weekStart: LocalDate;
  sessionCount: number;
}

function listGoalItems(log: SessionLog, goal: GoalId): LogItem[] {
  return log.items.filter(
    (item) => !item.skipped && findExercise(item.exerciseId)?.goals.includes(goal),
  );
}

function filterLogs(
  logs: readonly SessionLog[],
  range: DateRange,
  goal: GoalId | null,
): SessionLog[] {
  return logs
    .filter((log) => log.localDate >= range.start && log.localDate <= range.end)
    .filter((log) => goal === null || listGoalItems(log, goal).length > 0);
}

/** The chart's weeks, which also contain the days of the goal summaries. */
export function getProgressRange(today: LocalDate): DateRange {
  const currentWeek = getWeekRange(getWeekStart(today));
  return { start: addLocalWeeks(currentWeek.start, 1 - CHART_WEEK_COUNT), end: currentWeek.end };
}

/** Covers `today` and the 27 days before it. */
export function summarizeGoal(
  logs: readonly SessionLog[],
  goal: GoalId,
  today: LocalDate,
): GoalSummary {
  const range = { start: addLocalDays(today, 1 - SUMMARY_DAY_COUNT), end: today };
  const goalLogs = filterLogs(logs, range, goal);
  const goalItems = goalLogs.flatMap((log) => listGoalItems(log, goal));
  const moodSum = goalLogs.reduce((sum, log) => sum + log.mood, 0);
  return {
    sessionCount: goalLogs.length,
    repCount: goalItems.reduce((sum, item) => sum + item.repsDone, 0),
    averageMood: goalLogs.length > 0 ? Math.round((moodSum * 10) / goalLogs.length) / 10 : null,
  };
}

/** Oldest week first. A `goal` of `null` counts every log. */
export function countWeeklySessions(
  logs: readonly SessionLog[],
  goal: GoalId | null,
  today: LocalDate,
): WeekTotal[] {
  const firstWeekStart = getProgressRange(today).start;
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addLocalWeeks(firstWeekStart, index);
    return { weekStart, sessionCount: filterLogs(logs, getWeekRange(weekStart), goal).length };
  });
}

/** Whole-number ticks from 0 that divide the chart's axis into equal intervals up to `maxValue`. */
export function listAxisTicks(maxValue: number): number[] {
  const intervalCount = 4;
  const interval = Math.max(1, Math.ceil(maxValue / intervalCount));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * interval);
}
