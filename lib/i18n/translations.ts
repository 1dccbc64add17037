import type enContent from '@/locales/en/content.json';
import type enUi from '@/locales/en/ui.json';

import type { Language } from './languages';

type Translation = typeof enUi & typeof enContent;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Functions, so that only the language in use is evaluated. */
export const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  sv: () => ({ ...require('@/locales/sv/ui.json'), ...require('@/locales/sv/content.json') }),
  da: () => ({ ...require('@/locales/da/ui.json'), ...require('@/locales/da/content.json') }),
  en: () => ({ ...require('@/locales/en/ui.json'), ...require('@/locales/en/content.json') }),
  fi: () => ({ ...require('@/locales/fi/ui.json'), ...require('@/locales/fi/content.json') }),
  nl: () => ({ ...require('@/locales/nl/ui.json'), ...require('@/locales/nl/content.json') }),
  nb: () => ({ ...require('@/locales/nb/ui.json'), ...require('@/locales/nb/content.json') }),
  de: () => ({ ...require('@/locales/de/ui.json'), ...require('@/locales/de/content.json') }),
};
