import type { Stop } from '../../store/api';
import { buildEditableStop as buildStop, buildEditableTask } from '../../testing/editorFixtures';
import { applySuggestedOrder } from './stopListEdits';
import { toTaskDraft } from './taskDraft';

function getSuggestedNumbers(stops: Stop[]): (number | null)[] {
  return applySuggestedOrder(toTaskDraft(buildEditableTask({ stops })).stops, 30).map(({ number }) => number);
}

test('the suggested order continues from the stop that has started', () => {
  const stops = [
    buildStop(1, { lat: 38.1 }),
    buildStop(2, { lat: 38.3 }),
    buildStop(3, { lat: 38.4, status: 'underway' }),
    buildStop(4, { lat: 38.2 }),
  ];

  expect(getSuggestedNumbers(stops)).toEqual([3, 2, 4, 1]);
});

test('a stop with no pin goes last instead of being dropped', () => {
  expect(getSuggestedNumbers([buildStop(1, { lat: null, lng: null }), buildStop(2)])).toEqual([2, 1]);
});
