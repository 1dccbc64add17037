import type { LocalDate } from '@/lib/dates/local-date';

import type { Language } from './languages';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Constructing a formatter costs far more than using one. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** The English texts are British, so their dates put the day first. */
function getLocaleTag(language: Language): string {
  return language === 'en' ? 'en-GB' : language;
}

export function formatLocalDate(date: LocalDate, style: DateStyle, language: Language): string {
  const cacheKey = `${language}:${style}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    // `new Date(date)` is midnight UTC, so formatting in UTC is independent of the device's zone.
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(getLocaleTag(language), options);
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(date));
}

export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  return value.toLocaleString(getLocaleTag(language), { minimumFractionDigits: fractionDigits });
}
