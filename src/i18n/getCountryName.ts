// Hermes has no Intl.DisplayNames.
import { getName, registerLocale } from 'i18n-iso-countries';
import arabicNames from 'i18n-iso-countries/langs/ar.json';
import englishNames from 'i18n-iso-countries/langs/en.json';
import frenchNames from 'i18n-iso-countries/langs/fr.json';

import type { Language } from './languages';

[englishNames, frenchNames, arabicNames].forEach(registerLocale);

/** Ascension and Tristan da Cunha are phone regions, but ISO 3166-1 lists them under Saint Helena. */
const ISO_CODE_BY_REGION: Record<string, string> = { AC: 'SH', TA: 'SH' };

export function getCountryName(regionCode: string, language: Language): string {
  return getName(ISO_CODE_BY_REGION[regionCode] ?? regionCode, language) ?? regionCode;
}
