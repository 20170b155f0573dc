export { isolateLtrParts } from './bidi';
export { addDays, type Instant } from './dateFormatters';
export { dayjs } from './dayjs';
export { FormatProvider, useFormatters, type Formatters } from './FormatProvider';
export { i18n } from './i18n';
export { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
export type { DistanceUnit } from './numberFormatters';
export { useIsRtl } from './useIsRtl';
export { useLanguage } from './useLanguage';
