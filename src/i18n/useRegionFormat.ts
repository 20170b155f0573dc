import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

/** The conventions that come from the phone's region and clock settings, whatever the app's language. */
export interface RegionFormat {
  uses24HourClock: boolean;
  /** Applies to English dates only: French and Arabic put the day first in every region. */
  isMonthFirst: boolean;
}

/** A list, because Intl answers with the US order for any region that has no English locale of its own. */
const MONTH_FIRST_REGION_CODES = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS', 'MP'];

function defaultsTo24HourClock(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

export function useRegionFormat(): RegionFormat {
  const [{ languageTag, regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(
    () => ({
      uses24HourClock: uses24hourClock ?? defaultsTo24HourClock(languageTag),
      isMonthFirst: regionCode !== null && MONTH_FIRST_REGION_CODES.includes(regionCode),
    }),
    [languageTag, regionCode, uses24hourClock],
  );
}
