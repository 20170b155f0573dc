import { getPeriodLength, getRangeEndingOn, groupIntoPeriods } from './reportPeriods';

const buildDay = (date: string) => ({ date, delivered_count: 2, partial_count: 0, failed_count: 1 });

test('a range includes its end date', () => {
  expect(getRangeEndingOn('2027-03-15', 7)).toEqual({ startDate: '2027-03-09', endDate: '2027-03-15' });
});

test.each([
  [31, 1],
  [32, 7],
  [366, 28],
])('a range of %i days has periods of %i', (dayCount, expectedLength) => {
  expect(getPeriodLength(getRangeEndingOn('2027-03-15', dayCount))).toBe(expectedLength);
});

test('a day without stops still has a period', () => {
  const periods = groupIntoPeriods(getRangeEndingOn('2027-03-15', 3), [buildDay('2027-03-14')]);
  expect(periods.map((period) => period.delivered_count)).toEqual([0, 2, 0]);
});

test('a week sums its days', () => {
  const days = ['2027-03-08', '2027-03-09', '2027-03-15'].map(buildDay);
  const periods = groupIntoPeriods(getRangeEndingOn('2027-03-15', 90), days);
  expect(periods.slice(-2).map((period) => period.failed_count)).toEqual([1, 2]);
});

test('the oldest period starts with the range', () => {
  const range = getRangeEndingOn('2027-03-15', 90);
  expect(groupIntoPeriods(range, [])[0]?.startDate).toBe(range.startDate);
});
