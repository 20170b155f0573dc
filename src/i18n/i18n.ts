// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateLtrParts } from './bidi';
import { digitGrouping } from './digitGrouping';
import { DEFAULT_LANGUAGE, isRtlLanguage } from './languages';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n
  .use(initReactI18next)
  .use(digitGrouping)
  .init({
    resources: { en, fr, ar },
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: {
      alwaysFormat: true,
      // Replaces the default HTML escaping: React renders values as text, so they need only their direction protected.
      escape: (value) => (isRtlLanguage(i18n.language) ? isolateLtrParts(value) : value),
    },
  });
