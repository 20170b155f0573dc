import { addDays, createDateFormatters, type DateFormatters } from './dateFormatters';
import { i18n } from './i18n';
import type { RegionFormat } from './useRegionFormat';

const NOW = '2027-01-12T03:30:00Z';
const UK_FORMAT: RegionFormat = { uses24HourClock: true, isMonthFirst: false };
const US_FORMAT: RegionFormat = { uses24HourClock: false, isMonthFirst: true };

function createFormatters(timeZone: string, language = 'en', regionFormat = UK_FORMAT): DateFormatters {
  return createDateFormatters(i18n.getFixedT(language), language, timeZone, regionFormat);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('today is the date in the company time zone', () => {
  expect(createFormatters('America/New_York').getToday()).toBe('2027-01-11');
});

test('a time follows daylight saving in the company time zone', () => {
  const { formatTime } = createFormatters('Europe/Paris');

  expect([formatTime('2027-03-28T00:30:00Z'), formatTime('2027-03-28T01:30:00Z')]).toEqual(['01:30', '03:30']);
});

test('a calendar date does not shift with the time zone', () => {
  expect(createFormatters('Pacific/Honolulu').formatDate('2027-01-14')).toBe('Thu 14 Jan');
});

test('a date in another year shows its year', () => {
  expect(createFormatters('UTC').formatDate('2026-12-31')).toBe('Thu 31 Dec 2026');
});

test.each([
  ['2027-01-11', 'Yesterday'],
  ['2027-01-12', 'Today'],
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-14', 'Thu 14 Jan'],
])('the day %s reads "%s"', (date, expected) => {
  expect(createFormatters('UTC').formatDay(date)).toBe(expected);
});

test.each([
  ['fr', 'mardi 12 janvier'],
  ['ar', 'الثلاثاء 12 يناير'],
])('a date is worded in %s', (language, expected) => {
  expect(createFormatters('UTC', language).formatLongDate('2027-01-12')).toBe(expected);
});

test('a short Arabic date keeps the article of its weekday', () => {
  expect(createFormatters('UTC', 'ar').formatDate('2027-01-12')).toBe('الثلاثاء 12 يناير');
});

test.each([
  ['2027-01-12T03:29:30Z', 'just now'],
  ['2027-01-12T03:16:00Z', '14 min ago'],
  ['2027-01-12T00:00:00Z', '3 h ago'],
  ['2027-01-11T03:00:00Z', '1 day ago'],
])('the age of %s reads "%s"', (instant, expected) => {
  expect(createFormatters('UTC').formatAge(instant)).toBe(expected);
});

test('a future instant never has a negative age', () => {
  expect(createFormatters('UTC').formatAge('2033-01-01T00:00:00Z')).toBe('just now');
});

test.each([
  ['09:00:00', '12:00:00', '09:00–12:00'],
  ['09:00', null, 'from 09:00'],
  [null, '12:00', 'by 12:00'],
  [null, null, undefined],
])('the window from %s to %s reads "%s"', (startTime, endTime, expected) => {
  expect(createFormatters('UTC').formatWindow(startTime, endTime)).toBe(expected);
});

test('addDays crosses the end of a month', () => {
  expect(addDays('2027-02-28', 1)).toBe('2027-03-01');
});

test('a time is right where `formatToParts` calls the 1 of "GMT+1" a minute, as Hermes does on iOS', () => {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  const spy = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  spy.mockImplementation(function (this: Intl.DateTimeFormat, date) {
    const parts = formatToParts.call(this, date);
    return parts.at(-1)?.value === 'GMT+1' ? [...parts, { type: 'minute', value: '1' }] : parts;
  });

  const time = createFormatters('Europe/Paris').formatTime('2027-01-12T09:49:00Z');
  spy.mockRestore();

  expect(time).toBe('10:49');
});

test('the first hour of a day belongs to that day', () => {
  expect(createFormatters('Asia/Kolkata').formatDateTime('2027-01-11T18:35:00Z')).toBe('Tue 12 Jan, 00:05');
});

test('a time zone that the phone does not know falls back to the phone’s own', () => {
  expect(createFormatters('America/Unreleased').formatTime(new Date(2027, 0, 12, 9, 49).getTime())).toBe('09:49');
});

describe('on a US phone', () => {
  test.each([
    ['00:05', '12:05\u00a0AM'],
    ['09:00', '9:00\u00a0AM'],
    ['12:00', '12:00\u00a0PM'],
    ['14:35', '2:35\u00a0PM'],
  ])('%s reads "%s"', (clockTime, expected) => {
    expect(createFormatters('UTC', 'en', US_FORMAT).formatTime(`2027-01-12T${clockTime}:00Z`)).toBe(expected);
  });

  test('the hour after noon is afternoon in Arabic', () => {
    expect(createFormatters('UTC', 'ar', US_FORMAT).formatClockTime('12:30')).toBe('12:30\u00a0م');
  });

  test('a window omits the minutes of a whole hour', () => {
    expect(createFormatters('UTC', 'en', US_FORMAT).formatWindow('09:00:00', '12:30:00')).toBe(
      '9\u00a0AM–12:30\u00a0PM',
    );
  });

  test('getClockTime stays in 24 hours', () => {
    expect(createFormatters('UTC', 'en', US_FORMAT).getClockTime('2027-01-12T14:35:00Z')).toBe('14:35');
  });

  test.each([
    ['en', '2027-01-14', 'Thu, Jan 14'],
    ['en', '2026-12-31', 'Thu, Dec 31, 2026'],
    ['fr', '2027-01-14', 'jeu. 14 janv.'],
  ])('in %s, %s reads "%s"', (language, date, expected) => {
    expect(createFormatters('UTC', language, US_FORMAT).formatDate(date)).toBe(expected);
  });
});
