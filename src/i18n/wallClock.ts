import type { Dayjs } from 'dayjs';

import { dayjs } from './dayjs';

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

const formatsByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

function createFormat(timeZone: string | undefined): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  } catch {
    // The server's zone database can be newer than the phone's.
    return new Intl.DateTimeFormat('en-US', FORMAT_OPTIONS);
  }
}

/**
 * Returns a UTC value whose fields, down to the minute, are the wall-clock time in `timeZone` at `instant`.
 * dayjs's timezone plugin gives wrong minutes on iOS, where Hermes's `formatToParts` mislabels the 1 of "GMT+1".
 */
export function toWallClock(instant: string | number, timeZone: string | undefined): Dayjs {
  const format = formatsByTimeZone.get(timeZone) ?? createFormat(timeZone);
  formatsByTimeZone.set(timeZone, format);
  const fields = format.format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields.map(Number);
  // Some engines write the hour after midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute));
}
