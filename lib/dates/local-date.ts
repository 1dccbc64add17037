import { addDays } from 'date-fns/addDays';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar date without a time zone: 'yyyy-MM-dd'. Such strings sort chronologically. */
export type LocalDate = string;

/** A wall-clock time: 'HH:mm'. */
export type LocalTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

export const DAYS_PER_WEEK = 7;

export function toLocalDate(instant: Date | number): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalTime(instant: Date | number): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Interprets `date` and `time` in the device's current time zone. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

export function addLocalWeeks(date: LocalDate, weekCount: number): LocalDate {
  return addLocalDays(date, weekCount * DAYS_PER_WEEK);
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(toInstant(date)));
}

export function getWeekNumber(date: LocalDate): number {
  return getISOWeek(toInstant(date));
}

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { start: weekStart, end: addLocalDays(weekStart, DAYS_PER_WEEK - 1) };
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
}
