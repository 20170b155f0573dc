import type { TFunction } from 'i18next';

export type DistanceUnit = 'km' | 'mi';

export interface NumberFormatters {
  /** "1,204" */
  formatNumber: (value: number) => string;
  /** "96%" for a `ratio` of 0.96. */
  formatPercent: (ratio: number) => string;
  /** "420 m", "2.4 km", "34 km"; or "300 ft", "1.5 mi". */
  formatDistance: (meters: number) => string;
  /** "7 min", "1 h 5 min". A duration under a minute reads "1 min". */
  formatDuration: (seconds: number) => string;
}

const DISTANCE_SCALES = {
  km: { metersPerUnit: 1000, smallUnit: 'm', metersPerSmallUnit: 1 },
  mi: { metersPerUnit: 1609.344, smallUnit: 'ft', metersPerSmallUnit: 0.3048 },
} as const;

/**
 * Latin digits in every language, to match package labels, receipt codes and phone numbers. Hermes on iOS ignores
 * `-u-nu-latn`, so Arabic uses the English locale, whose separators are the same.
 */
function getNumberLocale(language: string): string {
  return language === 'ar' ? 'en' : language;
}

export function createIntegerFormat(language: string): Intl.NumberFormat {
  return new Intl.NumberFormat(getNumberLocale(language), { maximumFractionDigits: 0 });
}

export function createNumberFormatters(t: TFunction, language: string, distanceUnit: DistanceUnit): NumberFormatters {
  const locale = getNumberLocale(language);
  const integerFormat = createIntegerFormat(language);
  const decimalFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  function formatDistance(meters: number): string {
    const { metersPerUnit, smallUnit, metersPerSmallUnit } = DISTANCE_SCALES[distanceUnit];
    const smallUnitCount = Math.round(meters / metersPerSmallUnit);
    if (smallUnitCount < 1000) return t(`units.${smallUnit}`, { value: integerFormat.format(smallUnitCount) });
    const unitCount = meters / metersPerUnit;
    return t(`units.${distanceUnit}`, { value: (unitCount < 10 ? decimalFormat : integerFormat).format(unitCount) });
  }

  function formatDuration(seconds: number): string {
    const totalMinutes = Math.max(1, Math.round(seconds / 60));
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return t('units.minutes', { minutes });
    return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursMinutes', { hours, minutes });
  }

  return {
    formatNumber: (value) => integerFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDistance,
    formatDuration,
  };
}
