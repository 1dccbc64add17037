import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/lib/dates/local-date';
import { formatLocalDate, type DateStyle } from '@/lib/i18n/formats';
import { selectLanguage, type Language } from '@/lib/i18n/languages';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

export function useDateFormatter(): (date: LocalDate, style: DateStyle) => string {
  const language = useLanguage();
  return (date, style) => formatLocalDate(date, style, language);
}
