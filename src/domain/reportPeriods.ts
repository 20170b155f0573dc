import dayjs from 'dayjs';

/** `YYYY-MM-DD`, both included. */
export type DateRange = { startDate: string; endDate: string };

export type OutcomeCounts = { delivered_count: number; partial_count: number; failed_count: number };

export type ReportPeriod = DateRange & OutcomeCounts;

export type PeriodLength = 1 | 7 | 28;

export const MAX_REPORT_DAY_COUNT = 366;

const MAX_PERIOD_COUNT = 31;

export function getFinishedCount(counts: OutcomeCounts): number {
  return counts.delivered_count + counts.partial_count + counts.failed_count;
}

function countDays({ startDate, endDate }: DateRange): number {
  return dayjs(endDate).diff(startDate, 'day') + 1;
}

function shiftDate(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function getRangeEndingOn(endDate: string, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

/** Returns the shortest period length whose bars still fit a phone. */
export function getPeriodLength(range: DateRange): PeriodLength {
  return ([1, 7] as const).find((length) => countDays(range) / length <= MAX_PERIOD_COUNT) ?? 28;
}

/** Sums `days` into periods, oldest first. They are counted back from the end, so only the oldest can be short. */
export function groupIntoPeriods(
  range: DateRange,
  days: readonly (OutcomeCounts & { date: string })[],
): ReportPeriod[] {
  const length = getPeriodLength(range);
  return Array.from({ length: Math.ceil(countDays(range) / length) }, (_, index) => {
    const { startDate, endDate } = getRangeEndingOn(shiftDate(range.endDate, -index * length), length);
    const periodDays = days.filter(({ date }) => date >= startDate && date <= endDate);
    const sumCounts = (key: keyof OutcomeCounts): number => periodDays.reduce((total, day) => total + day[key], 0);
    return {
      startDate: startDate < range.startDate ? range.startDate : startDate,
      endDate,
      delivered_count: sumCounts('delivered_count'),
      partial_count: sumCounts('partial_count'),
      failed_count: sumCounts('failed_count'),
    };
  }).reverse();
}
