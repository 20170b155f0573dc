import * as fc from 'fast-check';

import { type Coordinates, getPathMeters } from '../distance';
import { type OrderableStop, suggestStopOrder } from '.';

const ORIGIN: Coordinates = { lat: 0, lng: 0 };

/** Returns a stop on the equator. At the default speed, each kilometer takes 2 minutes. */
function createStop(kilometersEast: number, window: Partial<OrderableStop> = {}) {
  return { lat: 0, lng: kilometersEast / 111.195, kilometersEast, ...window };
}

function getKilometers(stops: ReturnType<typeof createStop>[]): number[] {
  return stops.map((stop) => stop.kilometersEast);
}

function findShortestPathMeters(from: Coordinates, stops: readonly Coordinates[]): number {
  const pathLengths = stops.map((stop, index) => {
    const otherStops = stops.filter((_, otherIndex) => otherIndex !== index);
    return getPathMeters([from, stop]) + findShortestPathMeters(stop, otherStops);
  });
  return stops.length === 0 ? 0 : Math.min(...pathLengths);
}

const degrees = fc.integer({ min: -100, max: 100 }).map((value) => value / 1000);

test('every stop appears exactly once, whatever the windows', () => {
  const time = fc.constantFrom(null, '07:00', '09:00', '12:30:00');
  const stop = fc.record({ lat: degrees, lng: degrees, window_start: time, window_end: time });
  fc.assert(
    fc.property(fc.array(stop, { maxLength: 15 }), (stops) => {
      const indexes = suggestStopOrder(stops).map((ordered) => stops.indexOf(ordered));
      expect(indexes.sort((first, second) => first - second)).toEqual([...stops.keys()]);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('six stops get the shortest possible path', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ lat: degrees, lng: degrees }), { minLength: 6, maxLength: 6 }), (stops) => {
      const meters = getPathMeters([ORIGIN, ...suggestStopOrder(stops, { start: ORIGIN })]);
      expect(meters).toBeCloseTo(findShortestPathMeters(ORIGIN, stops), 0);
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('the path skips the nearest stop when that saves a return trip', () => {
  const stops = [1, -2, 10].map((kilometers) => createStop(kilometers));
  expect(getKilometers(suggestStopOrder(stops, { start: ORIGIN }))).toEqual([-2, 1, 10]);
});

test('without a start point the path runs from one end to the other', () => {
  const stops = [3, 1, 5, 2, 4].map((kilometers) => createStop(kilometers));
  expect(getPathMeters(suggestStopOrder(stops))).toBeCloseTo(4000, 0);
});

test('a distant stop comes first when its window is about to close', () => {
  const stops = [createStop(-1), createStop(2), createStop(10, { window_end: '09:21' })];
  expect(getKilometers(suggestStopOrder(stops, { start: ORIGIN, departureTime: '09:00' }))).toEqual([10, 2, -1]);
});

test('a near stop comes last when its window opens later', () => {
  const stops = [createStop(1, { window_start: '14:00' }), createStop(2), createStop(3)];
  expect(getKilometers(suggestStopOrder(stops, { start: ORIGIN, departureTime: '09:00' })).at(-1)).toBe(1);
});

test('a window that is easy to meet causes no detour', () => {
  const stops = [createStop(3, { window_end: '17:00' }), createStop(1), createStop(2)];
  expect(getKilometers(suggestStopOrder(stops, { start: ORIGIN, departureTime: '09:00' }))).toEqual([1, 2, 3]);
});
