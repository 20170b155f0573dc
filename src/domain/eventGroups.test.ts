import { groupScanEvents } from './eventGroups';

const scan = { type: 'scanned', attempt_id: 'attempt-1', flags: [], refusal_code: null };

function getGroupSizes(events: Parameters<typeof groupScanEvents>[0]): number[] {
  return groupScanEvents(events).map(({ eventCount }) => eventCount);
}

test('consecutive scans of one attempt form one group', () => {
  expect(getGroupSizes([scan, scan, scan, { ...scan, type: 'arrived' }])).toEqual([3, 1]);
});

test('a flagged scan stays on its own', () => {
  expect(getGroupSizes([scan, { ...scan, flags: ['unmatched_scan'] }, scan])).toEqual([1, 1, 1]);
});

test('scans of the load check do not join those of an attempt', () => {
  const loadScan = { ...scan, type: 'loaded', attempt_id: null };

  expect(getGroupSizes([scan, loadScan, loadScan])).toEqual([1, 2]);
});
