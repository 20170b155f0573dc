import { runToCompletion } from '../../../domain/computation';
import { buildDriverStop } from '../../../testing';
import { createRoutePlan, isPlanCurrent, sortByPlan } from './routePlan';

const NEAR = buildDriverStop(1, { lat: 0.01, lng: 0 });
const MIDDLE = buildDriverStop(2, { lat: 0.02, lng: 0 });
const FAR = buildDriverStop(3, { lat: 0.03, lng: 0 });
const STOPS = [FAR, NEAR, MIDDLE];
const PLAN = runToCompletion(createRoutePlan(STOPS, { start: { lat: 0, lng: 0 } }));

test('a plan is kept while the driver follows it', () => {
  expect(isPlanCurrent(PLAN, [FAR, MIDDLE], true)).toBe(true);
});

test('a plan is outdated when the driver takes a later stop first', () => {
  expect(isPlanCurrent(PLAN, [FAR, NEAR], true)).toBe(false);
});

test('a plan is outdated when the office adds a stop', () => {
  expect(isPlanCurrent(PLAN, [...STOPS, buildDriverStop(4)], true)).toBe(false);
});

test('a plan is outdated when a window changes', () => {
  expect(isPlanCurrent(PLAN, [{ ...FAR, window_end: '09:00' }, NEAR, MIDDLE], true)).toBe(false);
});

test('a plan made with no position is outdated once there is one', () => {
  expect(isPlanCurrent(runToCompletion(createRoutePlan(STOPS, {})), STOPS, true)).toBe(false);
});

test('a stop that is not planned yet is listed last', () => {
  const addedStop = buildDriverStop(4);

  expect(sortByPlan([addedStop, ...STOPS], PLAN)).toEqual([NEAR, MIDDLE, FAR, addedStop]);
});
