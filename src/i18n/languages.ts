import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'fr', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
