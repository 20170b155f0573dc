export { hasRtlLetter, isolateLtrParts } from './bidi';
export { addDays } from './dateFormatters';
export { dayjs } from './dayjs';
export { FormatProvider, useFormatters } from './FormatProvider';
export { i18n } from './i18n';
export { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES } from './languages';
export { useIsRtl } from './useIsRtl';
export { useLanguage } from './useLanguage';
export { toWallClock } from './wallClock';
