import daContent from '@/locales/da/content.json';
import daUi from '@/locales/da/ui.json';
import deContent from '@/locales/de/content.json';
import deUi from '@/locales/de/ui.json';
import enContent from '@/locales/en/content.json';
import enUi from '@/locales/en/ui.json';
import fiContent from '@/locales/fi/content.json';
import fiUi from '@/locales/fi/ui.json';
import nbContent from '@/locales/nb/content.json';
import nbUi from '@/locales/nb/ui.json';
import nlContent from '@/locales/nl/content.json';
import nlUi from '@/locales/nl/ui.json';
import svContent from '@/locales/sv/content.json';
import svUi from '@/locales/sv/ui.json';

import type { Language } from './languages';

type Translation = typeof enUi & typeof enContent;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

/** Functions, so that Metro's inline requires evaluate only the language in use. */
export const TRANSLATION_LOADERS: Record<Language, () => Translation> = {
  sv: () => ({ ...svUi, ...svContent }),
  da: () => ({ ...daUi, ...daContent }),
  en: () => ({ ...enUi, ...enContent }),
  fi: () => ({ ...fiUi, ...fiContent }),
  nl: () => ({ ...nlUi, ...nlContent }),
  nb: () => ({ ...nbUi, ...nbContent }),
  de: () => ({ ...deUi, ...deContent }),
};
