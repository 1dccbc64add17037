import { getLocales } from 'expo-localization';
import { createInstance, type i18n as I18n } from 'i18next';

import type { SettingsStore } from '@/lib/settings/settings-store';

import { selectLanguage } from './languages';
import { TRANSLATION_LOADERS } from './translations';

/** Switches to the language from the settings, or else to the device's. */
export function syncLanguage(i18n: I18n, settingsStore: SettingsStore): void {
  const language =
    settingsStore.getState().stored.language ??
    selectLanguage(getLocales().map((locale) => locale.languageCode));
  if (language === i18n.language) return;
  i18n.addResourceBundle(language, 'translation', TRANSLATION_LOADERS[language]());
  void i18n.changeLanguage(language);
}

/** Creates an instance that follows the language in `settingsStore`. */
export function createI18n(settingsStore: SettingsStore): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    // Texts are never rendered as HTML, and escaping would corrupt a name such as O'Malley.
    interpolation: { escapeValue: false },
  });
  syncLanguage(i18n, settingsStore);
  settingsStore.subscribe(() => syncLanguage(i18n, settingsStore));
  return i18n;
}
