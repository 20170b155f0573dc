import type { TFunction } from 'i18next';

import { dayjs } from './dayjs';
import { toWallClock } from './wallClock';

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
type Instant = string | number;

/** A `date` is a calendar date, `YYYY-MM-DD`. An `instant` is shown in the company's time zone. */
export interface DateFormatters {
  /** The company's calendar date at `instant`. */
  getDate: (instant: Instant) => string;
  getToday: () => string;
  /** "10:49" */
  formatTime: (instant: Instant) => string;
  /** "Tue 12 Jan", with the year when it is not the current one. */
  formatDate: (date: string) => string;
  /** "Tuesday 12 January" */
  formatLongDate: (date: string) => string;
  /** "Today", "Tomorrow", "Yesterday", else as `formatDate`. */
  formatDay: (date: string) => string;
  /** "Fri 8 Jan, 11:20" */
  formatDateTime: (instant: Instant) => string;
  /** "just now", "14 min ago", "3 h ago", "2 days ago". A future `instant` reads "just now". */
  formatAge: (instant: Instant, now?: number) => string;
  /** "09:00–12:00", "from 09:00" or "by 12:00" for wall-clock times (`HH:mm[:ss]`); undefined with neither. */
  formatWindow: (startTime?: string | null, endTime?: string | null) => string | undefined;
}

const DATE_PATTERN = 'YYYY-MM-DD';
const TIME_PATTERN = 'HH:mm';

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_PATTERN);
}

export function createDateFormatters(t: TFunction, language: string, timeZone: string): DateFormatters {
  function getDate(instant: Instant): string {
    return toWallClock(instant, timeZone).format(DATE_PATTERN);
  }

  function getToday(): string {
    return getDate(Date.now());
  }

  function formatTime(instant: Instant): string {
    return toWallClock(instant, timeZone).format(TIME_PATTERN);
  }

  function formatDate(date: string): string {
    const day = dayjs.utc(date).locale(language);
    return day.format(day.isSame(dayjs.utc(getToday()), 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
  }

  function formatLongDate(date: string): string {
    return dayjs.utc(date).locale(language).format('dddd D MMMM');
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
    const start = startTime?.slice(0, TIME_PATTERN.length);
    const end = endTime?.slice(0, TIME_PATTERN.length);
    if (start && end) return t('time.window', { start, end });
    if (start) return t('time.windowFrom', { start });
    return end ? t('time.windowUntil', { end }) : undefined;
  }

  return {
    getDate,
    getToday,
    formatTime,
    formatDate,
    formatLongDate,
    formatDay,
    formatDateTime,
    formatAge,
    formatWindow,
  };
}
