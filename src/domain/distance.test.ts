import { getDistanceMeters, getDrivingSeconds, getPathMeters, isFarFromStop, sortByDistance } from './distance';

const METERS_PER_DEGREE = 111_195;

test('one degree of latitude is 111.195 km', () => {
  expect(getDistanceMeters({ lat: 45, lng: 7 }, { lat: 46, lng: 7 })).toBeCloseTo(METERS_PER_DEGREE, 0);
});

test('a distance across the antimeridian takes the short way', () => {
  expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(METERS_PER_DEGREE, 0);
});

test('a path is the sum of its legs, with no return leg', () => {
  const points = [0, 1, 2].map((lat) => ({ lat, lng: 0 }));
  expect(getPathMeters(points)).toBeCloseTo(2 * METERS_PER_DEGREE, 0);
});

test('15 km at 30 km/h takes half an hour', () => {
  expect(getDrivingSeconds(15_000, 30)).toBe(1800);
});

test('an arrival is far only beyond 300 m', () => {
  expect([300, 300.1].map(isFarFromStop)).toEqual([false, true]);
});

test('points sort nearest first', () => {
  const points = [3, -1, 2].map((lat) => ({ lat, lng: 0 }));
  expect(sortByDistance(points, { lat: 0, lng: 0 }).map(({ lat }) => lat)).toEqual([-1, 2, 3]);
});
