import { renderHook } from '@testing-library/react-native';
import { useCalendars, useLocales } from 'expo-localization';

import { useRegionFormat, type RegionFormat } from './useRegionFormat';

function readRegionFormat(languageTag: string, uses24hourClock: boolean | null = null): RegionFormat {
  const [locale] = jest.requireActual<typeof import('expo-localization')>('expo-localization').getLocales();
  jest.mocked(useLocales).mockReturnValue([{ ...locale, languageTag, regionCode: languageTag.split('-')[1] ?? null }]);
  jest.mocked(useCalendars).mockReturnValue([{ calendar: null, timeZone: null, firstWeekday: null, uses24hourClock }]);
  return renderHook(useRegionFormat).result.current;
}

test('the phone’s clock setting overrides the default of its region', () => {
  expect(readRegionFormat('en-US', true).uses24HourClock).toBe(true);
});

test.each([
  ['en-US', false],
  ['en-GB', true],
])('with no clock setting, %s has uses24HourClock=%s', (languageTag, expected) => {
  expect(readRegionFormat(languageTag).uses24HourClock).toBe(expected);
});

test.each([
  ['en-US', true],
  ['en-GB', false],
  ['ar-DZ', false],
  ['en', false],
])('%s has isMonthFirst=%s', (languageTag, expected) => {
  expect(readRegionFormat(languageTag).isMonthFirst).toBe(expected);
});
