import { getLocales } from 'expo-localization';

export const LANGUAGES = ['en', 'fr', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français', ar: 'العربية' };

export const DEFAULT_LANGUAGE: Language = 'en';

/** Cheaper than `i18n.dir`, which constructs an Intl.Locale on each call. */
export function isRtlLanguage(language: string): boolean {
  return language === 'ar';
}

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const language = LANGUAGES.find((candidate) => candidate === languageCode);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
