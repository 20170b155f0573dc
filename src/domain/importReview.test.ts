import {
  assignColumnField,
  canSaveDrafts,
  findPublishBlocker,
  listDateReadings,
  scaleSegmentCounts,
} from './importReview';

const READY_COUNTS = {
  ready_count: 5,
  to_check_count: 0,
  to_fix_count: 0,
  unconfirmed_pin_count: 0,
  task_count: 2,
  no_driver_task_count: 0,
  taken_ref_task_count: 0,
};

test('rows to fix are named before other blockers', () => {
  const counts = { ...READY_COUNTS, to_fix_count: 3, unconfirmed_pin_count: 1, no_driver_task_count: 1 };

  expect(findPublishBlocker(counts)).toEqual({ kind: 'rowsToFix', count: 3 });
});

test('a repeated package code does not block publishing', () => {
  expect(findPublishBlocker({ ...READY_COUNTS, to_check_count: 1 })).toBeUndefined();
});

test('drafts need no driver and no pin', () => {
  expect(canSaveDrafts({ ...READY_COUNTS, no_driver_task_count: 2, unconfirmed_pin_count: 1 })).toBe(true);
});

test('drafts need a reference of their own', () => {
  expect(canSaveDrafts({ ...READY_COUNTS, taken_ref_task_count: 1 })).toBe(false);
});

test('one bad row among ten thousand keeps a segment', () => {
  expect(scaleSegmentCounts([9999, 1], 22)).toEqual([21, 1]);
});

test('a field moves to the column that takes it', () => {
  expect(assignColumnField(['address', null, 'notes'], 1, 'address')).toEqual([null, 'address', 'notes']);
});

test('an ambiguous date has two readings', () => {
  expect(listDateReadings('3/4/27')).toEqual({ day_first: '2027-04-03', month_first: '2027-03-04' });
});
