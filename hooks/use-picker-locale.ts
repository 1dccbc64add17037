import { da, de, enGB, fi, nl, noNO, registerTranslation, sv } from 'react-native-paper-dates';

import { getLocaleTag } from '@/lib/i18n/formats';
import { LANGUAGES } from '@/lib/i18n/languages';

import { useLanguage } from './use-language';

const PICKER_TRANSLATIONS = { sv, da, en: enGB, fi, nl, nb: noNO, de };

for (const language of LANGUAGES) {
  registerTranslation(getLocaleTag(language), PICKER_TRANSLATIONS[language]);
}

/** The locale under which react-native-paper-dates has texts in the app's language. */
export function usePickerLocale(): string {
  return getLocaleTag(useLanguage());
}
