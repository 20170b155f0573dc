import type { Stop } from '../../store/api';
import { buildEditableStop as buildStop, buildEditableTask } from '../../testing/editorFixtures';
import { mergeTaskDrafts } from './mergeTaskDrafts';
import { toTaskDraft, type StopDraft } from './taskDraft';

const [FIRST, SECOND] = [buildStop(1), buildStop(2)];

function mergeStops(localStops: Stop[], remoteStops: Stop[]): StopDraft[] {
  const toDraft = (stops: Stop[]) => toTaskDraft(buildEditableTask({ stops }));
  return mergeTaskDrafts(toDraft([FIRST, SECOND]), toDraft(localStops), toDraft(remoteStops)).stops;
}

function getKeys(stops: StopDraft[]): string[] {
  return stops.map(({ key }) => key);
}

test('each side keeps the task field that it changed', () => {
  const base = toTaskDraft(buildEditableTask());

  const merged = mergeTaskDrafts(base, { ...base, ref: 'R-9' }, { ...base, delivery_date: '2030-05-01' });

  expect(merged).toMatchObject({ ref: 'R-9', delivery_date: '2030-05-01' });
});

test('changes to different fields of one stop are both kept', () => {
  const [stop] = mergeStops(
    [{ ...FIRST, notes: 'Side door' }, SECOND],
    [{ ...FIRST, order_reference: 'PO-7' }, SECOND],
  );

  expect(stop?.content).toMatchObject({ notes: 'Side door', order_reference: 'PO-7' });
});

test('an address is never paired with the other side’s pin', () => {
  const [stop] = mergeStops(
    [{ ...FIRST, lat: 1 }, SECOND],
    [{ ...FIRST, address: 'Elsewhere', lat: 50, lng: 50 }, SECOND],
  );

  expect(stop?.content).toMatchObject({ address: FIRST.address, lat: 1, lng: FIRST.lng });
});

test('stops added on both sides are all kept', () => {
  const stops = mergeStops([FIRST, SECOND, buildStop(3)], [FIRST, SECOND, buildStop(4)]);

  expect(getKeys(stops)).toEqual(['stop-1', 'stop-2', 'stop-4', 'stop-3']);
});

test('a stop that the server got from a save with a lost response is not added twice', () => {
  const stops = mergeStops([FIRST, SECOND, buildStop(3, { id: 'unsaved' })], [FIRST, SECOND, buildStop(3)]);

  expect(getKeys(stops)).toEqual(['stop-1', 'stop-2', 'stop-3']);
});

test('a stop removed on either side stays removed', () => {
  expect(mergeStops([FIRST], [SECOND])).toEqual([]);
});

test('a stop that has started meanwhile can no longer be removed', () => {
  expect(getKeys(mergeStops([FIRST], [FIRST, { ...SECOND, status: 'underway' }]))).toEqual(['stop-1', 'stop-2']);
});

test('a stop that has started meanwhile loses the local edit', () => {
  const [stop] = mergeStops([{ ...FIRST, notes: 'Side door' }, SECOND], [{ ...FIRST, status: 'arrived' }, SECOND]);

  expect(stop?.content.notes).toBeNull();
});

test.each([
  ['local', [SECOND, FIRST], [FIRST, SECOND]],
  ['remote', [FIRST, SECOND], [SECOND, FIRST]],
])('a %s reordering is kept', (_side, localStops, remoteStops) => {
  expect(getKeys(mergeStops(localStops, remoteStops))).toEqual(['stop-2', 'stop-1']);
});
