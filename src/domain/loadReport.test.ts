import { getLoadReport } from './loadReport';

test('there is no report when the driver skipped the load check', () => {
  expect(getLoadReport([{ expected_codes: ['A'], loaded_codes: [] }])).toBeUndefined();
});

test('the report lists each stop’s packages that were not loaded', () => {
  const loadedStop = { expected_codes: ['A'], loaded_codes: ['A'] };
  const incompleteStop = { expected_codes: ['B', 'C'], loaded_codes: ['B'] };

  expect(getLoadReport([loadedStop, incompleteStop])).toEqual({
    packageCount: 3,
    loadedCount: 2,
    incompleteStops: [{ stop: incompleteStop, missingCodes: ['C'] }],
  });
});

test('a loaded code that the office has since removed is not counted', () => {
  expect(getLoadReport([{ expected_codes: ['A'], loaded_codes: ['A', 'B'] }])?.loadedCount).toBe(1);
});
