export const LANGUAGES = ['sv', 'da', 'en', 'fi', 'nl', 'nb', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  sv: 'Svenska',
  da: 'Dansk',
  en: 'English',
  fi: 'Suomi',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  de: 'Deutsch',
};

const NORWEGIAN_ALIASES = ['no', 'nn'];

/** Returns the first supported entry of `deviceLanguageCodes`, or English. */
export function selectLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  for (const code of deviceLanguageCodes) {
    if (code !== null && NORWEGIAN_ALIASES.includes(code)) return 'nb';
    const language = LANGUAGES.find((candidate) => candidate === code);
    if (language) return language;
  }
  return 'en';
}
