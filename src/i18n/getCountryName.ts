// Hermes has no Intl.DisplayNames.
import { getName, registerLocale } from 'i18n-iso-countries';
import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

import type { Language } from './languages';

[englishNames, frenchNames, arabicNames].forEach(registerLocale);

/** Returns `regionCode` itself for the few phone regions that ISO 3166-1 does not list. */
export function getCountryName(regionCode: string, language: Language): string {
  return getName(regionCode, language) ?? regionCode;
}
