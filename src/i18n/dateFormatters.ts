import type { TFunction } from 'i18next';

import { dayjs } from './dayjs';
import type { RegionFormat } from './useRegionFormat';
import { toWallClock } from './wallClock';

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
type Instant = string | number;

/**
 * A `date` is a calendar date, `YYYY-MM-DD`, and a `clockTime` is `HH:mm[:ss]`. An `instant` is shown in the company's
 * time zone. Compare and store what `get` functions return: the text of `format` functions varies with the locale.
 */
export interface DateFormatters {
  /** The company's calendar date at `instant`. */
  getDate: (instant: Instant) => string;
  getToday: () => string;
  /** The company's `HH:mm` at `instant`. */
  getClockTime: (instant: Instant) => string;
  /** "14:35" or "2:35 PM" */
  formatTime: (instant: Instant) => string;
  /** As `formatTime`. */
  formatClockTime: (clockTime: string) => string;
  /** "Tue 12 Jan" or "Tue, Jan 12", with the year when it is not the current one. */
  formatDate: (date: string) => string;
  /** "Tuesday 12 January" or "Tuesday, January 12" */
  formatLongDate: (date: string) => string;
  /** "Today", "Tomorrow", "Yesterday", else as `formatDate`. */
  formatDay: (date: string) => string;
  /** "Fri 8 Jan, 11:20" */
  formatDateTime: (instant: Instant) => string;
  /** "just now", "14 min ago", "3 h ago", "2 days ago". A future `instant` reads "just now". */
  formatAge: (instant: Instant, now?: number) => string;
  /** "09:00–12:00", "9 AM–12:30 PM", "from 09:00" or "by 12:00" for two clock times; undefined with neither. */
  formatWindow: (startTime?: string | null, endTime?: string | null) => string | undefined;
}

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';
const DAY_FIRST_PATTERNS = { short: 'ddd D MMM', withYear: 'ddd D MMM YYYY', long: 'dddd D MMMM' };
const MONTH_FIRST_PATTERNS = { short: 'ddd, MMM D', withYear: 'ddd, MMM D, YYYY', long: 'dddd, MMMM D' };
/** Arabic does not abbreviate a weekday. dayjs's short form drops the article, which a sentence needs. */
const ARABIC_PATTERNS = { short: 'dddd D MMM', withYear: 'dddd D MMM YYYY', long: 'dddd D MMMM' };

function getDatePatterns(language: string, isMonthFirst: boolean): typeof DAY_FIRST_PATTERNS {
  if (language === 'ar') return ARABIC_PATTERNS;
  return isMonthFirst && language === 'en' ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

export function createDateFormatters(
  t: TFunction,
  language: string,
  timeZone: string,
  { uses24HourClock, isMonthFirst }: RegionFormat,
): DateFormatters {
  const datePatterns = getDatePatterns(language, isMonthFirst);

  function getDate(instant: Instant): string {
    return toWallClock(instant, timeZone).format(DATE_PATTERN);
  }

  function getToday(): string {
    return getDate(Date.now());
  }

  function getClockTime(instant: Instant): string {
    return toWallClock(instant, timeZone).format(TIME_PATTERN);
  }

  // dayjs's `A` token is not used: its Arabic locale calls 12:00 to 12:59 morning.
  function formatClockTime(clockTime: string): string {
    if (uses24HourClock) return clockTime.slice(0, TIME_PATTERN.length);
    const [hour, minute] = clockTime.split(':');
    return t(Number(hour) < 12 ? 'time.am' : 'time.pm', { time: `${Number(hour) % 12 || 12}:${minute}` });
  }

  function formatTime(instant: Instant): string {
    return formatClockTime(getClockTime(instant));
  }

  function formatWindowBound(clockTime: string): string {
    const text = formatClockTime(clockTime);
    return uses24HourClock ? text : text.replace(':00', '');
  }

  function formatDate(date: string): string {
    const day = dayjs.utc(date).locale(language);
    return day.format(day.isSame(dayjs.utc(getToday()), 'year') ? datePatterns.short : datePatterns.withYear);
  }

  function formatLongDate(date: string): string {
    return dayjs.utc(date).locale(language).format(datePatterns.long);
  }

  function formatDay(date: string): string {
    const today = getToday();
    if (date === today) return t('time.today');
    if (date === addDays(today, 1)) return t('time.tomorrow');
    if (date === addDays(today, -1)) return t('time.yesterday');
    return formatDate(date);
  }

  function formatDateTime(instant: Instant): string {
    return t('time.dateTime', { date: formatDate(getDate(instant)), time: formatTime(instant) });
  }

  function formatAge(instant: Instant, now: number = Date.now()): string {
    const minuteCount = dayjs(now).diff(instant, 'minute');
    const hourCount = Math.floor(minuteCount / 60);
    if (minuteCount < 1) return t('time.justNow');
    if (hourCount < 1) return t('time.minutesAgo', { count: minuteCount });
    if (hourCount < 24) return t('time.hoursAgo', { count: hourCount });
    return t('time.daysAgo', { count: Math.floor(hourCount / 24) });
  }

  function formatWindow(startTime?: string | null, endTime?: string | null): string | undefined {
    const start = startTime && formatWindowBound(startTime);
    const end = endTime && formatWindowBound(endTime);
    if (start && end) return t('time.window', { start, end });
    if (start) return t('time.windowFrom', { start });
    return end ? t('time.windowUntil', { end }) : undefined;
  }

  return {
    getDate,
    getToday,
    getClockTime,
    formatTime,
    formatClockTime,
    formatDate,
    formatLongDate,
    formatDay,
    formatDateTime,
    formatAge,
    formatWindow,
  };
}
