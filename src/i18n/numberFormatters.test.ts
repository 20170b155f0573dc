import { i18n } from './i18n';
import { createNumberFormatters, type DistanceUnit, type NumberFormatters } from './numberFormatters';

function createFormatters(distanceUnit: DistanceUnit = 'km', language = 'en'): NumberFormatters {
  return createNumberFormatters(i18n.getFixedT(language), language, distanceUnit);
}

test.each<[number, DistanceUnit, string]>([
  [420, 'km', '420 m'],
  [999.7, 'km', '1.0 km'],
  [2440, 'km', '2.4 km'],
  [34_200, 'km', '34 km'],
  [100, 'mi', '328 ft'],
  [2414, 'mi', '1.5 mi'],
])('%d meters in %s read "%s"', (meters, distanceUnit, expected) => {
  expect(createFormatters(distanceUnit).formatDistance(meters)).toBe(expected);
});

test('French uses a decimal comma', () => {
  expect(createFormatters('km', 'fr').formatDistance(2440)).toBe('2,4 km');
});

test('Arabic keeps Latin digits', () => {
  expect(createFormatters('km', 'ar').formatNumber(420)).toBe('420');
});

test('Arabic keeps Latin digits where Intl ignores the numbering system, as on iOS', () => {
  const { NumberFormat } = Intl;
  const numberFormatSpy = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation(
      (locale, options) => new NumberFormat(String(locale).startsWith('ar') ? 'ar-EG' : locale, options),
    );

  const text = createFormatters('km', 'ar').formatNumber(1204);
  numberFormatSpy.mockRestore();

  expect(text).toBe('1,204');
});

test.each([
  [10, '1 min'],
  [420, '7 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('%d seconds read "%s"', (seconds, expected) => {
  expect(createFormatters().formatDuration(seconds)).toBe(expected);
});
